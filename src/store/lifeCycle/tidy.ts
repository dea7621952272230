import { hasNoOwner, isOpen, type OpenState } from '@/domain/safety/lifeCycle';
import { logFailure } from '@/helper/log';
import { queued, type Job, type Thunk } from '../job';
import { endRestore } from '../safety/backup/underWay';
import { asideFolder, incomingFolder } from '../safety/folders';
import { keptPath, sweepFiles } from '../keptFiles';

async function tidyFiles(job: Job, state: OpenState): Promise<void> {
  const { files, repository } = job.services;
  // A first restore that was cut short leaves only copies of its backup's files.
  if (state === 'inUse' || state === 'firstRestoreCutShort') {
    await sweepFiles(job);
  } else if ((await files.list(keptPath(files))).length > 0) {
    // Their database was lost, and they may be the only proof left.
    await files.move(keptPath(files), asideFolder(job));
  }
  // An upgrade leaves a damaged database beside the one in use, and so did a restore in version 1.
  await repository.moveAsideTo(asideFolder(job));
}

/** Clears what an interrupted change or an earlier install left. Each start tries again. */
export const tidyUp = (): Thunk =>
  queued(async job => {
    const { files, keychain } = job.services;
    const { state } = job.getState().app.lastStart;
    await files.clearTemporary().catch(logFailure('start.clearTemporary'));
    // In these two states the next try may still need a waiting backup.
    if (state !== 'restoreUnfinished' && state !== 'unavailable') {
      await files
        .remove(incomingFolder(job))
        .catch(logFailure('start.removeIncoming'));
    }
    if (!isOpen(state)) {
      return;
    }
    await tidyFiles(job, state).catch(logFailure('files.sweep'));
    await endRestore(job);
    const { records } = job.getState().records.device;
    if (hasNoOwner(state)) {
      await keychain.clear();
    } else if (records.some(({ lockOn }) => !lockOn)) {
      await keychain.remove('pin');
    }
  });
