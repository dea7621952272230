import { v4 as uuid } from 'uuid';
import { dropDraft } from '@/domain/forms/drafts';
import { logFailure } from '@/helper/log';
import {
  isSameVerdict,
  runQuorum,
  type Proposal,
} from '@/domain/quorum/quorum';
import { insert, type Decision } from '@/domain/records';
import { removing } from '../entries';
import { currentDebt, queued, type Thunk } from '../job';
import { selectRules, selectSettings } from '../selectors';
import { historyOf } from '../loadHistory';
import { refreshSurroundings } from '../surroundings';

/** Runs the quorum afresh and saves it, unless that would only repeat `previous`. */
export const saveDecision = (
  debtId: string,
  proposal: Proposal,
  previous?: Decision,
): Thunk<Decision> =>
  queued(async job => {
    // Midnight may have passed unnoticed, and the screen must agree with what is saved.
    job
      .dispatch(refreshSurroundings())
      .catch(logFailure('surroundings.refresh'));
    const verdict = runQuorum(proposal, {
      debt: currentDebt(job, debtId),
      history: await historyOf(job, debtId),
      rules: selectRules(job.getState()),
      settings: selectSettings(job.getState()),
      today: job.today,
    });
    if (previous && isSameVerdict(previous, verdict)) {
      return previous;
    }
    const decision = { ...verdict, id: uuid(), createdAt: job.now };
    await job.write([
      insert('decisions', decision),
      dropDraft({ form: 'decisions', debtId }),
    ]);
    return decision;
  });

export const deleteDecision = (decision: Decision): Thunk =>
  queued(async job => job.write(await removing(job, 'decisions', decision)));
