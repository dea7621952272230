import { v4 as uuid } from 'uuid';
import { wholePage } from '@/domain/evidence/drawing';
import { sharedName } from '@/domain/evidence/words';
import { isPdf, type Evidence } from '@/domain/records';
import type { Services } from '@/services';
import type { Thunk } from '../job';
import { isCleaned, keptPath, presentFiles } from '../keptFiles';
import { handOver, removeShared } from '../share';
import { redraw } from './images';

export interface ItemFiles {
  evidence: Evidence;
  files: readonly string[];
}

export interface Copies {
  paths: string[];
  /** The shared names of the files that are missing or can't be read. */
  leftOut: string[];
}

async function copyOut(
  { files, images }: Services,
  name: string,
  to: string,
): Promise<boolean> {
  if (isPdf(name) || isCleaned(name)) {
    await files.copy(keptPath(files, name), to);
    return true;
  }
  return redraw(images, keptPath(files, name), to, wholePage);
}

async function copyAllOut(
  services: Services,
  items: readonly ItemFiles[],
  folder: string,
): Promise<Copies> {
  const wanted = new Set(items.flatMap(({ files }) => files));
  const found = await presentFiles(services.files, wanted);
  const present = new Set(found.map(({ name }) => name));
  const copies: Copies = { paths: [], leftOut: [] };
  for (const { evidence, files } of items) {
    for (const [position, name] of files.entries()) {
      const shared = sharedName(evidence, name, position);
      const path = `${folder}/${shared}`;
      if (present.has(name) && (await copyOut(services, name, path))) {
        copies.paths.push(path);
      } else {
        copies.leftOut.push(shared);
      }
    }
  }
  return copies;
}

/** Makes named copies, and gives them to the share sheet if `mayShare` still wants that. */
export const shareFiles =
  (
    items: readonly ItemFiles[],
    title: string,
    mayShare: (copies: Copies) => Promise<boolean>,
  ): Thunk =>
  async (_dispatch, _getState, { services }) => {
    const { files, sharing } = services;
    // A folder of its own, since another debt's E1 may still be waiting to be read.
    const folder = files.path('outbox', uuid());
    let offered = false;
    try {
      const copies = await copyAllOut(services, items, folder);
      offered = await mayShare(copies);
      if (offered) {
        await handOver(files, folder, sharing.shareAll(copies.paths, title));
      }
    } finally {
      if (!offered) {
        await removeShared(files, folder);
      }
    }
  };
