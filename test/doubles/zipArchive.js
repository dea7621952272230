import {
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import fs from 'node:fs';
import { basename, join } from 'node:path';
import { emit, EMITTER, nativeError, settle } from './platform';

/** What each fault is reported as: by zip4j on Android, by minizip on iOS. */
const ERRORS = {
  android: {
    missing: ['ERR_FILE_NOT_FOUND', "Couldn't open file"],
    noSource: ['ERR_FILE_NOT_FOUND', 'File or folder does not exist'],
    noZip: ['ERR_CORRUPT_ARCHIVE', 'Zip headers not found'],
    password: ['ERR_WRONG_PASSWORD', 'Wrong Password'],
    altered: ['ERR_UNZIP', 'java.io.IOException: … aes verification failed'],
    full: ['ERR_UNZIP', 'write failed: ENOSPC (No space left on device)'],
  },
  ios: {
    missing: ['ERR_FILE_NOT_FOUND', 'failed to open zip file'],
    noSource: ['ERR_ZIP', 'unable to zip'],
    noZip: ['ERR_FILE_NOT_FOUND', 'failed to open zip file'],
    password: [
      'ERR_WRONG_PASSWORD',
      'wrong password or failed to open encrypted zip entry',
    ],
    altered: ['ERR_WRONG_PASSWORD', 'failed to read zip entry'],
    full: ['ERR_UNZIP', 'failed to write extracted file'],
  },
};

const IN_PROCESS = { useWebWorkers: false };
const bytesOf = path =>
  new Uint8ArrayReader(new Uint8Array(fs.readFileSync(path)));

/**
 * The native side of react-native-zip-archive. It reads and writes real zip files.
 * It notices all altered data, where iOS may notice only what fails to inflate.
 */
export function zipArchiveDouble(os, disk, send = emit) {
  const android = os === 'android';
  const fault = name => nativeError(...ERRORS[os][name]);
  let cancelled = false;

  async function report(progress) {
    send('zipArchiveProgressEvent', { progress, filePath: '' });
    await settle();
  }

  // A cancel is noticed only between entries: the one in hand is still written.
  async function eachUntilCancelled(items, work) {
    cancelled = false;
    for (const [index, item] of items.entries()) {
      if (cancelled) {
        throw nativeError('ERR_CANCELLED', 'Operation cancelled');
      }
      await work(item, index);
    }
    await report(1);
  }

  async function entriesOf(path) {
    if (!fs.existsSync(path)) {
      throw fault('missing');
    }
    return new ZipReader(bytesOf(path), IN_PROCESS)
      .getEntries({ filenameValidation: 'tolerant' })
      .catch(() => Promise.reject(fault('noZip')));
  }

  const native = {
    ...EMITTER,
    async cancel() {
      cancelled = true;
    },

    listContents: async path =>
      (await entriesOf(path)).map(entry => ({
        path: entry.filename,
        size: entry.uncompressedSize,
        compressedSize: entry.compressedSize,
        isDirectory: entry.directory,
        isEncrypted: entry.encrypted,
      })),

    async zipFilesWithPassword(paths, target, password, method) {
      const zip = new ZipWriter(new Uint8ArrayWriter(), {
        ...IN_PROCESS,
        password,
        zipCrypto: !method.startsWith('AES'),
        encryptionStrength: android && method !== 'AES-256' ? 1 : 3,
      });
      if (android && fs.existsSync(target)) {
        await zip.prependZip(bytesOf(target));
      }
      await report(0);
      await eachUntilCancelled(paths, async (path, index) => {
        if (!fs.existsSync(path)) {
          throw fault('noSource');
        }
        fs.writeFileSync(target, 'half a zip');
        await zip.add(basename(path), bytesOf(path));
        await report(android ? 1 : (index + 1) / paths.length);
      });
      fs.writeFileSync(target, await zip.close());
      return target;
    },

    async unzipWithPassword(path, folder, password) {
      // Where it cannot open the file, it mostly says that it has no password.
      const entries = await entriesOf(path).catch(error =>
        error.code === 'ERR_CORRUPT_ARCHIVE' ? Promise.reject(error) : [],
      );
      if (!entries.some(entry => entry.encrypted)) {
        throw nativeError('ERR_NOT_PASSWORD_PROTECTED', 'Not protected');
      }
      await eachUntilCancelled(entries, async (entry, index) => {
        await report(index / entries.length);
        const target = join(folder, entry.filename);
        if (!target.startsWith(`${folder}/`)) {
          throw nativeError('ERR_UNSAFE_PATH', 'Found Zip Path Traversal');
        }
        const content = await entry
          .getData(new Uint8ArrayWriter(), { password, checkSignature: true })
          .catch(async ({ message }) => {
            await report(0);
            throw fault(
              message === ERR_INVALID_PASSWORD ? 'password' : 'altered',
            );
          });
        if (content.length > disk.free) {
          throw fault('full');
        }
        disk.put(target, content);
      });
      return folder;
    },
  };

  return {
    modules: { RNZipArchive: native },
    entriesOf,
    /** A zip made elsewhere, from `[name, password]` pairs. */
    async foreignZip(entries) {
      const zip = new ZipWriter(new Uint8ArrayWriter(), IN_PROCESS);
      for (const [name, password] of entries) {
        await zip.add(name, new Uint8ArrayReader(new Uint8Array(9)), {
          password,
        });
      }
      return zip.close();
    },
  };
}
