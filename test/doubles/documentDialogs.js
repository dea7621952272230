import fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { nativeError } from './platform';

const PROVIDER = 'content://documents/document/';

const WRITER = join(
  'node_modules/@react-native-documents/picker/android/src/main/java',
  'com/reactnativedocumentpicker/FileOperations.kt',
);

/** Android keeps what lies past the new bytes unless the library, as installed, asks for "wt". */
const truncates = () =>
  fs.readFileSync(WRITER, 'utf8').includes('(targetUri, "wt")');

/** The native side of @react-native-documents/picker. `outside` holds the user's own files. */
export function documentDialogsDouble(os, { outside, temporary }) {
  const android = os === 'android';
  const inbox = join(temporary, 'app.fernfold-Inbox');
  const tokenOf = name => PROVIDER + encodeURIComponent(name);
  const cancelled = () => nativeError('OPERATION_CANCELED', 'user canceled');
  let exported;
  fs.mkdirSync(outside);

  function handOver(name) {
    const path = join(outside, name);
    const size = fs.existsSync(path) ? fs.statSync(path).size : null;
    if (android) {
      const told = dialogs.tellsSize ? size : null;
      return { uri: tokenOf(name), name, size: told, type: 'text/plain' };
    }
    fs.mkdirSync(inbox, { recursive: true });
    if (size !== null) {
      fs.copyFileSync(path, join(inbox, name));
    }
    return { uri: pathToFileURL(join(inbox, name)).href, name, size };
  }

  async function writeOnAndroid({ uri }) {
    const target = dialogs.open(uri);
    if (!dialogs.writeError) {
      const flag = truncates() || !fs.existsSync(target) ? 'w' : 'r+';
      fs.writeFileSync(target, fs.readFileSync(exported), { flag });
    }
    return [{ uri, name: basename(target), error: dialogs.writeError }];
  }

  async function writeOnIos({ sourceUris, copy }) {
    if (!dialogs.saveAs) {
      throw cancelled();
    }
    const source = fileURLToPath(sourceUris[0]);
    const name = dialogs.saveAs(basename(source));
    (copy ? fs.copyFileSync : fs.renameSync)(source, join(outside, name));
    return [
      { uri: pathToFileURL(join(outside, name)).href, name, error: null },
    ];
  }

  const dialogs = {
    /** The names that the user picks. With none, they cancel. */
    chosen: [],
    /** False for an Android provider that streams its files. */
    tellsSize: true,
    /** From the offered name to the one that the user saves under. With null, they cancel. */
    saveAs: name => name,
    /** Android answers some failed writes with this field, not with a rejection. */
    writeError: null,
    pathOf: name => join(outside, name),
    open: address =>
      address.startsWith(PROVIDER)
        ? join(outside, decodeURIComponent(address.slice(PROVIDER.length)))
        : address,

    native: {
      async pick({ allowMultiSelection }) {
        if (dialogs.chosen.length === 0) {
          throw cancelled();
        }
        return dialogs.chosen
          .slice(0, allowMultiSelection ? undefined : 1)
          .map(handOver);
      },
      async saveDocument({ sourceUris, mimeType, fileName }) {
        if (!mimeType) {
          throw nativeError('OTHER_PRESENTING_ERROR', 'No MIME type');
        }
        if (!dialogs.saveAs) {
          throw cancelled();
        }
        exported = fileURLToPath(sourceUris[0]);
        return { uri: tokenOf(dialogs.saveAs(fileName ?? 'untitled')) };
      },
      writeDocuments: android ? writeOnAndroid : writeOnIos,
    },
  };
  return dialogs;
}
