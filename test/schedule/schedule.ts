// A debt with a schedule in the real store and database. Amounts are in dollars and days in 2027.
import { termsFromNextDate } from '@/domain/agreements/agreement';
import {
  dueBetween,
  openDates,
  overdueOn,
  upcomingOn,
} from '@/domain/schedule/due';
import { dayOf } from '@/domain/time/days';
import { saveAgreement, setSkipped } from '@/store/agreements/agreements';
import { reconcileReminders } from '@/store/schedule/reminders';
import { changeSettings } from '@/store/settings/settings';
import { openAccount, stored } from '../ledger/account';

const TERMS = {
  standing: 'byPhone',
  frequency: 'weekly',
  count: null,
  total: null,
  settles: false,
  evidenceId: null,
  note: '',
};

const brief = due =>
  due && [due.amount && due.amount / 100, due.day.replace('2027-', '')];

/** Adds a debt of 500 on `day`, and stays on that day. */
export async function openSchedule(fields = {}, day = '03-01') {
  const account = await openAccount({ confirmedBalance: 500, ...fields }, day);
  const { phone, debt, history } = account;
  const { run } = account.store;
  const debtId = debt().id;
  const now = () => phone.services.clock.now();
  const save = async (details, entryId) => {
    await run(saveAgreement({ debtId, entryId }, details));
    return history().agreements.records.at(-1);
  };
  account.on(day);
  return {
    ...account,
    run,
    agree: terms => save({ ...TERMS, ...stored(terms) }),
    correct: (agreement, terms) => {
      const { amount, firstDate } = agreement;
      const kept = Object.keys(TERMS).map(name => [name, agreement[name]]);
      const details = { ...Object.fromEntries(kept), amount, firstDate };
      return save({ ...details, ...stored(terms) }, agreement.id);
    },
    changeTerms: terms =>
      save({
        ...termsFromNextDate(
          { debt: debt(), history: history() },
          { now: now(), newId: () => 'tried' },
        ),
        ...stored(terms),
      }),
    /** Records a payment on its own day. */
    paid(amount, on, more) {
      account.on(on);
      return account.pay(amount, on, { inBalance: false, ...more });
    },
    skip: (on, skip = true) => run(setSkipped(debtId, `2027-${on}`, skip)),
    overdue: () => brief(overdueOn(debt(), dayOf(now()))),
    next: () => brief(upcomingOn(debt(), dayOf(now()))),
    /** Each date that is not covered. */
    all: (most = 20) =>
      openDates(debt(), '1900-01-01', most).map(on =>
        brief(dueBetween(debt(), on, on)),
      ),
    set: settings => run(changeSettings(settings)),
    async reminders() {
      await run(reconcileReminders());
      return (await phone.reminders())
        .map(({ fireAt }) => new Date(fireAt).toISOString())
        .sort()
        .map(time => time.replace('2027-', '').replace('T09:00:00.000Z', ''));
    },
  };
}
