import { agreementKind } from '../agreements/entry';
import { collectorKind } from '../contacts/collectors';
import { contactKind } from '../contacts/entry';
import { evidenceKind } from '../evidence/entry';
import { LEDGER_KINDS } from '../ledger/entry';
import { decisionKind } from '../quorum/entry';
import type { Entries, EntryTable } from '../records';
import type { EntryKind } from '../records/entryKind';

/** Search, exports and the lists know an entry only through this table. */
export const ENTRY_KINDS: { [T in EntryTable]: EntryKind<Entries[T]> } = {
  contacts: contactKind,
  collectors: collectorKind,
  evidence: evidenceKind,
  decisions: decisionKind,
  agreements: agreementKind,
  ...LEDGER_KINDS,
};
