import { fileSystemDouble } from '../../../test/doubles/fileSystem';
import { PLATFORMS, startRuntime } from '../../../test/doubles/platform';

let disk, files;

function start(os) {
  disk = fileSystemDouble(os);
  startRuntime(os, disk.modules);
  ({ files } = require('./files'));
}

const put = (folder, name, content = name) =>
  disk.put(files.path(folder, name), content);

describe.each(PLATFORMS)('files on %s', os => {
  beforeEach(() => start(os));

  test('text is written into a new folder, replaces the old, and keeps its BOM', async () => {
    const path = files.path('outbox', 'summary.csv');
    await files.writeText(path, 'a much longer text that was there before');
    await files.writeText(path, '\ufeffŽółć Кредит 信用 😀');
    expect(await files.readText(path)).toBe('\ufeffŽółć Кредит 信用 😀');
  });

  test('bytes that are not UTF-8 read as U+FFFD', async () => {
    const path = put('scratch', 'a', Uint8Array.of(0x43, 0xe9, 0x21));
    expect(await files.readText(path)).toBe('C\ufffd!');
  });

  test.each([
    [[0xff, 0xd8, 0x00, 0x89], 3, [0xff, 0xd8, 0x00]],
    [[0xff], 8, [0xff]],
    [[], 8, []],
    [[1, 2], 0, []],
  ])('the start of %j, up to %i bytes', async (bytes, count, expected) => {
    const path = put('scratch', 'a', Uint8Array.from(bytes));
    expect([...(await files.readStart(path, count))]).toEqual(expected);
  });

  describe.each(['copy', 'move'])('%s', carry => {
    test('replaces what is there', async () => {
      const to = put('photos', 'old');
      await files[carry](put('scratch', 'new'), to);
      expect(disk.text(to)).toBe('new');
      expect(disk.names()).toEqual(carry === 'copy' ? ['new', 'old'] : ['old']);
    });

    test('keeps the destination when the source is missing, or is the same file', async () => {
      const to = put('photos', 'old');
      await expect(
        files[carry](files.path('scratch', 'no'), to),
      ).rejects.toThrow();
      await files[carry](to, to);
      expect(disk.text(to)).toBe('old');
    });
  });

  test('a folder moves over another', async () => {
    put('photos', 'old.jpg');
    put('scratch', 'restored/new.jpg', 'new');
    await files.move(files.path('scratch', 'restored'), files.path('photos'));
    expect(await files.list(files.path('photos'))).toEqual([
      { name: 'new.jpg', size: 3 },
    ]);
  });

  test('a full disk leaves no half-written file', async () => {
    const from = put('scratch', 'source');
    disk.free = 2;
    await expect(files.copy(from, files.path('photos', 'a'))).rejects.toThrow(
      'ENOSPC',
    );
    await expect(
      files.writeText(files.path('outbox', 'b'), 'text'),
    ).rejects.toThrow('ENOSPC');
    expect(disk.names()).toEqual(['source']);
  });

  test('removing ignores a missing file, but not a failure', async () => {
    await files.remove(files.path('photos', 'missing'));
    disk.modules.ReactNativeFs.unlink = () => Promise.reject(new Error('busy'));
    await expect(files.remove(put('photos', 'a'))).rejects.toThrow('busy');
  });

  test('a missing folder lists as empty, and subfolders are left out', async () => {
    expect(await files.list(files.path('setAside'))).toEqual([]);
    put('setAside', 'inner/a');
    expect(await files.list(files.path('setAside'))).toEqual([]);
  });

  test('an image address is encoded, and null when the file is missing', async () => {
    expect(await files.imageUri(put('photos', 'a #1.jpg'))).toMatch(
      /^file:\/\/\/[^ #]+\/photos\/a%20%231\.jpg$/,
    );
    expect(await files.imageUri(files.path('photos', 'gone.jpg'))).toBeNull();
  });

  test('a name cannot leave its folder', () => {
    expect(() => files.path('photos', 'a/../../b')).toThrow('cannot leave');
  });

  test('gives SHA-256 in hex, and free space in bytes', async () => {
    expect(await files.hash(put('scratch', 'abc'))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
    expect(await files.freeSpace()).toBe(5e9);
  });

  test('clearing takes our temporary files and the libraries’, and nothing else', async () => {
    put('photos', 'kept.jpg');
    put('setAside', 'aside.jpg');
    put('outbox', 'summary.csv');
    put('scratch', 'inner/records.json');
    for (const name of [
      'rn_image_picker_lib_temp_1.jpg',
      'PDF_1.pdf',
      'system.lck',
    ]) {
      disk.put(`${disk.temporary}/${name}`, '');
    }
    await files.clearTemporary();
    expect(disk.names()).toEqual(['aside.jpg', 'kept.jpg', 'system.lck']);
  });

  describe('picking', () => {
    test('can be cancelled', async () => {
      expect(await files.pick(10)).toEqual({ type: 'cancelled' });
    });

    test.each([5, Infinity])(
      'copies a file within %d bytes into scratch',
      async limit => {
        disk.choose('12345');
        const picked = await files.pick(limit);
        expect(picked).toMatchObject({ type: 'picked', size: 5 });
        expect(picked.path).toContain(files.path('scratch'));
        expect(disk.text(picked.path)).toBe('12345');
      },
    );

    test('refuses a larger file without copying it', async () => {
      disk.choose('123456');
      disk.free = 0;
      expect(await files.pick(5)).toEqual({ type: 'tooLarge' });
    });

    test('refuses a larger file that can only be streamed, and keeps no copy', async () => {
      disk.choose('123456');
      disk.canSeek = false;
      expect(await files.pick(5)).toEqual({ type: 'tooLarge' });
      expect(disk.names()).toEqual([]);
    });
  });
});

test.each(['photos', 'setAside', 'outbox', 'scratch'])(
  '%s stays out of iCloud',
  async folder => {
    start('ios');
    await files.writeText(files.path(folder, 'a'), 'a');
    expect(disk.goesToICloud(files.path(folder, 'a'))).toBe(false);
  },
);

test('a restored photo folder stays out of iCloud', async () => {
  start('ios');
  put('scratch', 'restored/a.jpg');
  await files.move(files.path('scratch', 'restored'), files.path('photos'));
  expect(disk.goesToICloud(files.path('photos', 'a.jpg'))).toBe(false);
});
