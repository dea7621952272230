import { lifeCycleContract } from './lifeCycle';
import { queriesContract } from './queries';
import { valuesContract } from './values';
import { writesContract } from './writes';

/** What every Repository does. `create` gives an unopened one on empty storage. */
export function repositoryContract(create) {
  const openWith = async (...changes) => {
    const repository = await create();
    await repository.open();
    await repository.write(changes.flat());
    return repository;
  };
  describe('opening and closing', () => lifeCycleContract(create));
  describe('writes', () => writesContract(openWith));
  describe('values', () => valuesContract(openWith));
  describe('queries', () => queriesContract(openWith));
}
