import { clear, remove } from '@/domain/records';
import { createSqlRepository } from '@/services/database';
import { createMemoryDisk } from '../../dev/standIns/disk';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import { driverOn } from '../support/sqlJs';
import { repositoryContract } from './contract';
import { fileContract } from './contract/files';
import {
  aDebtWithEverything,
  contentOf,
  holding,
  insertEach,
} from './fixtures';

const repositoryOn = disk => createSqlRepository(driverOn(disk));

repositoryContract(() => repositoryOn(createMemoryDisk()));

fileContract(() => {
  const disk = createMemoryDisk();
  return {
    driver: driverOn(disk),
    read: () => disk.get(DATABASE_FILE),
    write: bytes => disk.set(DATABASE_FILE, bytes),
    all: async () => Promise.all((await disk.names()).map(disk.get)),
  };
});

describe('the Disk', () => {
  const records = aDebtWithEverything();
  let disk, repository;

  beforeEach(async () => {
    disk = createMemoryDisk();
    repository = repositoryOn(disk);
    await repository.open();
    await repository.write(insertEach(records));
  });

  async function afterRestart() {
    const restarted = repositoryOn(disk);
    await restarted.open();
    return contentOf(restarted);
  }

  it('holds a write by the time it resolves', async () => {
    const { set } = disk;
    disk.set = (...args) =>
      new Promise(resolve => setTimeout(resolve, 5)).then(() => set(...args));
    await repository.write([clear('debts')]);
    expect(await afterRestart()).toEqual(holding({}));
  });

  it('fails the write when it is full, and leaves the open database as before', async () => {
    jest.spyOn(disk, 'set').mockRejectedValueOnce(new Error('Disk full'));
    const writing = repository.write([clear('debts')]);
    const meanwhile = repository.read('debts');
    await expect(writing).rejects.toThrow('Disk full');
    expect((await meanwhile).records).toEqual([records.debts]);
    expect(await contentOf(repository)).toEqual(holding(records));
    expect(await afterRestart()).toEqual(holding(records));

    await repository.write([remove('debts', records.debts.id)]);
    expect(await afterRestart()).toEqual(holding({}));
  });

  it('makes the database unavailable, not empty, when it cannot be read', async () => {
    jest.spyOn(disk, 'get').mockRejectedValueOnce(new Error('No access'));
    await expect(repository.open()).rejects.toMatchObject({
      failure: 'unavailable',
    });
    await repository.open();
    expect(await contentOf(repository)).toEqual(holding(records));
  });

  it('keeps other files when the database is destroyed', async () => {
    await disk.set('photos/a.jpg', new Uint8Array(1));
    await repository.destroy();
    expect(await disk.names()).toEqual(['photos/a.jpg']);
  });
});
