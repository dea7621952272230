import * as is from './shape';
import type { Shape } from './shape';

/** One kept file of an entry. No other table names a file. */
export interface Attachment {
  id: string;
  debtId: string;
  entryId: string;
  /** A bare name inside the folder of kept files. */
  name: string;
  /** Its place among the entry's files, from 0. */
  position: number;
}

/** No slash and one dot, so that a name can never reach outside its folder. */
export const fileName = is.matching(/^[\w-]{1,64}\.[a-z]{3,4}$/);

/** Every other kept file is an image. */
export const isPdf = (name: string): boolean => name.endsWith('.pdf');

export const attachmentShape: Shape<Attachment> = {
  id: is.id,
  debtId: is.id,
  entryId: is.id,
  name: fileName,
  position: is.count,
};

/** The names of one entry's files, in order. */
export function filesOf(
  attachments: readonly Attachment[],
  entryId: string | undefined,
): string[] {
  return attachments
    .filter(attachment => attachment.entryId === entryId)
    .sort((a, b) => a.position - b.position)
    .map(({ name }) => name);
}
