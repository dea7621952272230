// No transaction spans two database files. So a backup that replaces an unreadable database first
// waits in a kept folder, and any start that finds it beside an empty database takes it in.
import { put, type DeviceState } from '@/domain/records';
import { photosNamedIn } from '@/domain/safety/backup/contents';
import { DATA_FILE, isEvidenceFile } from '@/domain/safety/backup/directory';
import { parseContents } from '@/domain/safety/backup/parse';
import { replaceAllWith } from '@/domain/safety/backup/replacement';
import type { Job } from '../../job';
import { asideFolder, incomingFolder } from '../folders';
import type { Unpacked } from './unpack';
import { logFailure } from '@/helper/log';
import { inSlices, type Progress } from '@/helper/progress';
import { keptPath } from '../../keptFiles';

/** The new database's device row: the lock, and the backup's name. Version 1 left none. */
const DEVICE_FILE = 'DEVICE';

/** The data file is moved last, so a start that finds it knows that the whole backup is there. */
export async function putInWaiting(
  job: Job,
  { folder, photos }: Unpacked,
  device: DeviceState,
  progress: Progress,
): Promise<void> {
  const { files } = job.services;
  const incoming = incomingFolder(job);
  await files.remove(`${incoming}/${DATA_FILE}`);
  await files.remove(incoming);
  await files.writeText(`${incoming}/${DEVICE_FILE}`, JSON.stringify(device));
  const names = [...photos.keys(), DATA_FILE];
  for (const [index, name] of names.entries()) {
    await files.move(`${folder}/${name}`, `${incoming}/${name}`);
    progress.onProgress?.((index + 1) / names.length);
  }
}

/** Moves the old files aside and the backup in. Each step can be repeated after an interruption. */
export async function takeInWaiting(job: Job): Promise<void> {
  const { files, repository } = job.services;
  const incoming = incomingFolder(job);
  const waiting = new Set((await files.list(incoming)).map(({ name }) => name));
  const json = await files.readText(`${incoming}/${DATA_FILE}`);
  const { records } = await inSlices(parseContents(json), {});

  await repository.moveAsideTo(asideFolder(job));
  const named = photosNamedIn(records);
  for (const { name } of await files.list(keptPath(files))) {
    const takenInAlready = named.has(name) && !waiting.has(name);
    if (!takenInAlready) {
      const aside = `${asideFolder(job)}/${name}`;
      await files.move(keptPath(files, name), aside);
    }
  }
  for (const name of [...waiting].filter(isEvidenceFile)) {
    await files.move(`${incoming}/${name}`, keptPath(files, name));
  }
  const device = waiting.has(DEVICE_FILE)
    ? await files
        .readText(`${incoming}/${DEVICE_FILE}`)
        .then(JSON.parse)
        .catch(logFailure('restore.readDevice'))
    : undefined;
  await repository.write([
    ...replaceAllWith(records),
    ...(device ? [put('device', device)] : []),
  ]);
}
