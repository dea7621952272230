import type { Job } from '../job';
import { paidRead } from '../reducers/app';
import { selectIsSetUp, selectSettings } from '../selectors';

/** Payments are not held in memory, so the database adds them up for Home. */
export async function readPaid({
  services,
  dispatch,
  getState,
}: Job): Promise<void> {
  if (selectIsSetUp(getState())) {
    const { startDate } = selectSettings(getState());
    dispatch(paidRead(await services.repository.paidSince(startDate)));
  }
}
