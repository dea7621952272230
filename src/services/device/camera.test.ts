import { cameraDouble } from '../../../test/doubles/camera';
import { fileSystemDouble } from '../../../test/doubles/fileSystem';
import { PLATFORMS, startRuntime } from '../../../test/doubles/platform';

describe.each(PLATFORMS)('the camera on %s', os => {
  let disk, phone, camera;

  beforeEach(() => {
    disk = fileSystemDouble(os);
    phone = cameraDouble(os, disk);
    startRuntime(os, { ...disk.modules, ...phone.modules });
    ({ camera } = require('./camera'));
  });

  test.each([
    [4000, 2560],
    [800, 800],
  ])(
    'a photo %i wide comes back %i wide, with no location',
    async (taken, width) => {
      phone.width = taken;
      const { path } = await camera.takePhoto();
      expect(JSON.parse(disk.text(path))).toEqual({ width });
      expect(disk.names()).toHaveLength(1);
    },
  );

  test('a photo that could not be re-encoded is an error, and is not kept', async () => {
    disk.free = 0;
    await expect(camera.takePhoto()).rejects.toThrow('could not be saved');
    expect(disk.names()).toEqual([]);
  });

  test('a photo taken after the app was killed is found, and a cancelled one is not', async () => {
    phone.cancels = true;
    phone.shootAfterKill();
    expect(await camera.lostPhoto()).toBeNull();
    phone.cancels = false;
    const path = phone.shootAfterKill();
    expect(await camera.lostPhoto()).toBe(os === 'android' ? path : null);
  });

  test('a photo that nobody collected is cleared with the temporary files', async () => {
    await camera.takePhoto();
    await require('./files').files.clearTemporary();
    expect(disk.names()).toEqual([]);
  });

  test('a refusal is permanent once the system stops asking', async () => {
    phone.allows = false;
    expect(await camera.takePhoto()).toEqual({
      type: 'refused',
      permanent: os === 'ios',
    });
    expect(await camera.takePhoto()).toEqual({
      type: 'refused',
      permanent: true,
    });
  });

  test('cancelling is not a refusal', async () => {
    phone.cancels = true;
    expect(await camera.takePhoto()).toEqual({ type: 'cancelled' });
  });

  test.each([
    ['no camera', { error: { errorCode: 'camera_unavailable' } }],
    [
      'no camera app',
      {
        error: {
          errorCode: 'others',
          errorMessage: 'No Activity found to handle Intent',
        },
      },
    ],
    ['a restricted camera', { restricted: true }],
  ])('%s is not a refusal', async (_, state) => {
    Object.assign(phone, state);
    expect(await camera.takePhoto()).toEqual({ type: 'unavailable' });
  });

  test('any other failure is an error', async () => {
    phone.error = { errorCode: 'others', errorMessage: 'Activity error' };
    await expect(camera.takePhoto()).rejects.toThrow('Activity error');
  });
});
