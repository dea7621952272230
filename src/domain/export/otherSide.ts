// The report on one debt may go to the creditor or collector. This takes out what is only the user's business.
import { ENTRY_KINDS } from '../history/kinds';
import {
  ENTRY_TABLES,
  type Entries,
  type EntryTable,
  type EvidenceType,
  type History,
  type Rows,
} from '../records';
import type { DebtSummary, Summary } from './summary';

/** The user's own working, whose title may be "What I could pay". */
const OWN_NOTES: readonly EvidenceType[] = ['calculation', 'handwritten'];

function withoutDeliberation<T extends EntryTable>(
  table: T,
  rows: Rows<Entries[T]>,
): Rows<Entries[T]> {
  const { isDeliberation } = ENTRY_KINDS[table];
  return {
    ...rows,
    records: rows.records.filter(entry => !isDeliberation?.(entry)),
  };
}

/** Nothing that tells what the user would pay, how much the debt worries them, or which pressure works. */
function withoutDecisions(entry: DebtSummary): DebtSummary {
  const { debt } = entry;
  const history: History = {
    ...entry.history,
    ...Object.fromEntries(
      ENTRY_TABLES.map(table => [
        table,
        withoutDeliberation(table, entry.history[table]),
      ]),
    ),
  };
  history.contacts.records = history.contacts.records.map(contact => ({
    ...contact,
    pressure: null,
  }));
  return {
    ...entry,
    history,
    pausedUntil: null,
    latestDecision: undefined,
    debt: {
      ...debt,
      desiredMinPayment: null,
      reviewFlags: debt.reviewFlags.filter(
        name => name !== 'desiredMinPayment',
      ),
      priority: false,
      repeat: 'none',
    },
  };
}

/** Such an item keeps its number, so that the list has no gap and a shared file can still be placed. */
function withoutOwnTitles(entry: DebtSummary): DebtSummary {
  const { history } = entry;
  const records = history.evidence.records.map(item =>
    OWN_NOTES.includes(item.type) ? { ...item, title: '' } : item,
  );
  return {
    ...entry,
    history: { ...history, evidence: { ...history.evidence, records } },
  };
}

export function forTheOtherSide({
  debts: [whole],
  ticks,
}: Summary): DebtSummary {
  const entry = ticks.decisions ? whole : withoutDecisions(whole);
  return ticks.notes || ticks.evidence ? entry : withoutOwnTitles(entry);
}
