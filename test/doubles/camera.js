import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** The native sides of react-native-permissions and react-native-image-picker. */
export function cameraDouble(os, disk) {
  let refusals = 0;
  let granted = false;

  const newFile = prefix =>
    join(disk.temporary, `${prefix}${randomUUID()}.jpg`);
  const asset = path => ({
    uri: pathToFileURL(path).href,
    fileSize: fs.statSync(path, { throwIfNoEntry: false })?.size,
  });
  const reencoded = ({ maxWidth }) =>
    JSON.stringify({ width: Math.min(phone.width, maxWidth || Infinity) });

  // The picker makes an empty file, and the camera app fills it.
  const capture = () =>
    disk.put(
      newFile('rn_image_picker_lib_temp_'),
      phone.cancels
        ? ''
        : JSON.stringify({ width: phone.width, location: '51.5,-0.1' }),
    );

  function shootOnAndroid(options) {
    const original = capture();
    const tooWide = options.maxWidth > 0 && options.maxWidth < phone.width;
    let path = original;
    if ((tooWide || options.quality < 1) && disk.free > 0) {
      path = disk.put(newFile('rn_image_picker_lib_temp_'), reencoded(options));
      fs.rmSync(original);
    }
    return { ...asset(path), originalPath: pathToFileURL(original).href };
  }

  function shootOnIos(options) {
    const path = newFile('');
    if (disk.free > 0) {
      disk.put(path, reencoded(options));
    }
    return asset(path);
  }

  function answer(options) {
    if (phone.error) {
      return phone.error;
    }
    if (os === 'android' && !granted) {
      return { errorCode: 'others', errorMessage: 'This library does not…' };
    }
    if (phone.cancels) {
      return { didCancel: true };
    }
    const shoot = os === 'android' ? shootOnAndroid : shootOnIos;
    return { assets: [shoot(options)] };
  }

  async function request(permission) {
    if (phone.restricted || permission !== `${os}.permission.CAMERA`) {
      return 'unavailable';
    }
    granted = phone.allows;
    if (granted) {
      return 'granted';
    }
    refusals += 1;
    return os === 'android' && refusals === 1 ? 'denied' : 'blocked';
  }

  const phone = {
    modules: {
      RNPermissions: { request },
      ImagePicker: { launchCamera: (options, done) => done(answer(options)) },
    },
    /** On iOS the camera is part of the app, and dies with it. */
    shootAfterKill: () => os === 'android' && capture(),
    width: 4000,
    allows: true,
    restricted: false,
    cancels: false,
    error: null,
  };
  return phone;
}
