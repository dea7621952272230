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

  test.each([0, 1_000_000])(
    'text of %i four-byte characters crosses whole, in pieces',
    async count => {
      const path = files.path('scratch', 'long');
      const text = '😀'.repeat(count).replace('😀', 'a');
      const read = jest.spyOn(disk.modules.ReactNativeFs, 'read');
      await files.writeText(path, text);
      expect(disk.text(path) === text).toBe(true);
      expect((await files.readText(path)) === text).toBe(true);
      expect(read).toHaveBeenCalledTimes(count && 3);
      expect(Buffer.from(text).equals(await files.readBytes(path))).toBe(true);
    },
  );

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

  test('gives SHA-256 in hex', async () => {
    expect(await files.hash(put('scratch', 'abc'))).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('free space never leaves out what iOS would purge', async () => {
    expect(await files.freeSpace()).toBe(os === 'ios' ? 64e9 : 5e9);
  });

  test('clearing takes our temporary files and the libraries’, and nothing else', async () => {
    put('photos', 'kept.jpg');
    put('setAside', 'aside.jpg');
    put('outbox', 'summary.csv');
    put('scratch', 'inner/records.json');
    for (const name of [
      'rn_image_picker_lib_temp_1.jpg',
      'PDF_1.pdf',
      'app.fernfold-Inbox/letter.pdf',
      'system.lck',
    ]) {
      disk.put(`${disk.temporary}/${name}`, '');
    }
    await files.clearTemporary();
    expect(disk.names()).toEqual(['aside.jpg', 'kept.jpg', 'system.lck']);
  });

  const own = (name, content) => disk.put(disk.dialogs.pathOf(name), content);
  function choose(contents) {
    disk.dialogs.chosen = Object.keys(contents);
    Object.entries(contents).forEach(
      ([name, text]) => text !== null && own(name, text),
    );
  }

  describe('picking', () => {
    test('can be cancelled', async () => {
      expect(await files.pick(10)).toEqual({ type: 'cancelled' });
      expect(await files.pickMany(10, 5)).toEqual([]);
    });

    test.each(['12345', ''])(
      'copies "%s" into scratch, and leaves the original',
      async text => {
        const name = 'My debts #1 100%.csv';
        choose({ [name]: text });
        const picked = await files.pick(5);
        expect(picked).toMatchObject({
          type: 'picked',
          name,
          size: text.length,
        });
        expect(picked.path).toContain(files.path('scratch'));
        expect(disk.text(picked.path)).toBe(text);
        expect(disk.text(disk.dialogs.pathOf(name))).toBe(text);
        expect(disk.names()).toHaveLength(1);
      },
    );

    test.each([true, false])(
      'refuses a larger file and keeps no copy (size told: %s)',
      async told => {
        choose({ big: '123456' });
        disk.dialogs.tellsSize = told;
        disk.free = told ? 0 : 10;
        expect(await files.pick(5)).toEqual({ type: 'tooLarge', name: 'big' });
        expect(disk.names()).toEqual([]);
      },
    );

    test('of several, each that is refused is named and the others are kept', async () => {
      choose({ a: '1', big: '123456', gone: null, b: '22', c: '3' });
      expect(await files.pickMany(5, 2)).toMatchObject([
        { type: 'picked', name: 'a', size: 1 },
        { type: 'tooLarge', name: 'big' },
        { type: 'failed', name: 'gone' },
        { type: 'picked', name: 'b', size: 2 },
        { type: 'tooMany', name: 'c' },
      ]);
      expect(disk.names()).toHaveLength(2);
    });
  });

  describe('saving', () => {
    const save = () =>
      files.save(put('outbox', 'a b.zip', 'new'), 'application/zip');

    test('writes a copy under the name of the file, over a longer one', async () => {
      const target = own('a b.zip', 'an older and longer file');
      expect(await save()).toEqual({ type: 'saved', name: 'a b.zip' });
      expect(disk.text(target)).toBe('new');
      expect(disk.names()).toEqual(['a b.zip']);
    });

    test('gives the name that the user chose', async () => {
      disk.dialogs.saveAs = () => 'mine.zip';
      expect(await save()).toEqual({ type: 'saved', name: 'mine.zip' });
    });

    test('can be cancelled', async () => {
      disk.dialogs.saveAs = null;
      expect(await save()).toEqual({ type: 'cancelled' });
    });
  });
});

test('a save that Android answers with an error is a failure', async () => {
  start('android');
  disk.dialogs.writeError = 'No output stream found for destination file';
  await expect(
    files.save(put('outbox', 'a.zip'), 'application/zip'),
  ).rejects.toThrow('No output stream');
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
