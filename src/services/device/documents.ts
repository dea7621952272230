// The system's dialogs for choosing and saving files.
import { copyFile, moveFile, stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { withoutControls } from '@/helper/text';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { logFailure } from '@/helper/log';
import {
  nameInPath,
  takeEach,
  type Files,
  type PickedFile,
  type PickResult,
  type TooLarge,
} from '@/services/files';
import { fileUri, folderPath, pathOfUri, remove, writeAnew } from './sandbox';

interface Source {
  name: string;
  /** A path, or a `content://` token that decoding would break. */
  address: string;
  /** Some of Android's providers do not say. */
  size: number | null;
}

function nothingIfCancelled(error: unknown): [] {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return [];
  }
  throw error;
}

/** iOS hands over a copy in our temporary folder. Android hands over the user's own file. */
const getsCopies = (): boolean => Platform.OS === 'ios';

async function withChosen<R>(
  allowMultiSelection: boolean,
  take: (sources: Source[]) => Promise<R>,
): Promise<R> {
  // Providers disagree on the types of CSV and zip files, so none is filtered out.
  const chosen = await pick({ allowMultiSelection }).catch(nothingIfCancelled);
  const sources = chosen.map(({ uri, name, size }) => ({
    // A file's name is shown, and an override character in it could disguise its ending.
    name: withoutControls(name ?? ''),
    address: uri.startsWith('file://') ? pathOfUri(uri) : uri,
    size,
  }));
  try {
    return await take(sources);
  } finally {
    for (const { address } of getsCopies() ? sources : []) {
      await remove(address).catch(logFailure('files.removePicked'));
    }
  }
}

// Not the library's `keepLocalCopy`: it writes outside `scratch`, and fails on an empty file.
async function takeIn(
  source: Source,
  maxBytes: number,
): Promise<PickedFile | TooLarge> {
  const { name, address } = source;
  if ((source.size ?? 0) > maxBytes) {
    return { type: 'tooLarge', name };
  }
  const path = `${folderPath('scratch')}/${uuid()}`;
  const carry = getsCopies() ? moveFile : copyFile;
  await writeAnew(path, () => carry(address, path));
  const { size } = await stat(path);
  if (size > maxBytes) {
    await remove(path);
    return { type: 'tooLarge', name };
  }
  return { type: 'picked', name, path, size };
}

export const documents: Pick<Files, 'pick' | 'pickMany' | 'save'> = {
  pick: maxBytes =>
    withChosen<PickResult>(false, async ([source]) =>
      source ? takeIn(source, maxBytes) : { type: 'cancelled' },
    ),

  pickMany: (maxBytes, maxCount) =>
    withChosen(true, sources =>
      takeEach(sources, maxCount, source => takeIn(source, maxBytes)),
    ),

  async save(path, mimeType) {
    const fileName = nameInPath(path);
    const [saved] = await saveDocuments({
      sourceUris: [fileUri(path)],
      // Android needs the type and the name. Without `copy`, iOS moves the file away.
      mimeType,
      fileName,
      copy: true,
    }).catch(nothingIfCancelled);
    if (saved?.error) {
      throw new Error(saved.error);
    }
    return saved
      ? { type: 'saved', name: saved.name ?? fileName }
      : { type: 'cancelled' };
  },
};
