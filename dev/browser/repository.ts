import type { Table } from '@/domain/records';
import { createSqlRepository } from '@/services/database';
import type { SqlDriver } from '@/services/database/driver';
import type { Repository } from '@/services/repository';
import { choices } from './state';

// The app writes these by itself, which would use up the failure before the user saves.
const HOUSEKEEPING: Table[] = ['drafts', 'reminders', 'device'];

/** The phone's SQL on sql.js, with the panel's "Fail the next write". */
export function createRepository(driver: SqlDriver): Repository {
  const repository = createSqlRepository(driver);
  return {
    ...repository,
    async write(changes, progress) {
      if (
        choices.failNextWrite.get() &&
        changes.some(({ table }) => !HOUSEKEEPING.includes(table))
      ) {
        choices.failNextWrite.set(false);
        throw new Error('The panel failed this write');
      }
      await repository.write(changes, progress);
    },
  };
}
