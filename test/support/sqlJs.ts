import initSqlJs from 'sql.js';
import { createSqlRepository } from '@/services/database';
import { createSandbox } from '../../dev/standIns/sandbox';
import { createSqlJsDriver } from '../../dev/standIns/sqlJsDriver';

export const driverOn = disk =>
  createSqlJsDriver(initSqlJs, disk, createSandbox(disk));

/** Runs `work` on a connection of its own, as a tool outside the app would. */
export async function withRepository(disk, work) {
  const driver = driverOn(disk);
  const repository = createSqlRepository(driver);
  await repository.open();
  try {
    return await work(repository);
  } finally {
    await driver.close();
  }
}
