import { insert, put, remove } from '@/domain/records';
import { createSqlRepository } from '@/services/database';
import { DatabaseOpenError } from '@/services/repository';
import { aDebt, someEvidence } from '../../support/records';
import { contentOf, edited, holding, insertEach, oneOfEach } from '../fixtures';
import { damagedRowsContract } from './damagedRows';

const PAGE = 4096;

/**
 * How the SQL Repository treats its file on any driver. `createStorage` gives
 * `{ driver, read, write, all }`, where `all` lists the bytes of every file.
 */
export function fileContract(createStorage) {
  /** An unopened Repository whose file held `changes`, and then went through `harm`. */
  async function stored(changes, harm = bytes => bytes) {
    const storage = await createStorage();
    const repository = createSqlRepository(storage.driver);
    await repository.open();
    await repository.write(changes);
    await storage.driver.close();
    const sound = await storage.read();
    const bytes = await harm(sound.slice());
    await storage.write(bytes.slice());
    return { ...storage, repository, sound, bytes };
  }
  const textOf = bytes => Buffer.from(bytes).toString('latin1');
  const records = oneOfEach();

  describe('damaged rows', () => damagedRowsContract(stored));

  describe.each([
    ['without its last pages', 'damaged', bytes => bytes.slice(0, -2 * PAGE)],
    ['cut inside its last page', 'damaged', bytes => bytes.slice(0, -512)],
    ['cut inside its header', 'damaged', bytes => bytes.slice(0, 50)],
    ['cut to one byte', 'damaged', bytes => bytes.slice(0, 1)],
    ['of zeros', 'damaged', bytes => bytes.fill(0)],
    ['that is not a database', 'damaged', bytes => bytes.fill(65)],
    ['with a damaged schema', 'damaged', bytes => bytes.fill(255, 100, PAGE)],
    ['of another app', 'damaged', () => edited(null, 'CREATE TABLE songs (a)')],
    [
      'of another app at our version',
      'damaged',
      () => edited(null, 'CREATE TABLE debts (a); PRAGMA user_version = 1'),
    ],
    [
      'from a newer version',
      'newer',
      bytes => edited(bytes, 'PRAGMA user_version = 1000'),
    ],
  ])('a file %s', (_, failure, harm) => {
    it(`is refused as ${failure}, is never written to, and opens once mended`, async () => {
      const file = await stored(insertEach(records), harm);
      const { repository } = file;
      const error = await repository.open().catch(thrown => thrown);
      expect(error).toBeInstanceOf(DatabaseOpenError);
      expect(error.failure).toBe(failure);
      await expect(
        repository.write([insert('debts', aDebt())]),
      ).rejects.toThrow('not open');
      expect((await file.all()).map(textOf)).toEqual([textOf(file.bytes)]);

      await file.write(file.sound);
      await repository.open();
      expect(await contentOf(repository)).toEqual(holding(records));
    });
  });

  it('starts afresh in an empty file, which a kill during the first start leaves', async () => {
    const { repository } = await stored([], () => new Uint8Array());
    await repository.open();
    expect(await contentOf(repository)).toEqual(holding({}));
  });

  it('counts what lies on a damaged page, and still reads the rest', async () => {
    const { repository } = await stored(insertEach(records), bytes => {
      const at = textOf(bytes).indexOf(records.attachments.name);
      const start = at - (at % PAGE);
      return bytes.fill(255, start, start + PAGE);
    });
    await repository.open();
    expect((await repository.read('attachments')).unreadable).toBe(1);
    expect(await repository.isSound()).toBe(false);
    await expect(repository.fileNames()).rejects.toThrow('malformed');
    expect((await repository.read('debts')).records).toEqual([records.debts]);
  });

  it('keeps every file that was set aside, until all are destroyed', async () => {
    const file = await stored([], bytes => bytes.fill(65));
    const { repository } = file;
    await expect(repository.open()).rejects.toThrow('damaged');
    await repository.setAside();
    await repository.open();
    await repository.write(insertEach(records));
    const second = await file.read();
    await repository.setAside();
    expect((await file.all()).map(textOf)).toEqual(
      [file.bytes, second].map(textOf),
    );

    await repository.open();
    await repository.destroy();
    expect(await file.all()).toEqual([]);
  });

  it('leaves no trace in the file of what was deleted', async () => {
    const debt = aDebt({ notes: 'private' });
    const evidence = someEvidence(debt, { body: 'private '.repeat(2000) });
    const file = await stored(insertEach({ debts: debt, evidence }));
    expect(textOf(file.bytes).includes('private')).toBe(true);
    await file.repository.open();
    await file.repository.write([remove('debts', debt.id)]);
    expect(textOf(await file.read()).includes('private')).toBe(false);
  });

  it('keeps no journal after a write, whatever the system’s default', async () => {
    const { driver } = await createStorage();
    const open = pragmas =>
      driver.open(['PRAGMA journal_mode = PERSIST', ...pragmas]);
    await createSqlRepository({ ...driver, open }).open();
    expect(await driver.query({ sql: 'PRAGMA journal_mode' })).toEqual([
      { journal_mode: 'delete' },
    ]);
  });

  it('refuses a row too large for Android to read back', async () => {
    const { repository } = await stored([]);
    const fields = { notes: '信'.repeat(700_000) };
    await repository.open();
    await expect(
      repository.write([
        put('drafts', { id: 'debt:new', debtId: null, fields }),
      ]),
    ).rejects.toThrow('that much text');
  });
}
