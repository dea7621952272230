import { newPhone } from '../../../test/doubles/sqlitePhone';
import { NativeModules } from 'react-native';
import { clear, insert, put } from '@/domain/records';
import { repositoryContract } from '../../../test/repository/contract';
import { fileContract } from '../../../test/repository/contract/files';
import {
  contentOf,
  holding,
  insertEach,
  oneOfEach,
} from '../../../test/repository/fixtures';
import { aRule } from '../../../test/support/records';
import {
  RECORDS_1,
  version1File,
  withRootSpoiled,
} from '../../../test/upgrade/support';
import { createSqlRepository } from '../database';
import { createSqliteDriver } from './sqliteDriver';

describe.each(['android', 'ios'])('on %s', os => {
  repositoryContract(async () => {
    await newPhone(os);
    return createSqlRepository(createSqliteDriver());
  });

  fileContract(async () => {
    const { files, folder } = await newPhone(os);
    const path = `${folder}/fernfold.db`;
    return {
      driver: createSqliteDriver(),
      read: () => files.get(path),
      write: bytes => files.set(path, bytes),
      all: () => [...files.values()],
    };
  });

  it.each([1, 2, 3])(
    'upgrades a damaged file though the app stops before move %i',
    async step => {
      const bytes = await withRootSpoiled(await version1File(), 'contacts');
      const { files, folder } = await newPhone(os);
      files.set(`${folder}/fernfold.db`, bytes.slice());
      const { moveFile } = NativeModules.ReactNativeFs;
      const moving = jest.spyOn(NativeModules.ReactNativeFs, 'moveFile');
      await new Promise(stopped => {
        moving.mockImplementation((...paths) =>
          moving.mock.calls.length < step
            ? moveFile(...paths)
            : new Promise(() => stopped()),
        );
        createSqlRepository(createSqliteDriver()).open();
      });
      moving.mockRestore();

      const repository = createSqlRepository(createSqliteDriver());
      await repository.open();
      const { debts, contacts } = await contentOf(repository);
      expect(debts.records).toHaveLength(RECORDS_1.debts.length);
      expect(contacts.unreadable).toBe(RECORDS_1.contacts.length);
      const aside = `${folder}/fernfold.db.1.aside`;
      expect([...files.keys()].sort()).toEqual([
        `${folder}/fernfold.db`,
        aside,
      ]);
      expect(Buffer.compare(files.get(aside), bytes)).toBe(0);
    },
  );

  describe('the native library', () => {
    const records = oneOfEach();
    let phone, repository;

    beforeEach(async () => {
      phone = await newPhone(os);
      repository = createSqlRepository(createSqliteDriver());
      await repository.open();
      await repository.write(insertEach(records));
    });

    async function expectNothingChanged() {
      expect(await contentOf(repository)).toEqual(holding(records));
      await repository.open();
      expect(await contentOf(repository)).toEqual(holding(records));
    }

    it('reports a file out of reach as unavailable, and opens it on a retry', async () => {
      phone.faults.open = 'unable to open database file';
      await expect(repository.open()).rejects.toMatchObject({
        failure: 'unavailable',
      });
      phone.faults.open = null;
      await repository.open();
      expect(await contentOf(repository)).toEqual(holding(records));
    });

    it('rejects a read when its hidden first statement fails', async () => {
      phone.faults.statement = /^SELECT 1$/;
      await expect(repository.read('debts')).rejects.toThrow('I/O error');
      await expectNothingChanged();
    });

    it('rejects once the connection is lost', async () => {
      phone.connections.clear();
      await expect(repository.read('debts')).rejects.toThrow('open');
      await expect(repository.write([clear('debts')])).rejects.toThrow('open');
    });

    it.each([/^BEGIN/, /FROM rules/, /FROM debts/, /^COMMIT/])(
      'writes nothing when %s fails',
      async statement => {
        phone.faults.statement = statement;
        await expect(
          repository.write([clear('rules'), clear('debts')]),
        ).rejects.toThrow(Error);
        await expectNothingChanged();
      },
    );

    it('writes nothing when the disk fills up part of the way', async () => {
      phone.connections.get('fernfold.db').run('PRAGMA max_page_count = 1');
      await expect(
        repository.write([
          clear('planLines'),
          insert('rules', aRule({ text: 'x'.repeat(20_000) })),
          clear('debts'),
        ]),
      ).rejects.toThrow(Error);
      await expectNothingChanged();
    });

    it('keeps a write that crosses in several batches whole or undone', async () => {
      const rules = Array.from({ length: 9 }, () =>
        aRule({ text: 'x'.repeat(300_000) }),
      );
      const changes = rules.map(rule => put('rules', rule));
      phone.faults.statement = /FROM planLines/;
      await expect(
        repository.write([...changes, clear('planLines')]),
      ).rejects.toThrow(Error);
      await expectNothingChanged();
      await repository.write(changes);
      expect((await repository.read('rules')).records).toHaveLength(10);
    });

    it('moves only what was set aside, with its journal', async () => {
      phone.files.set(`${phone.folder}/fernfold.db-journal`, new Uint8Array(1));
      await repository.setAside();
      await repository.open();
      await repository.moveAsideTo('/kept');
      expect([...phone.files.keys()].sort()).toEqual(
        [
          `${phone.folder}/fernfold.db`,
          '/kept/fernfold.db.1.aside',
          '/kept/fernfold.db.1.aside-journal',
        ].sort(),
      );
    });

    it('sets journals aside with their database, and destroys only its own files', async () => {
      const names = () =>
        [...phone.files.keys()].map(path => path.split('/').pop()).sort();
      for (const name of [
        'fernfold.db-journal',
        'fernfold.db-shm',
        'fernfold.db-wal',
        'other.db',
      ]) {
        phone.files.set(`${phone.folder}/${name}`, new Uint8Array(1));
      }
      await repository.setAside();
      expect(names()).toEqual([
        'fernfold.db.1.aside',
        'fernfold.db.1.aside-journal',
        'fernfold.db.1.aside-shm',
        'fernfold.db.1.aside-wal',
        'other.db',
      ]);
      await repository.destroy();
      expect(names()).toEqual(['other.db']);
    });
  });
});
