// Any kind of entry points to its evidence by having a field called `evidenceId`.
import {
  ENTRY_TABLES,
  put,
  update,
  type Change,
  type Draft,
  type Evidence,
  type History,
} from '../records';
import type { Wording } from '../wording';
import { labelOf } from './words';

const evidenceIdOf = (entry: object): unknown =>
  'evidenceId' in entry ? entry.evidenceId : null;

export function linkedEvidence(
  entry: object,
  history: History,
): Evidence | undefined {
  const evidenceId = evidenceIdOf(entry);
  return evidenceId
    ? history.evidence.records.find(({ id }) => id === evidenceId)
    : undefined;
}

/** The line that cites an entry's evidence, in its row and in an export. Empty if it has none. */
export function citation(
  entry: object,
  history: History,
  { t }: Wording,
): string {
  const evidence = linkedEvidence(entry, history);
  return evidence ? t('evidence.link.cited', { item: labelOf(evidence) }) : '';
}

/** Clears every link to an item that is being deleted, in unsaved forms too. */
export function unlinking(
  evidenceId: string,
  history: History,
  drafts: readonly Draft[],
): Change[] {
  const cleared = { evidenceId: null };
  return [
    ...ENTRY_TABLES.flatMap(table =>
      history[table].records
        .filter(entry => evidenceIdOf(entry) === evidenceId)
        .map(({ id }) => update(table, id, cleared)),
    ),
    ...drafts
      .filter(({ fields }) => evidenceIdOf(fields) === evidenceId)
      .map(draft =>
        put('drafts', { ...draft, fields: { ...draft.fields, ...cleared } }),
      ),
  ];
}
