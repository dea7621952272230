import { fileURLToPath } from 'node:url';
import { nativeError } from './platform';

/** The native sides of React Native's `Share` and of react-native-share, as patched. */
export function shareSheetDouble(os, disk) {
  const android = {
    // It drops the file and reports success.
    ShareModule: { share: async () => ({ action: 'sharedAction' }) },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: async url => url.startsWith('data:'),
      async open({ url, type, title }) {
        const path = fileURLToPath(url);
        if (sheet.fails || !path.startsWith(disk.cache)) {
          throw nativeError('EUNSPECIFIED', 'not_available');
        }
        sheet.shown = { content: disk.text(path), type, title };
        return { success: !sheet.cancels };
      },
    },
  };

  const ios = {
    RNShare: { getConstants: () => ({}) },
    ActionSheetManager: {
      showShareActionSheetWithOptions({ url, subject }, failed, closed) {
        if (sheet.fails) {
          return failed(
            nativeError('ENSCOCOAERRORDOMAIN4097', 'not_available'),
          );
        }
        sheet.shown = {
          content: disk.text(fileURLToPath(url)),
          title: subject,
        };
        closed(!sheet.cancels, sheet.cancels ? null : 'com.example.mail');
      },
    },
  };

  const sheet = {
    modules: os === 'android' ? android : ios,
    cancels: false,
    fails: false,
    shown: null,
  };
  return sheet;
}
