import { agreementText } from '../agreements/words';
import { settledText } from '../ledger/words';
import { sumOf } from '../money/sum';
import { isBlank, isFlagged } from '../records/debtState';
import {
  REVIEW_FIELDS,
  type Debt,
  type Minor,
  type ReviewField,
} from '../records';
import { valueText, type Wording } from '../wording';
import { known, type Block, type Fact, type Section } from './blocks';
import type { DebtSummary } from './summary';

/** Whether there is anything to say of a field. */
function isTold(debt: Debt, field: ReviewField): boolean {
  return isFlagged(debt, field) || !isBlank(debt, field);
}

/** For a column that holds confirmed and doubtful values alike. */
export function cellText(
  debt: Debt,
  field: ReviewField,
  wording: Wording,
): string {
  const value = isTold(debt, field) ? valueText(debt[field], wording) : '';
  return isFlagged(debt, field)
    ? wording.t('export.doubtful', { value })
    : value;
}

export function statusText(
  { debt, status }: DebtSummary,
  wording: Wording,
): string {
  return debt.settled
    ? settledText(debt, wording)
    : wording.t(`terms.status.${status}`);
}

function details(
  entry: DebtSummary,
  wording: Wording,
  toSend: boolean,
): Fact[] {
  const { t, format } = wording;
  const { debt } = entry;
  const { contacts, evidence, payments, charges, credits } = entry.history;
  const total = (amount: Minor) => amount > 0 && format.money(amount);
  const count = ({ length }: unknown[]) => length > 0 && format.count(length);
  return known([
    // To the other side, no status but Settled means anything.
    [
      t('export.status'),
      (!toSend || debt.settled) && statusText(entry, wording),
    ],
    [
      t('export.balance'),
      !debt.settled &&
        !isTold(debt, 'confirmedBalance') &&
        t('terms.notEntered'),
    ],
    [t('terms.field.priority'), debt.priority && t('export.yes')],
    [t('terms.field.collector'), debt.collector],
    [t('terms.field.reference'), debt.reference],
    [t('collector.phone'), debt.phone],
    [t('terms.field.respondBy'), debt.respondBy && format.day(debt.respondBy)],
    [
      t('terms.field.repeat'),
      !debt.agreed &&
        debt.repeat !== 'none' &&
        t(`terms.repeat.${debt.repeat}`),
    ],
    [t('agreement.name'), agreementText(debt, entry.history, wording)],
    [
      t('export.totalPaid'),
      payments.records.length > 0 && format.money(entry.paid),
    ],
    [t('ledger.statement.charges'), total(sumOf(charges.records))],
    [t('ledger.statement.credits'), total(sumOf(credits.records))],
    [t('ledger.statement.overpaidLabel'), total(debt.overpaid)],
    [t('export.csv.contacts'), count(contacts.records)],
    [t('export.csv.evidence'), count(evidence.records)],
  ]);
}

function figures(debt: Debt, wording: Wording, toSend: boolean): Block {
  const { t } = wording;
  const factsIf = (flagged: boolean): Fact[] =>
    REVIEW_FIELDS.filter(
      field => isTold(debt, field) && isFlagged(debt, field) === flagged,
    ).map(field => [
      t(
        field === 'confirmedBalance'
          ? 'export.balance'
          : `terms.field.${field}`,
      ),
      valueText(debt[field], wording),
    ]);
  return {
    kind: 'facts',
    groups: [
      // A creditor could read "Confirmed" as agreeing that it is owed.
      {
        title: t(toSend ? 'export.report.recorded' : 'terms.confirmed'),
        facts: factsIf(false),
      },
      { title: t('terms.needsReview'), facts: factsIf(true), doubtful: true },
    ],
  };
}

/** Everything about a debt that comes before its history. */
export function debtSection(
  entry: DebtSummary,
  wording: Wording,
  { toSend } = { toSend: false },
): Section {
  const { t, format } = wording;
  const { debt, pausedUntil } = entry;
  const section: Section = [
    () => ({ kind: 'heading', text: debt.creditor }),
    () => ({ kind: 'details', facts: details(entry, wording, toSend) }),
    () => figures(debt, wording, toSend),
  ];
  if (pausedUntil) {
    section.push(() => ({
      kind: 'passage',
      title: t('terms.pausedUntil', { date: format.day(pausedUntil) }),
      text: t('export.pauseMeaning'),
    }));
  }
  if (debt.notes) {
    section.push(() => ({
      kind: 'passage',
      title: t('terms.field.notes'),
      text: debt.notes,
    }));
  }
  return section;
}
