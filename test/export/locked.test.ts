import { shareSummary, writeSummary } from '@/store/export/summary';
import { accessGranted, accessLapsed } from '@/store/reducers/lock';
import { phoneWithCode, startStore } from '../safety/backup/support';
import { aDebt } from '../support/records';
import { summaryOf, wording } from '../support/summary';

test('a report that is finished behind the lock opens no share sheet, and leaves no file', async () => {
  const records = { debts: [aDebt()] };
  const phone = await phoneWithCode(records, { lockOn: true });
  const { dispatch, run } = await startStore(phone);
  dispatch(accessGranted());
  const file = await run(writeSummary(summaryOf(records), 'pdf', wording, {}));
  dispatch(accessLapsed());
  await run(shareSummary(file));
  expect(phone.shared).toEqual([]);
  expect(await phone.fileNames()).toEqual([]);
});
