import { clearAll } from '@/domain/safety/backup/replacement';
import type { Services } from '@/services';
import { showDialog } from '../browser/dialog';
import { sampleRecord } from '../sample/sampleRecord';

async function mayReplace() {
  const answer = await showDialog({
    title: 'Replace the record?',
    content: [
      'The sample takes the place of everything saved in this browser.',
    ],
    buttons: ['Cancel', 'Replace'],
  });
  return answer === 'Replace';
}

/** Writes behind the app's back, so the page then reloads. */
export async function replaceWithSample({
  repository,
  clock,
}: Services): Promise<void> {
  try {
    const { records, unreadable } = await repository.read('debts');
    if (records.length + unreadable === 0 || (await mayReplace())) {
      await repository.write([...clearAll(), ...sampleRecord(clock.now())]);
      location.reload();
    }
  } catch (error) {
    await showDialog({
      title: 'The sample was not loaded',
      content: [String(error)],
    });
  }
}
