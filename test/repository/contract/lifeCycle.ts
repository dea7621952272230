import { insert } from '@/domain/records';
import { aDebt } from '../../support/records';
import { contentOf, holding, insertEach, oneOfEach } from '../fixtures';

export function lifeCycleContract(create) {
  it('creates an empty database once, and keeps what is written', async () => {
    const repository = await create();
    await repository.open();
    expect(await contentOf(repository)).toEqual(holding({}));
    await repository.open();
    expect(await contentOf(repository)).toEqual(holding({}));

    const records = oneOfEach();
    await repository.write(insertEach(records));
    await repository.open();
    expect(await contentOf(repository)).toEqual(holding(records));
  });

  it('refuses to read or write before it is open', async () => {
    const repository = await create();
    await expect(repository.read('debts')).rejects.toThrow('not open');
    await expect(repository.write([insert('debts', aDebt())])).rejects.toThrow(
      'not open',
    );
  });

  it('takes calls that overlap in the order they were made', async () => {
    const repository = await create();
    const [first, second] = [aDebt(), aDebt()];
    const results = await Promise.allSettled([
      repository.open(),
      repository.write([insert('debts', first)]),
      repository.write([insert('debts', first)]),
      repository.write([insert('debts', second)]),
      repository.read('debts'),
      repository.destroy(),
    ]);
    expect(results.filter(result => result.reason)).toEqual([results[2]]);
    expect(results[4].value.records).toEqual([first, second]);
  });

  describe.each(['setAside', 'destroy'])('%s', method => {
    it('closes the database, and the next open starts empty', async () => {
      const repository = await create();
      const records = oneOfEach();
      await repository.open();
      await repository.write(insertEach(records));
      await repository[method]();

      await expect(repository.read('debts')).rejects.toThrow('not open');
      await repository.open();
      expect(await contentOf(repository)).toEqual(holding({}));
      await repository.write(insertEach(records));
      expect(await contentOf(repository)).toEqual(holding(records));
    });

    it('works when there is no database', async () => {
      const repository = await create();
      await repository[method]();
      await repository.open();
      expect(await contentOf(repository)).toEqual(holding({}));
    });
  });
}
