// Wrong PINs are counted in the preferences, which answer at once. The database keeps a
// second copy, written when its turn comes, in case the preferences are lost.
import type { Tries } from '@/domain/safety/lock/pin';
import { logFailure } from '@/helper/log';
import { uptime } from '@/helper/uptime';
import { queued, type Job, type Thunk } from '../../job';
import { triesCounted } from '../../reducers/device';
import { selectDevice } from '../../selectors';
import { noteOnDevice } from '../device';

const copyToDatabase = (wrongTries: number): Thunk =>
  queued(async job => {
    if (wrongTries !== selectDevice(job.getState()).wrongTries) {
      const lastWrongTryAt = wrongTries > 0 ? job.now : null;
      await noteOnDevice(job, { wrongTries, lastWrongTryAt });
    }
  });

/** Never fails: storage that cannot be written must neither stop the count nor keep the owner out. */
export const countTries =
  (wrong: number): Thunk =>
  async (dispatch, _getState, { services }) => {
    const lastAt = uptime();
    dispatch(triesCounted({ wrong, lastAt }));
    dispatch(copyToDatabase(wrong));
    try {
      services.preferences.set('wrongTries', `${wrong} ${lastAt}`);
    } catch (error) {
      logFailure('lock.countTries')(error);
    }
  };

function storedTries({ services, getState, now }: Job): Tries {
  const { wrongTries, lastWrongTryAt } = selectDevice(getState());
  const counted = services.preferences.get('wrongTries') ?? '0 0';
  const [wrong, lastAt] = counted.split(' ').map(Number);
  if (wrong >= wrongTries) {
    // A later uptime is from before the phone restarted, so the wait runs from the restart.
    return { wrong, lastAt: lastAt <= uptime() ? lastAt : 0 };
  }
  // The database's copy has only the clock's time.
  const waited = Math.max(0, now - (lastWrongTryAt ?? 0));
  return { wrong: wrongTries, lastAt: uptime() - waited };
}

export function recallTries(job: Job): void {
  job.dispatch(triesCounted(storedTries(job)));
}
