import { withDoubts } from '@/domain/ledger/figures';
import { differ, HISTORY_TABLES, update, type History } from '@/domain/records';
import { logFailure } from '@/helper/log';
import { heldUnwritten } from './actions';
import { queued, readTables, type Job, type Thunk } from './job';
import { historyLoaded } from './reducers/histories';
import { selectDebt, selectHistory } from './selectors';

async function markForReview(
  job: Job,
  debtId: string,
  history: History,
): Promise<void> {
  const debt = selectDebt(job.getState(), debtId);
  if (debt && differ(debt, withDoubts(debt, history))) {
    const { reviewFlags } = withDoubts(debt, history);
    const changes = [update('debts', debtId, { reviewFlags })];
    await job.write(changes).catch(error => {
      logFailure('history.markForReview')(error);
      // The quorum must not trust the figures just because the mark could not be saved.
      job.dispatch(heldUnwritten(changes));
    });
  }
}

/** A debt's whole history, read from the database only if it is not held already. */
export async function historyOf(job: Job, debtId: string): Promise<History> {
  let history = selectHistory(job.getState(), debtId);
  if (!history) {
    const { repository } = job.services;
    history = await readTables(repository, HISTORY_TABLES, { debtId });
    await markForReview(job, debtId, history);
    job.dispatch(historyLoaded({ debtId, history }));
  }
  return history;
}

export const loadHistory = (debtId: string): Thunk<History> =>
  queued(job => historyOf(job, debtId));

/** The debts whose history holds the word. */
export const searchHistory = (word: string): Thunk<string[]> =>
  queued(({ services }) => services.repository.searchHistory(word));
