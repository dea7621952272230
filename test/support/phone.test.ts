import { insert } from '@/domain/records';
import { atEveryStep } from './faults';
import { createPhone, PHOTO } from './phone';
import { aDebt, NOW } from './records';

const notice = { id: 'n', title: 'T', body: 'B', channelName: 'C' };

describe('the test phone', () => {
  it('shows an open repository what was seeded or corrupted', async () => {
    const phone = createPhone();
    const { repository } = phone.services;
    expect(await phone.read('debts')).toEqual([]);
    expect(await phone.disk.names()).toEqual([]);
    await repository.open();

    const debts = [aDebt(), aDebt()];
    await phone.seed({ debts });
    await phone.sql("UPDATE debts SET creditor = '' WHERE id = ?", [
      debts[0].id,
    ]);

    expect(await repository.read('debts')).toEqual({
      records: [debts[1]],
      unreadable: 1,
    });
    expect(await phone.read('rules')).toHaveLength(4);
  });

  it('fails or holds only the next call', async () => {
    const phone = createPhone();
    const { keychain } = phone.services;
    phone.failNext('keychain.write');
    await expect(keychain.write('pin', '1')).rejects.toThrow('keychain.write');

    const release = phone.holdNext('keychain.write');
    keychain.write('pin', '2');
    await phone.idle();
    expect(await keychain.read('pin')).toBeNull();
    release();
    await phone.idle();
    expect(await keychain.read('pin')).toBe('2');
  });

  it('fails and stops at every step of a change', async () => {
    const outcomes = [];
    const steps = await atEveryStep(async (withFault, how) => {
      const phone = createPhone();
      const { files, repository, preferences } = phone.services;
      await repository.open();
      async function change() {
        try {
          await files.writeText(files.path('photos', 'a.jpg'), 'a');
          await repository.write([insert('debts', aDebt())]);
          preferences.set('setupDone', 'yes');
        } catch {
          await files.remove(files.path('photos'));
        }
      }
      await withFault(phone, () => {
        change();
      });
      phone.reboot();
      outcomes.push(
        [
          how,
          (await phone.fileNames()).length,
          (await phone.read('debts')).length,
          phone.services.preferences.get('setupDone') ?? 'no',
        ].join(' '),
      );
    });

    expect(steps).toEqual([
      'files.writeText',
      'repository.write',
      'preferences.set',
    ]);
    expect(outcomes).toEqual([
      ...['fail 0 0 no', 'fail 0 0 no', 'fail 0 1 no', 'fail 1 1 yes'],
      ...['stop 0 0 no', 'stop 1 0 no', 'stop 1 1 no', 'stop 1 1 yes'],
    ]);
  });

  it('keeps files, but not their old paths, when the sandbox moves', async () => {
    const phone = createPhone();
    const { files } = phone.services;
    await phone.seed({ photos: { 'a.jpg': PHOTO } });
    const oldPath = files.path('photos', 'a.jpg');
    phone.set({ sandboxPath: '/moved' });

    expect(await files.list(files.path('photos'))).toEqual([
      { name: 'a.jpg', size: PHOTO.length },
    ]);
    await expect(files.hash(oldPath)).rejects.toThrow('Outside');
  });

  it('reads a picked file with its BOM and marks bytes that are not UTF-8', async () => {
    const phone = createPhone();
    const { files } = phone.services;
    const bytes = Uint8Array.of(0xef, 0xbb, 0xbf, 0x61, 0xe9);
    phone.nextPick(bytes);
    phone.nextPick(bytes);

    expect(await files.pick(4)).toEqual({ type: 'tooLarge', name: 'chosen' });
    expect(await files.readText((await files.pick(5)).path)).toBe(
      '\ufeffa\ufffd',
    );
    expect(await files.pick(5)).toEqual({ type: 'cancelled' });
  });

  it('replaces a notification by its id and refuses a past time', async () => {
    const { scheduler } = createPhone().services;
    await scheduler.schedule('d', NOW + 1, notice);
    await scheduler.schedule('d', NOW + 2, notice);
    await expect(scheduler.schedule('d', NOW, notice)).rejects.toThrow(
      'future',
    );

    expect(await scheduler.pending()).toEqual([
      { id: 'n', debtId: 'd', fireAt: NOW + 2, body: 'B' },
    ]);
  });
});
