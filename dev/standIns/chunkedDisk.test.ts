import fc from 'fast-check';
import { clear, insert } from '@/domain/records';
import { aDebt, NOW } from '../../test/support/records';
import { withRepository } from '../../test/support/sqlJs';
import { generatedRecord } from '../sample/generatedRecord';
import { createChunkedDisk } from './chunkedDisk';

function memoryStore() {
  const files = {};
  return {
    read: async name => files[name] ?? [],
    write: jest.fn(async (name, chunks, count) => {
      files[name] = (files[name] ?? []).slice(0, count);
      chunks.forEach(([at, chunk]) => (files[name][at] = chunk));
    }),
  };
}

const afterRestart = (store, work) =>
  withRepository(createChunkedDisk(store), work);
const countDebts = async repository =>
  (await repository.read('debts')).records.length;

async function storeWith(debts) {
  const store = memoryStore();
  const size = { seed: 1, debts, entries: debts * 10, now: NOW };
  await afterRestart(store, ({ write }) => write(generatedRecord(size)));
  return store;
}

it('reads back a file that grew, shrank, changed or was removed', () => {
  const version = fc.record({
    size: fc.oneof(fc.nat(150_000), fc.constantFrom(0, 32_768, 65_536)),
    mark: fc.nat(150_000),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(version), async versions => {
      const store = memoryStore();
      const disk = createChunkedDisk(store);
      for (const { size, mark } of versions) {
        const bytes = new Uint8Array(size).fill(1, mark, mark + 1);
        await disk.set('file', bytes);
        const read = await createChunkedDisk(store).get('file');
        expect(Buffer.compare(read, bytes)).toBe(0);
      }
      await disk.remove('file');
      expect(await disk.get('file')).toBeUndefined();
    }),
  );
});

it('stores a small part of a large database for one save', async () => {
  const store = await storeWith(300);
  await afterRestart(store, ({ write }) => write([insert('debts', aDebt())]));

  const [, chunks, count] = store.write.mock.lastCall;
  expect(chunks.length).toBeLessThan(count / 5);
  expect(await afterRestart(store, countDebts)).toBe(301);
});

it('keeps nothing of a failed save, and all of the next', async () => {
  const store = await storeWith(30);
  await afterRestart(store, async repository => {
    store.write.mockRejectedValueOnce(new Error('Disk full'));
    await expect(repository.write([clear('debts')])).rejects.toThrow('full');
    expect(await countDebts(repository)).toBe(30);
    await repository.write([clear('debts')]);
  });
  expect(await afterRestart(store, countDebts)).toBe(0);
});
