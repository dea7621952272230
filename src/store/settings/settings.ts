import {
  MONEY_TABLES,
  rescaleAll,
  type Obstacle,
} from '@/domain/settings/currencyChange';
import { LIMITS } from '@/domain/records/limits';
import {
  put,
  type Change,
  type MoneyUnit,
  type Settings,
} from '@/domain/records';
import { inSlices, partOfProgress, type Progress } from '@/helper/progress';
import { markingDrafts } from '../drafts';
import { queued, readGradually, type Job, type Thunk } from '../job';
import { Refusal } from '../refusal';
import { selectDebt, selectSettings } from '../selectors';

type Editable = Omit<Settings, 'id' | keyof MoneyUnit>;

// A whole row, which also mends one that could not be read.
const settingsWith = (job: Job, fields: Partial<Settings>): Change =>
  put('settings', { ...selectSettings(job.getState()), ...fields });

export const changeSettings = (fields: Partial<Editable>): Thunk =>
  queued(job => job.write([settingsWith(job, fields)]));

/** A change of currency that one amount stands in the way of. */
export class Obstructed extends Refusal {
  readonly obstacle: Obstacle;

  constructor(obstacle: Obstacle, explain: Refusal['explain']) {
    super(explain);
    this.obstacle = obstacle;
  }
}

function refusalFor(job: Job, obstacle: Obstacle, unit: MoneyUnit): Refusal {
  const { problem, table, record, amount } = obstacle;
  const debtId = 'debtId' in record ? record.debtId : record.id;
  const debt = selectDebt(job.getState(), debtId);
  return new Obstructed(obstacle, ({ t, format }) => {
    const elsewhere =
      table === 'settings'
        ? t('terms.setting.minBasicBalance')
        : t('actions.monthlyPlan');
    return t(`settings.currency.${problem}`, {
      amount: format.money(amount),
      place: debt?.creditor ?? elsewhere,
      currency: unit.currency,
      limit: format.money(LIMITS.amount, unit),
    });
  });
}

async function rescaling(
  job: Job,
  unit: MoneyUnit,
  progress: Progress,
): Promise<Change[]> {
  const settings = selectSettings(job.getState());
  if (unit.exponent === settings.exponent) {
    return [];
  }
  const tables = await readGradually(
    job.services.repository,
    MONEY_TABLES,
    partOfProgress(progress, 0, 0.7),
  );
  tables.settings = { records: [settings], unreadable: 0 };
  // Such a row would be left behind, out by a power of ten.
  if (Object.values(tables).some(rows => rows.unreadable > 0)) {
    throw new Refusal(({ t }) =>
      t('settings.currency.unreadable', { currency: unit.currency }),
    );
  }
  const result = await inSlices(
    rescaleAll(tables, settings.exponent, unit.exponent),
    partOfProgress(progress, 0.7, 1),
  );
  if (!Array.isArray(result)) {
    throw refusalFor(job, result, unit);
  }
  return result;
}

/** Relabels every amount and converts none. */
export const changeCurrency = (
  unit: MoneyUnit,
  progress: Progress = {},
): Thunk =>
  queued(async job =>
    job.write(
      [
        settingsWith(job, unit),
        ...(await rescaling(job, unit, partOfProgress(progress, 0, 0.6))),
        ...markingDrafts(job.getState()),
      ],
      partOfProgress(progress, 0.6, 1),
    ),
  );
