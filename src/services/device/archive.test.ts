import { readFileSync } from 'node:fs';
import { fileSystemDouble } from '../../../test/doubles/fileSystem';
import { PLATFORMS, startRuntime } from '../../../test/doubles/platform';
import { zipArchiveDouble } from '../../../test/doubles/zipArchive';

const password = 'the right one';
const NAMES = ['a.json', 'b.jpg', 'c.jpg', 'd.jpg'];
const failureOf = job =>
  job.then(
    () => 'none',
    error => error.failure,
  );

describe.each(PLATFORMS)('archives on %s', os => {
  let disk, zips, files, archive, sources, zipPath, folder;

  beforeEach(() => {
    disk = fileSystemDouble(os);
    zips = zipArchiveDouble(os, disk);
    startRuntime(os, { ...disk.modules, ...zips.modules });
    ({ files } = require('./files'));
    ({ archive } = require('./archive'));
    sources = NAMES.map(name =>
      disk.put(files.path('photos', name), name.repeat(50)),
    );
    zipPath = files.path('outbox', 'backup.zip');
    folder = files.path('scratch', 'unpacked');
  });

  const pack = job => archive.pack(sources, zipPath, { password, ...job });
  const unpack = job => archive.unpack(zipPath, folder, { password, ...job });

  test('packs with AES-256, lists without a password and unpacks', async () => {
    await pack();
    const entries = await zips.entriesOf(zipPath);
    expect(entries.map(entry => entry.extraFieldAES.strength)).toEqual([
      3, 3, 3, 3,
    ]);
    expect(await archive.list(zipPath)).toEqual(
      NAMES.map(name => ({ name, size: name.length * 50, encrypted: true })),
    );
    await unpack();
    expect(NAMES.map(name => disk.text(`${folder}/${name}`))).toEqual(
      sources.map(disk.text),
    );
  });

  test('an earlier zip is replaced, not added to', async () => {
    disk.put(zipPath, await zips.foreignZip([['old.txt']]));
    await pack();
    expect((await archive.list(zipPath)).map(entry => entry.name)).toEqual(
      NAMES,
    );
  });

  test('progress rises evenly to 1, and stops with its job', async () => {
    const [packing, unpacking] = [[], []];
    await pack({ onProgress: done => packing.push(done) });
    await unpack({ onProgress: done => unpacking.push(done) });
    expect(packing).toEqual([0.25, 0.5, 0.75, 1]);
    expect(unpacking).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('a wrong password is named', async () => {
    await pack();
    expect(await failureOf(unpack({ password: 'wrong' }))).toBe(
      'wrongPassword',
    );
  });

  test('altered data is damage, not a wrong password', async () => {
    await pack();
    const bytes = readFileSync(zipPath);
    const [header, saltAndCheck] = [30, 18];
    const data = header + bytes.readUInt16LE(26) + bytes.readUInt16LE(28);
    bytes[data + saltAndCheck] += 1;
    disk.put(zipPath, bytes);
    expect(await failureOf(unpack())).toBe('damaged');
  });

  test.each([
    ['a cut-off file', bytes => bytes.subarray(0, bytes.length / 2)],
    ['a file that is no zip', () => 'Creditor,Balance\n'.repeat(9)],
    ['an empty file', () => ''],
  ])('%s is damaged', async (_, change) => {
    await pack();
    disk.put(zipPath, change(readFileSync(zipPath)));
    expect(await failureOf(archive.list(zipPath))).toBe('damaged');
    expect(await failureOf(unpack())).toBe('damaged');
  });

  test.each([
    ['no encryption', [['other']]],
    [
      'a second password',
      [
        ['first', password],
        ['other', 'another'],
      ],
    ],
    ['a name that leaves the folder', [['../other', password]]],
  ])('a zip with %s is refused', async (_, entries) => {
    disk.put(zipPath, await zips.foreignZip(entries));
    expect(await archive.list(zipPath)).toHaveLength(entries.length);
    expect(await failureOf(unpack())).toBe('damaged');
    expect(disk.names()).not.toContain('other');
  });

  test('a missing file or a full disk is not damage', async () => {
    expect(await failureOf(archive.list(zipPath))).toBe('failed');
    expect(await failureOf(unpack())).toBe('failed');
    await pack();
    disk.free = 0;
    expect(await failureOf(unpack())).toBe('failed');
  });

  test('packing that fails leaves no zip', async () => {
    await files.remove(sources[2]);
    expect(await failureOf(pack())).toBe('failed');
    expect(disk.names()).not.toContain('backup.zip');
  });

  test('packing that is cancelled, midway or beforehand, leaves no zip', async () => {
    const stop = new AbortController();
    const job = {
      signal: stop.signal,
      onProgress: jest.fn(() => stop.abort()),
    };
    expect(await failureOf(pack(job))).toBe('cancelled');
    expect(await failureOf(pack(job))).toBe('cancelled');
    expect(job.onProgress).toHaveBeenCalledTimes(1);
    expect(disk.names()).toEqual(NAMES);
  });

  test('cancelled unpacking rejects only after its last file is written', async () => {
    await pack();
    const stop = new AbortController();
    const job = { signal: stop.signal, onProgress: () => stop.abort() };
    expect(await failureOf(unpack(job))).toBe('cancelled');
    expect(await files.list(folder)).toHaveLength(2);
  });
});
