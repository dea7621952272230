import { clearAll } from '@/domain/safety/backup/replacement';
import type { Services } from '@/services';
import { showDialog } from '../browser/dialog';
import { sampleRecord } from '../sample/sampleRecord';
import { samplePages } from './samplePages';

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
      const sample = sampleRecord(clock.now());
      const [statement] = sample.flatMap(change =>
        change.table === 'evidence' && 'record' in change ? change.record : [],
      );
      await repository.write([
        ...clearAll(),
        ...sample,
        ...(await samplePages(statement)),
      ]);
      location.reload();
    }
  } catch (error) {
    await showDialog({
      title: 'The sample was not loaded',
      content: [String(error)],
    });
  }
}
