// The one owner of the user's files. A file is kept while an attachment, a draft or an open form names it.
// It arrives before the row that names it and goes after that row, so no row names a missing file.
import { v4 as uuid } from 'uuid';
import { filesInDraft } from '@/domain/forms/drafts';
import type { Change } from '@/domain/records';
import { logFailure } from '@/helper/log';
import type { FileEntry, Files } from '@/services/files';
import type { Job } from './job';
import { asideFolder } from './safety/folders';

type Context = Pick<Job, 'services' | 'getState'>;

/** The folder of kept files, or one file in it. */
export const keptPath = (files: Files, name?: string): string =>
  files.path('photos', name);

/** The folder of thumbnails, or that of one kept image. No backup takes them, since they can be made again. */
export const thumbnailPath = (files: Files, name?: string): string =>
  keptPath(files, name ? `thumbnails/${name}.jpg` : 'thumbnails');

const CLEANED = 'clean-';

/** Whether an image is known to hold no location. Version 1 kept chosen images as they came. */
export const isCleaned = (name: string): boolean => name.startsWith(CLEANED);

/** Moves a temporary file in, and resolves with its new name. Write a draft or attachment that names it next. */
export async function keepFile(
  files: Files,
  path: string,
  extension: string,
  prefix = '',
): Promise<string> {
  const name = `${prefix}${uuid()}.${extension}`;
  await files.move(path, keptPath(files, name));
  return name;
}

/** The same for a JPEG that holds no location. */
export const keepCleaned = (files: Files, path: string): Promise<string> =>
  keepFile(files, path, 'jpg', CLEANED);

/** Those of the named files that are really there, for a backup. */
export async function presentFiles(
  files: Files,
  names: ReadonlySet<string>,
): Promise<FileEntry[]> {
  const present = await files.list(keptPath(files));
  return present.filter(({ name, size }) => names.has(name) && size > 0);
}

/** Moves a backup's file in beside the present ones, and resolves with the name that it got. */
export async function restoreFile(
  files: Files,
  { path, name, hash }: Record<'path' | 'name' | 'hash', string>,
  nameIsTaken: boolean,
): Promise<string> {
  if (!nameIsTaken) {
    await files.move(path, keptPath(files, name));
    return name;
  }
  const hashNow = await files
    .hash(keptPath(files, name))
    .catch(logFailure('files.hash'));
  return hashNow === hash ? name : keepFile(files, path, name.split('.')[1]);
}

const openForms = new Set<() => string[]>();

/**
 * Keeps the files that a form shows, until the function that it returns is called.
 * The form's draft is not enough: a second copy of the form shares that draft, and can discard it.
 */
export function keepWhileShown(shown: () => string[]): () => void {
  openForms.add(shown);
  return () => openForms.delete(shown);
}

async function namesInUse({
  services,
  getState,
}: Context): Promise<Set<string>> {
  const drafted = getState().records.drafts.records.flatMap(filesInDraft);
  const shown = [...openForms].flatMap(names => names());
  return new Set([
    ...drafted,
    ...shown,
    ...(await services.repository.fileNames()),
  ]);
}

async function unusedOf(
  context: Context,
  names: readonly string[],
): Promise<string[]> {
  const used = names.length > 0 ? await namesInUse(context) : new Set();
  return names.filter(name => !used.has(name));
}

/** Removes those of `names` that nothing uses. A read that fails stops it before anything goes. */
export async function removeUnused(
  context: Context,
  names: readonly string[],
): Promise<void> {
  const { files } = context.services;
  for (const name of await unusedOf(context, names)) {
    await files.remove(keptPath(files, name));
    await files.remove(thumbnailPath(files, name));
  }
}

/** A version 1 item named its photo in its own row, so an upgraded one that is unreadable may have no attachment. */
const NAMING_TABLES = ['attachments', 'drafts', 'evidence'] as const;

async function isEveryNameReadable({ services }: Context): Promise<boolean> {
  const tables = await Promise.all(
    NAMING_TABLES.map(table => services.repository.read(table)),
  );
  return tables.every(({ unreadable }) => unreadable === 0);
}

/**
 * Removes every file that nothing names, such as one left by a change that was cut short.
 * If an unreadable row may have named it, it is set aside instead, since it may be the only copy.
 */
export async function sweepFiles(job: Job): Promise<void> {
  const { files } = job.services;
  const present = await files.list(keptPath(files));
  const thumbnails = await files.list(thumbnailPath(files));
  const strays = await unusedOf(
    job,
    present.map(({ name }) => name),
  );
  if (strays.length > 0 && !(await isEveryNameReadable(job))) {
    for (const name of strays) {
      await files.move(keptPath(files, name), `${asideFolder(job)}/${name}`);
    }
  }
  const there = new Set(present.map(({ name }) => name));
  const gone = thumbnails
    .map(({ name }) => name.replace(/\.jpg$/, ''))
    .filter(name => !there.has(name));
  await removeUnused(job, [...strays, ...gone]);
}

/** The files that may be unused once `changes` are written. Ask before writing them. */
export async function filesAtStake(
  context: Context,
  changes: readonly Change[],
): Promise<string[]> {
  const removesAttachments = changes.some(
    ({ type, table }) =>
      type === 'remove' && (table === 'attachments' || table === 'debts'),
  );
  if (removesAttachments) {
    return [...(await namesInUse(context))];
  }
  return context.getState().records.drafts.records.flatMap(draft => {
    const change = changes.find(
      one =>
        one.table === 'drafts' &&
        draft.id === ('record' in one ? one.record.id : 'id' in one && one.id),
    );
    const stay =
      change?.type === 'put' && change.table === 'drafts'
        ? filesInDraft(change.record)
        : [];
    return change
      ? filesInDraft(draft).filter(name => !stay.includes(name))
      : [];
  });
}
