import { shareFile } from '@/store/share';
import { fileSystemDouble } from '../../../test/doubles/fileSystem';
import { PLATFORMS, startRuntime } from '../../../test/doubles/platform';
import { shareSheetDouble } from '../../../test/doubles/shareSheet';

describe.each(PLATFORMS)('sharing on %s', os => {
  let disk, sheet;

  beforeEach(() => {
    disk = fileSystemDouble(os);
    sheet = shareSheetDouble(os, disk);
    startRuntime(os, { ...disk.modules, ...sheet.modules });
  });

  function share() {
    const path = require('./files').files.path('outbox', 'Žółć 100% #1?.csv');
    disk.put(path, 'a,b');
    const file = { path, mimeType: 'text/csv', title: 'Summary' };
    return require('./sharing').sharing.share(file);
  }

  test('the file itself reaches the sheet, and stays for the other app', async () => {
    expect(await share()).toBe('handedOver');
    expect(sheet.shown).toEqual({
      content: 'a,b',
      title: 'Summary',
      type: os === 'android' ? 'text/csv' : undefined,
    });
    expect(disk.names()).toHaveLength(1);
  });

  test('several files reach one sheet, which can be closed too', async () => {
    const paths = ['é 1.jpg', '#2.pdf'].map(name =>
      disk.put(require('./files').files.path('outbox', `all/${name}`), name),
    );
    const { shareAll } = require('./sharing').sharing;
    expect(await shareAll(paths, 'Evidence')).toBe('handedOver');
    expect(sheet.shown.content).toBe('é 1.jpg and #2.pdf');
    sheet.cancels = true;
    expect(await shareAll(paths, 'Evidence')).toBe('cancelled');
  });

  test('closing the sheet is a cancel, not an error', async () => {
    sheet.cancels = true;
    expect(await share()).toBe('cancelled');
  });

  test('cancelling inside the chosen app keeps no caller waiting', async () => {
    jest.useFakeTimers();
    sheet.cancelsInside = true;
    const ended = jest.fn();
    shareFile({ sharing: { share } }, {}).then(ended);
    await jest.advanceTimersByTimeAsync(1000);
    jest.useRealTimers();
    expect(ended).toHaveBeenCalled();
  });

  test('a failure is an error', async () => {
    sheet.fails = true;
    await expect(share()).rejects.toThrow('not_available');
  });
});
