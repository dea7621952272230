import { fileURLToPath } from 'node:url';
import { nativeError } from './platform';

/** The native sides of React Native's `Share` and of react-native-share, as patched. */
export function shareSheetDouble(os, disk) {
  const RNShare = {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),
    async open({ url, urls = [url], type, title }) {
      const paths = urls.map(one => fileURLToPath(one));
      if (sheet.fails || !paths.every(path => path.startsWith(disk.cache))) {
        throw nativeError('EUNSPECIFIED', 'not_available');
      }
      const content = paths.map(path => disk.text(path)).join(' and ');
      sheet.shown = { content, type, title };
      return { success: !sheet.cancels };
    },
  };

  const android = {
    // It drops the file and reports success.
    ShareModule: { share: async () => ({ action: 'sharedAction' }) },
    RNShare,
  };

  const ios = {
    RNShare,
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
        // React Native passes on no cancel that comes from inside Mail or Print.
        if (!sheet.cancelsInside) {
          closed(!sheet.cancels, sheet.cancels ? null : 'com.example.mail');
        }
      },
    },
  };

  const sheet = {
    modules: os === 'android' ? android : ios,
    cancels: false,
    cancelsInside: false,
    fails: false,
    shown: null,
  };
  return sheet;
}
