import { v4 as uuid } from 'uuid';
import {
  agreementFrom,
  type AgreementDetails,
} from '@/domain/agreements/agreement';
import { dropDraft } from '@/domain/forms/drafts';
import { isScheduleFrozen } from '@/domain/ledger/figures';
import { insert, update, type Agreement, type Debt } from '@/domain/records';
import type { Day } from '@/domain/time/days';
import { removing } from '../entries';
import { currentDebt, queued, type Thunk } from '../job';
import { writeToDebt } from '../ledger/writeToDebt';
import { historyOf } from '../loadHistory';
import { Refusal } from '../refusal';

/** With no `entryId` the agreement is new. */
export interface AgreementKey {
  debtId: string;
  entryId?: string;
}

export const saveAgreement = (
  { debtId, entryId }: AgreementKey,
  details: AgreementDetails,
): Thunk<Debt> =>
  queued(async job => {
    const history = await historyOf(job, debtId);
    const stored = history.agreements.records.find(({ id }) => id === entryId);
    if (entryId && !stored) {
      throw new Error('The agreement no longer exists');
    }
    const subject = { debt: currentDebt(job, debtId), history, stored };
    const row = agreementFrom(subject, details, { now: job.now, newId: uuid });
    return writeToDebt(job, debtId, [
      stored ? update('agreements', row.id, row) : insert('agreements', row),
      dropDraft({ form: 'agreements', debtId, entryId }),
    ]);
  });

/** It stays in the history, and can be taken up again. */
export const setAgreementEnded = (
  { id, debtId }: Agreement,
  ended: boolean,
): Thunk<Debt> =>
  queued(job =>
    writeToDebt(job, debtId, [
      update('agreements', id, { endedOn: ended ? job.today : null }),
    ]),
  );

export const deleteAgreement = (agreement: Agreement): Thunk<Debt> =>
  queued(async job =>
    writeToDebt(
      job,
      agreement.debtId,
      await removing(job, 'agreements', agreement),
    ),
  );

/** Passes over one date of the schedule that applies, or brings it back. */
export const setSkipped = (
  debtId: string,
  day: Day,
  skip: boolean,
): Thunk<Debt> =>
  queued(async job => {
    if (isScheduleFrozen(await historyOf(job, debtId))) {
      throw new Refusal(({ t }) => t('schedule.frozen'));
    }
    const { agreed, skippedDates } = currentDebt(job, debtId);
    const skipped = (agreed?.skipped ?? skippedDates)
      .filter(other => other !== day)
      .concat(skip ? day : [])
      .sort();
    return writeToDebt(job, debtId, [
      agreed
        ? update('agreements', agreed.id, { skipped })
        : update('debts', debtId, { skippedDates: skipped }),
    ]);
  });
