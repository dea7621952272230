// Keeps the record to a size that a small phone can back up, by refusing the write that would pass it.
import { USER_TABLES, type Change } from '@/domain/records';
import { LIMITS } from '@/domain/records/limits';
import {
  NO_SIZE,
  plusSize,
  textBytesIn,
  textFields,
  type RecordSize,
} from '@/domain/records/size';
import { totalSize } from '@/domain/safety/backup/directory';
import type { Services } from '@/services';
import type { Repository } from '@/services/repository';
import { touches } from './applyChanges';
import { keptPath } from './keptFiles';
import { Refusal } from './refusal';

export interface SizeGuard {
  /** Rejects with a Refusal if the changes would take the record past a limit. */
  require(changes: readonly Change[]): Promise<void>;
  /** Measures the record now, if the next write would have to. */
  prepare(): Promise<void>;
  /** To be called when another database takes the place of the one that was measured. */
  forget(): void;
}

/** A full record can still have a date, a setting or a few words changed. */
const SMALL_EDIT_BYTES = 200;

const refusal = (what: 'entries' | 'text' | 'files', limit: number): Refusal =>
  new Refusal(({ t, format }) =>
    t(`recordFull.${what}`, { limit: format.count(limit) }),
  );

function brought(change: Change): RecordSize {
  const names = textFields(change.table);
  if ('record' in change) {
    return { entries: 1, textBytes: textBytesIn(change.record, names) };
  }
  return 'fields' in change
    ? { entries: 0, textBytes: textBytesIn(change.fields, names) }
    : NO_SIZE;
}

/** The size of what a change replaces or removes. */
async function displaced(
  repository: Repository,
  change: Change,
): Promise<RecordSize> {
  const edit = change.type === 'update' ? change.fields : null;
  const names = textFields(change.table).filter(name => !edit || name in edit);
  const readable =
    change.type !== 'insert' && change.type !== 'removeUnreadable';
  if (!readable || names.length === 0) {
    return NO_SIZE;
  }
  const row = 'record' in change ? change.record : change;
  const { records } = await repository.read(
    change.table,
    'id' in row ? { id: row.id } : undefined,
  );
  return records
    .map(record => ({
      entries: edit ? 0 : 1,
      textBytes: textBytesIn(record, names),
    }))
    .reduce(plusSize, NO_SIZE);
}

/** A record that is already past a limit may stay so, and may shrink. */
async function requireRowsToFit(
  repository: Repository,
  changes: readonly Change[],
  present: RecordSize,
  added: RecordSize,
): Promise<void> {
  const sizes = await Promise.all(
    changes.map(change => displaced(repository, change)),
  );
  const gone = sizes.reduce(plusSize, NO_SIZE);
  const entries = added.entries - gone.entries;
  const textBytes = added.textBytes - gone.textBytes;
  if (entries > 0 && present.entries + entries > LIMITS.recordEntries) {
    throw refusal('entries', LIMITS.recordEntries);
  }
  const grows = textBytes > (entries > 0 ? 0 : SMALL_EDIT_BYTES);
  if (grows && present.textBytes + textBytes > LIMITS.recordTextBytes) {
    throw refusal('text', LIMITS.recordTextBytes / 1e6);
  }
}

/** A new file is in the folder before the row that names it, so the folder's size includes it. */
async function requireFilesToFit(
  { files, repository }: Services,
  changes: readonly Change[],
): Promise<void> {
  const named = changes.flatMap(change =>
    change.table === 'attachments' && 'record' in change
      ? change.record.name
      : [],
  );
  if (
    named.length > 0 &&
    totalSize(await files.list(keptPath(files))) > LIMITS.recordFileBytes
  ) {
    const kept = new Set(await repository.fileNames());
    if (!named.every(name => kept.has(name))) {
      throw refusal('files', LIMITS.recordFileBytes / 1e9);
    }
  }
}

const fits = ({ entries, textBytes }: RecordSize): boolean =>
  entries <= LIMITS.recordEntries && textBytes <= LIMITS.recordTextBytes;

export function createSizeGuard(services: Services): SizeGuard {
  // Never below the true size, because nothing is subtracted. So only the first write and those near a limit measure.
  let atMost: RecordSize | null = null;

  function forget(): void {
    atMost = null;
  }

  async function prepare(): Promise<void> {
    atMost ??= await services.repository.measure();
  }

  async function requireRoom(all: readonly Change[]): Promise<void> {
    // A restore replaces everything, with a record that was accepted before.
    if (all.some(({ type, table }) => type === 'clear' && table === 'debts')) {
      return forget();
    }
    const changes = all.filter(change => touches([change], ...USER_TABLES));
    const added = changes.map(brought).reduce(plusSize, NO_SIZE);
    if (added.textBytes === 0) {
      return;
    }
    await requireFilesToFit(services, changes);
    if (!atMost || !fits(plusSize(atMost, added))) {
      atMost = await services.repository.measure();
    }
    if (!fits(plusSize(atMost, added))) {
      await requireRowsToFit(services.repository, changes, atMost, added);
    }
    atMost = plusSize(atMost, added);
  }

  return { require: requireRoom, prepare, forget };
}
