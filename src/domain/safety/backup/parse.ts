// Checks structure only. Nothing is held against the clock, which may be wrong on either phone.
import { eachInTurn, mapping, partOfWork, type Work } from '@/helper/progress';
import {
  faultIn,
  reasonShapes,
  SHAPES,
  USER_TABLES,
  type Check,
  type Shape,
  type UserTable,
} from '../../records';
import { withCleanText } from '../../records/cleanRow';
import { LIMITS } from '../../records/limits';
import * as is from '../../records/shape';
import {
  hasItsDebtIn,
  byTable,
  FORMAT,
  photosNamedIn,
  type Contents,
  type UserRecords,
} from './contents';
import { isEvidenceFile } from './directory';
import { BackupFault, refuseUnless } from './fault';
import { upgradeRows, VERSION, type LooseTables } from '../../upgrade/upgrade';
import { BACKUP_TABLES_1 } from '../../upgrade/version1';

type Fields = Record<string, unknown>;

function knownFields<T extends object>(shape: object, value: T): T {
  const known = { ...shape } as T;
  for (const name in known) {
    known[name] = value[name];
  }
  return known;
}

function knownCheck({ key, result, reason }: Check): Check {
  const shape = { code: is.text, ...reasonShapes[reason.code] };
  return { key, result, reason: knownFields(shape, reason) };
}

function recordOf(table: UserTable, row: object): object {
  const shape: Shape<Fields> = SHAPES[table];
  refuseUnless(faultIn(shape, row) === null, 'badRecord');
  const record: { checks?: Check[] } = knownFields(
    shape,
    withCleanText(table, row),
  );
  return record.checks
    ? { ...record, checks: record.checks.map(knownCheck) }
    : record;
}

function* recordsOf(tables: unknown): Work<UserRecords> {
  const unchecked = byTable(table => {
    const rows = (tables as Fields | null)?.[table];
    refuseUnless(Array.isArray(rows), 'badRecord');
    return rows;
  });
  refuseUnless(unchecked.debts.length <= LIMITS.debts, 'tooManyDebts');
  const checked = yield* eachInTurn(USER_TABLES, table =>
    mapping(unchecked[table] as object[], row => recordOf(table, row)),
  );
  const records = byTable(table => checked[USER_TABLES.indexOf(table)]);

  const hasItsDebt = hasItsDebtIn(records.debts);
  for (const rows of USER_TABLES.map(table => records[table])) {
    const ids = new Set(rows.map(({ id }) => id));
    refuseUnless(
      ids.size === rows.length && rows.every(hasItsDebt),
      'badRecord',
    );
  }
  refuseUnless(records.settings.length === 1, 'badRecord');
  refuseUnless([...photosNamedIn(records)].every(isEvidenceFile), 'badRecord');
  return records;
}

/** An older backup's rows as today's. They are checked afterwards, like any others. */
function upgraded(tables: unknown, version: number): Work<LooseTables> {
  const isRow = (row: unknown): boolean => typeof row === 'object' && !!row;
  for (const table of BACKUP_TABLES_1) {
    const rows = (tables as Fields | null)?.[table];
    refuseUnless(Array.isArray(rows) && rows.every(isRow), 'badRecord');
  }
  return upgradeRows(tables as LooseTables, version);
}

function fieldsOf(json: string): Fields {
  try {
    // Trimming also drops a BOM.
    return JSON.parse(json.trim()) ?? {};
  } catch {
    throw new BackupFault('altered');
  }
}

/** Returns valid records with no unknown fields, or throws a BackupFault. */
export function* parseContents(json: string): Work<Contents> {
  const { format, version, createdAt, leftOut, records } = fieldsOf(json);
  refuseUnless(format === FORMAT && is.count.accepts(version), 'notABackup');
  refuseUnless(version <= VERSION, 'newer');
  refuseUnless(
    version > 0 && is.instant.accepts(createdAt) && is.count.accepts(leftOut),
    'badRecord',
  );
  const current =
    version < VERSION
      ? yield* partOfWork(upgraded(records, version), 0, 0.2)
      : records;
  const checked = yield* partOfWork(recordsOf(current), 0.2, 1);
  return { format, version, createdAt, leftOut, records: checked };
}
