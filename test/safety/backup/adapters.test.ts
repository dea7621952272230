// Restore's checks on the phone's own adapters, over doubles of their native halves.
import { CODE, OTHER_CODE } from '../../../dev/sample/secrets';
import { fileSystemDouble } from '../../doubles/fileSystem';
import { PLATFORMS, startRuntime } from '../../doubles/platform';
import { zipArchiveDouble } from '../../doubles/zipArchive';
import { aRecord, backupOf } from './support';

const whole = bytes => bytes;

describe.each(PLATFORMS)('on %s', os => {
  test.each([
    ['sound', CODE, whole],
    ['wrongCode', OTHER_CODE, whole],
    ['cutOff', CODE, bytes => bytes.slice(0, 900)],
    ['altered', CODE, bytes => bytes.fill(0, 200, 210)],
    ['notABackup', CODE, () => 'Creditor,Balance'],
  ])('a file is found %s', async (verdict, code, change) => {
    const disk = fileSystemDouble(os);
    const zips = zipArchiveDouble(os, disk);
    startRuntime(os, { ...disk.modules, ...zips.modules });
    const { files } = require('@/services/device/files');
    const { archive } = require('@/services/device/archive');
    const { unpackAndVerify } = require('@/store/safety/backup/unpack');

    const bytes = change(await backupOf(aRecord('Alder Energy')));
    const zipPath = disk.put(files.path('scratch', 'picked'), bytes);
    const source = { zipPath, code, folder: files.path('scratch', 'out') };
    const found = await unpackAndVerify({ files, archive }, source, {}).then(
      () => 'sound',
      error => error.kind,
    );
    expect(found).toBe(verdict);
  });
});
