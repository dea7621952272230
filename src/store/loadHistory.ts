import { HISTORY_TABLES, type History } from '@/domain/records';
import { queued, readTables, type Job, type Thunk } from './job';
import { historyLoaded } from './reducers/histories';
import { selectHistory } from './selectors';

/** A debt's whole history, read from the database only if it is not held already. */
export async function historyOf(job: Job, debtId: string): Promise<History> {
  let history = selectHistory(job.getState(), debtId);
  if (!history) {
    const { repository } = job.services;
    history = await readTables(repository, HISTORY_TABLES, { debtId });
    job.dispatch(historyLoaded({ debtId, history }));
  }
  return history;
}

export const loadHistory = (debtId: string): Thunk<History> =>
  queued(job => historyOf(job, debtId));

export const searchHistory = (folded: string): Thunk<string[]> =>
  queued(({ services }) => services.repository.searchHistory(folded));
