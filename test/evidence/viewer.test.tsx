import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { launchWith, press, restart, settle, type } from '../support/app';
import { aDocument, aPng, PDF_PASSWORD } from '../support/documents';
import { button, open, openStored, recordWith } from './support';

const PAGE = aPng(300, 400);
const sees = text => expect(screen.getByText(text)).toBeVisible();
const drawn = () =>
  screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);

test('a list draws only thumbnails, which are made once, and none of an image past the limit', async () => {
  const phone = await launchWith(
    recordWith({ 'a.png': PAGE, 'huge.png': aPng(9000, 9000) }),
  );
  await open(/January statement/);
  phone.set({ sandboxPath: '/moved' });
  // Jest's phone has 200% text, at which rows have no pictures.
  await restart(phone, { textScale: 0.5 });
  await open();
  expect(drawn()).toEqual(['file:///moved/photos/thumbnails/a.png.jpg']);
  expect(phone.callsTo('images.redraw')).toHaveLength(1);
  expect(phone.callsTo('pdf.loadView')).toEqual([]);
});

test('paging goes through a PDF’s pages, and on to the next file', async () => {
  await openStored({ 'a.pdf': aDocument('statement.pdf'), 'b.png': PAGE });
  await press('View page 1');
  sees('Page 1 of 2');
  expect(button('Previous page')).toBeDisabled();
  await press('Next page');
  sees('File 1 of 2');
  sees('Page 2 of 2');
  await press('Next page');
  sees('File 2 of 2');
  expect(drawn()).toContain('file:///sandbox/photos/b.png');
  expect(button('Next page')).toBeDisabled();
});

test('a PDF asks for its password each time, and nothing is told it', async () => {
  const phone = await openStored({ 'a.pdf': aDocument('locked.pdf') });
  await press('View page 1');
  for (const [password, result] of [
    ['guess', /did not open it/],
    [PDF_PASSWORD, 'Page 1 of 2'],
  ]) {
    await type('Password', password);
    await press('Open PDF');
    sees(result);
  }
  await press('Close');
  await press('View page 1');
  sees(/needs its password/);
  const stored = ['repository.write', 'preferences.set', 'keychain.write'].map(
    phone.callsTo,
  );
  expect(JSON.stringify(stored)).not.toContain(PDF_PASSWORD);
});

test('a pinch zooms without drawing the image again, and a swipe turns an unzoomed page', async () => {
  await openStored({ 'a.png': PAGE, 'b.png': PAGE });
  await press('View page 1');
  const stage = screen.getByRole('img', { name: 'Page 1 of 2' });
  async function touch(from, to) {
    for (const [event, xs] of [
      ['Grant', from],
      ['Start', from],
      ['Move', to],
      ['Release', to],
    ]) {
      const touches = xs.map(pageX => ({ pageX, pageY: 0 }));
      await settle(() =>
        stage.props[`onResponder${event}`]({
          nativeEvent: { ...touches[0], touches },
        }),
      );
    }
  }
  await settle(() =>
    fireEvent(stage, 'layout', {
      nativeEvent: { layout: { width: 300, height: 600 } },
    }),
  );

  const before = stage.findByType(Image).props;
  await touch([100, 200], [50, 250]);
  await touch([250], [50]);
  sees('Page 1 of 2');
  expect(stage.findByType(Image).props).toBe(before);
  await touch([50, 250], [100, 200]);
  await touch([250], [50]);
  sees('Page 2 of 2');
});

test.each(['a.png', 'a.pdf'])(
  'a missing %s is a placeholder, and the text can still be edited',
  async name => {
    const phone = await openStored({ [name]: null });
    await press('View page 1');
    sees(/file is missing/);
    await press('Close');
    await type('Title', 'Bill');
    await press('Save evidence');
    expect(await phone.read('evidence')).toMatchObject([
      { title: 'Bill', body: 'Late fee' },
    ]);
  },
);
