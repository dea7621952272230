import type { MoneyUnit, Reason } from '../records';
import type { Wording } from '../wording';
import { HIGH_PRESSURE, PRESSURE_DAYS, REALISTIC_DAYS } from './checks';

/**
 * A check's reason in words. It may be read months later, so dates carry their
 * year, days count from the check and not from today, and amounts are in `unit`.
 */
export function describeReason(
  reason: Reason,
  unit: MoneyUnit,
  { t, format }: Wording,
): string {
  switch (reason.code) {
    case 'fundsEnough':
    case 'fundsLow':
      return t(`quorum.reason.${reason.code}`, {
        left: format.money(reason.left, unit),
        minimum: format.money(reason.minimum, unit),
      });
    case 'fundsShort':
      return t('quorum.reason.fundsShort', {
        short: format.money(reason.short, unit),
        minimum: format.money(reason.minimum, unit),
      });
    case 'withinBalance':
    case 'aboveBalance': {
      const dispute = reason.disputed > 0 ? 'disputed' : 'plain';
      const variant = reason.disputedFlagged ? 'flagged' : dispute;
      return t(`quorum.reason.${reason.code}.${variant}`, {
        payable: format.money(reason.payable, unit),
        disputed: format.money(reason.disputed, unit),
      });
    }
    case 'balanceFlagged':
      return t('quorum.reason.balanceFlagged', {
        balance: format.money(reason.balance, unit),
      });
    case 'dueLater':
    case 'dueSoon':
    case 'duePast': {
      const figures = { date: format.day(reason.day), needed: REALISTIC_DAYS };
      return reason.days === 0
        ? t('quorum.reason.dueSameDay', figures)
        : t(`quorum.reason.${reason.code}`, { ...figures, count: reason.days });
    }
    case 'dueAgreed':
    case 'dueFlagged':
      return t(`quorum.reason.${reason.code}`, {
        date: format.day(reason.day),
      });
    case 'noPressure':
      return reason.count === 0
        ? t('quorum.reason.noContact', { days: PRESSURE_DAYS })
        : t('quorum.reason.noPressure', {
            count: reason.count,
            days: PRESSURE_DAYS,
            level: HIGH_PRESSURE,
          });
    case 'pressured': {
      const tone = reason.hostile ? 'hostile' : 'pressured';
      return t(`quorum.reason.${tone}.${reason.channel}`, {
        date: format.day(reason.day),
        level: reason.pressure,
      });
    }
    case 'contactsUnreadable':
    case 'evidenceSaved':
      return t(`quorum.reason.${reason.code}`, { count: reason.count });
    default:
      return t(`quorum.reason.${reason.code}`);
  }
}
