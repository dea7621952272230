import { createArchive } from './archive';
import { createMemoryDisk } from './disk';
import { createSandbox } from './sandbox';

const ZIP = '/sandbox/outbox/a.zip';
const OUT = '/sandbox/scratch/out';
const PATHS = ['/sandbox/scratch/one.json', '/sandbox/photos/two.jpg'];
const password = 'right';

async function packed(job = {}) {
  const sandbox = createSandbox(createMemoryDisk());
  const archive = createArchive(sandbox);
  await sandbox.write(PATHS[0], 'Žółć');
  await sandbox.write(PATHS[1], crypto.getRandomValues(new Uint8Array(5000)));
  await archive.pack(PATHS, ZIP, { password, ...job });
  return { sandbox, archive };
}

it('packs, lists and unpacks, reporting progress', async () => {
  const onProgress = jest.fn();
  const { sandbox, archive } = await packed({ onProgress });
  await archive.unpack(ZIP, OUT, { password, onProgress });

  expect(await archive.list(ZIP)).toEqual([
    { name: 'one.json', size: 8, encrypted: true },
    { name: 'two.jpg', size: 5000, encrypted: true },
  ]);
  expect(await sandbox.read(`${OUT}/two.jpg`)).toEqual(
    await sandbox.read(PATHS[1]),
  );
  expect(onProgress.mock.calls.flat()).toEqual([0.5, 1, 0.5, 1]);
});

it('tells a wrong password from an altered or cut-off file', async () => {
  const { sandbox, archive } = await packed();
  const failure = job =>
    archive.unpack(ZIP, OUT, job).catch(error => error.failure);
  expect(await failure({ password: 'wrong' })).toBe('wrongPassword');

  const bytes = await sandbox.read(ZIP);
  bytes[2500] += 1;
  await sandbox.write(ZIP, bytes);
  expect(await failure({ password })).toBe('damaged');

  await sandbox.write(ZIP, bytes.slice(0, 3000));
  expect(await failure({ password })).toBe('damaged');
});

it('can be cancelled half way', async () => {
  const controller = new AbortController();
  await expect(
    packed({ signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toMatchObject({ failure: 'cancelled' });
});
