// A check is unknown when something it needs is absent, flagged or unreadable.
// It fails only on known values.
import { atHour, dayOf, daysBetween, plusDays, type Day } from '../time/days';
import { isFlagged, undisputed } from '../records/debtState';
import type { Check, Contact, DebtDetails, Minor, Rows } from '../records';

export const REALISTIC_DAYS = 3;
export const PRESSURE_DAYS = 7;
export const HIGH_PRESSURE = 4;

export function checkBasicExpenses(
  payment: Minor,
  funds: Minor | null,
  minimum: Minor,
): Check {
  const key = 'basicExpenses';
  if (funds === null) {
    return { key, result: 'unknown', reason: { code: 'fundsMissing' } };
  }
  const left = funds - payment;
  if (left < 0) {
    const reason = { code: 'fundsShort', short: -left, minimum } as const;
    return { key, result: 'fail', reason };
  }
  return left >= minimum
    ? { key, result: 'pass', reason: { code: 'fundsEnough', left, minimum } }
    : { key, result: 'fail', reason: { code: 'fundsLow', left, minimum } };
}

export function checkBalance(payment: Minor, debt: DebtDetails): Check {
  const key = 'confirmedBalance';
  const balance = debt.confirmedBalance;
  if (balance === null) {
    return { key, result: 'unknown', reason: { code: 'balanceMissing' } };
  }
  if (isFlagged(debt, key)) {
    const reason = { code: 'balanceFlagged', balance } as const;
    return { key, result: 'unknown', reason };
  }
  const figures = {
    payable: undisputed(debt),
    disputed: debt.disputedAmount,
    disputedFlagged: isFlagged(debt, 'disputedAmount'),
  };
  return payment <= figures.payable
    ? { key, result: 'pass', reason: { code: 'withinBalance', ...figures } }
    : { key, result: 'fail', reason: { code: 'aboveBalance', ...figures } };
}

export function checkDueDate(
  debt: DebtDetails,
  agreedInWriting: boolean,
  today: Day,
): Check {
  const key = 'dueDate';
  const day = debt.dueDate;
  if (day === null) {
    return { key, result: 'unknown', reason: { code: 'dueMissing' } };
  }
  if (isFlagged(debt, key)) {
    return { key, result: 'unknown', reason: { code: 'dueFlagged', day } };
  }
  if (agreedInWriting) {
    return { key, result: 'pass', reason: { code: 'dueAgreed', day } };
  }
  const days = daysBetween(today, day);
  if (days < 0) {
    const reason = { code: 'duePast', day, days: -days } as const;
    return { key, result: 'fail', reason };
  }
  return days >= REALISTIC_DAYS
    ? { key, result: 'pass', reason: { code: 'dueLater', day, days } }
    : { key, result: 'fail', reason: { code: 'dueSoon', day, days } };
}

export function checkPressure(contacts: Rows<Contact>, today: Day): Check {
  const key = 'pressure';
  const since = atHour(plusDays(today, -PRESSURE_DAYS), 0);
  const recent = contacts.records.filter(({ at }) => at >= since);
  const pressing = recent.filter(
    ({ pressure, tone }) =>
      (pressure ?? 0) >= HIGH_PRESSURE || tone === 'hostile',
  );
  if (pressing.length > 0) {
    const latest = pressing.reduce((a, b) => (b.at >= a.at ? b : a));
    const reason = {
      code: 'pressured',
      day: dayOf(latest.at),
      channel: latest.channel,
      pressure: latest.pressure ?? 0,
      hostile: latest.tone === 'hostile',
    } as const;
    return { key, result: 'fail', reason };
  }
  if (contacts.unreadable > 0) {
    const count = contacts.unreadable;
    const reason = { code: 'contactsUnreadable', count } as const;
    return { key, result: 'unknown', reason };
  }
  const reason = { code: 'noPressure', count: recent.length } as const;
  return { key, result: 'pass', reason };
}

export function checkEvidence(count: number): Check {
  const key = 'evidence';
  return count > 0
    ? { key, result: 'pass', reason: { code: 'evidenceSaved', count } }
    : { key, result: 'unknown', reason: { code: 'evidenceMissing' } };
}
