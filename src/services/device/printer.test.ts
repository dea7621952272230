import { fileSystemDouble } from '../../../test/doubles/fileSystem';
import { htmlToPdfDouble } from '../../../test/doubles/htmlToPdf';
import { PLATFORMS, startRuntime } from '../../../test/doubles/platform';

afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('the printer on %s', os => {
  let disk, webView, files, path;

  beforeEach(() => {
    disk = fileSystemDouble(os);
    webView = htmlToPdfDouble(os, disk);
    startRuntime(os, { ...disk.modules, ...webView.modules });
    ({ files } = require('./files'));
    path = files.path('outbox', 'report.pdf');
  });

  const print = paper =>
    require('./printer').printer.toPdf('<!doctype html><p>信用', path, paper);

  test.each([
    ['a4', 595, 842],
    ['letter', 612, 792],
  ])(
    'draws on white %s with margins, and leaves no other copy',
    async (paper, width, height) => {
      disk.put(path, 'an earlier report');
      await print(paper);
      expect(JSON.parse(disk.text(path))).toEqual({
        html: expect.stringMatching(/^<!doctype html><p>信用/),
        width,
        height,
        margin: 42,
        color: '#FFFFFF',
      });
      expect(disk.names()).toEqual(['report.pdf']);
    },
  );

  test('a full disk is an error, and what it leaves is cleared', async () => {
    disk.free = 0;
    await expect(print('a4')).rejects.toThrow();
    await files.clearTemporary();
    expect(disk.names()).toEqual([]);
  });

  test('a web view that fails is an error, not a hang', async () => {
    jest.useFakeTimers();
    webView.fails = true;
    const outcome = print('a4').catch(error => error);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await outcome).toBeInstanceOf(Error);
  });
});
