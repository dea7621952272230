import { mergeDebt } from '@/store/moves';
import { listSetAside } from '@/store/safety/setAside';
import { DATABASE_FILE } from '../../dev/standIns/sqlJsDriver';
import {
  aRecord,
  bytesOf,
  filesIn,
  startStore,
} from '../safety/backup/support';
import { createPhone } from '../support/phone';
import { aDebt } from '../support/records';
import { version1File, withRootSpoiled } from '../upgrade/support';

const draft = { id: 'debt::', debtId: null, fields: { files: ['letter.jpg'] } };

describe('a file that no readable row names', () => {
  async function startWith(prepare) {
    const phone = createPhone();
    await prepare(phone);
    await phone.disk.set('files/photos/letter.jpg', bytesOf('a letter'));
    return { phone, store: await startStore(phone) };
  }

  test.each([
    [
      'its version 1 row lay on a damaged page',
      async ({ disk }) =>
        disk.set(
          DATABASE_FILE,
          await withRootSpoiled(await version1File(), 'evidence'),
        ),
    ],
    [
      'its attachment has lost the name',
      async ({ seed, sql }) => {
        await seed(aRecord('Alder Energy', ['letter.jpg']));
        await sql("UPDATE attachments SET name = '?'");
      },
    ],
    [
      'its draft is unreadable',
      async ({ seed, sql }) => {
        await seed({ drafts: [draft] });
        await sql("UPDATE drafts SET fields = '{'");
      },
    ],
  ])('is set aside when %s', async (_, prepare) => {
    const { phone, store } = await startWith(prepare);
    expect(await filesIn(phone, /^setAside.*letter\.jpg$/)).toHaveLength(1);
    expect(await store.run(listSetAside())).toMatchObject([{ files: 1 }]);
  });

  test('is deleted when every row can be read', async () => {
    const { phone } = await startWith(({ seed }) => seed({}));
    expect(await phone.fileNames()).toEqual([]);
  });
});

describe('merging a debt that has unfinished entries', () => {
  const noFigures = {
    confirmedBalance: null,
    originalAmount: null,
    desiredMinPayment: null,
  };
  const debts = [aDebt({ id: 'mistake', ...noFigures }), aDebt({ id: 'real' })];

  async function mergeWith(...ids) {
    const phone = createPhone();
    await phone.seed({
      debts,
      drafts: ids.map(id => ({
        id,
        debtId: id.split(':')[1],
        fields: id === 'evidence:mistake:' ? draft.fields : { title: 'Typed' },
      })),
      photos: { 'letter.jpg': bytesOf('a letter') },
    });
    const { run, refusalOf } = await startStore(phone);
    const refusal = await refusalOf(run(mergeDebt('mistake', 'real', false)));
    expect(await phone.fileNames()).toEqual(['photos/letter.jpg']);
    return { refusal, ids: (await phone.read('drafts')).map(({ id }) => id) };
  }

  test('takes along a photo and the notes of a call', async () => {
    const { ids } = await mergeWith('evidence:mistake:', 'call:mistake:');
    expect(ids).toEqual(['evidence:real:', 'call:real:']);
  });

  test('is refused if one would have to make way for the other debt’s', async () => {
    const ids = ['evidence:mistake:', 'evidence:real:'];
    expect(await mergeWith(...ids)).toEqual({
      ids,
      refusal: expect.stringContaining('Save or discard one'),
    });
  });
});
