// No transaction spans two database files. So a backup that replaces an unreadable database first
// waits in a kept folder, and any start that finds it beside an empty database takes it in.
import { photosNamedIn } from '@/domain/safety/backup/contents';
import { DATA_FILE, isPhoto } from '@/domain/safety/backup/directory';
import { parseContents } from '@/domain/safety/backup/parse';
import { replaceAllWith } from '@/domain/safety/backup/replacement';
import type { Job } from '../../job';
import { asidePhotos, incomingFolder } from '../install';
import type { Unpacked } from './unpack';
import type { Progress } from '@/helper/progress';
import { keptPath } from '../../keptFiles';

/** The data file goes last: with it there, the backup is whole. */
export async function putInWaiting(
  job: Job,
  { folder, photos }: Unpacked,
  progress: Progress,
): Promise<void> {
  const { files } = job.services;
  const incoming = incomingFolder(job);
  await files.remove(`${incoming}/${DATA_FILE}`);
  await files.remove(incoming);
  const names = [...photos.keys(), DATA_FILE];
  for (const [index, name] of names.entries()) {
    await files.move(`${folder}/${name}`, `${incoming}/${name}`);
    progress.onProgress?.((index + 1) / names.length);
  }
}

/** Every step can be repeated. */
export async function takeInWaiting(job: Job): Promise<void> {
  const { files, repository } = job.services;
  const incoming = incomingFolder(job);
  const waiting = new Set((await files.list(incoming)).map(({ name }) => name));
  if (!waiting.has(DATA_FILE)) {
    return;
  }
  const json = await files.readText(`${incoming}/${DATA_FILE}`);
  const { records } = parseContents(json);

  const named = photosNamedIn(records);
  for (const { name } of await files.list(keptPath(files))) {
    const takenInAlready = named.has(name) && !waiting.has(name);
    if (!takenInAlready) {
      const aside = `${asidePhotos(job)}/${name}`;
      await files.move(keptPath(files, name), aside);
    }
  }
  for (const name of [...waiting].filter(isPhoto)) {
    await files.move(`${incoming}/${name}`, keptPath(files, name));
  }
  await repository.write(replaceAllWith(records));
}
