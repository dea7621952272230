import { fileSystemDouble } from '../../../test/doubles/fileSystem';
import {
  EMITTER,
  PLATFORMS,
  startRuntime,
} from '../../../test/doubles/platform';

const PATH = '/Records/é 100% #1/a.pdf';

// The library's own JavaScript runs here. The messages are those that its native views send.
describe.each(PLATFORMS)('the PDF view on %s', os => {
  let native, send, onPage, onFailure, openURL, view;

  beforeEach(async () => {
    const ReactNativeBlobUtil = {
      ...EMITTER,
      getConstants: () => ({ CacheDir: '/cache' }),
      unlink: (_path, done) => done(),
    };
    const { Image, Linking } = startRuntime(os, {
      ...fileSystemDouble(os).modules,
      ReactNativeBlobUtil,
    });
    Image.resolveAssetSource = source => source;
    const { createElement, act } = require('react');
    const { create } = require('react-test-renderer');
    const { PdfView } = require('./PdfView');
    [onPage, onFailure, openURL] = [jest.fn(), jest.fn(), Linking.openURL];
    const props = {
      path: PATH,
      password: 'secret',
      zoom: 2,
      onPage,
      onFailure,
    };
    await act(async () => {
      view = create(createElement(PdfView, props));
    });
    native = view.root.findByType('RNPDFPdfView').props;
    send = message => native.onChange({ nativeEvent: { message } });
  });

  test('the native view gets our own file, and no copy of it', () => {
    expect(native).toMatchObject({ path: PATH, password: 'secret', scale: 2 });
  });

  test('loading again after a zoom keeps the page', () => {
    send('loadComplete|3|595|842|[]');
    send('pageChanged|2|3');
    send('loadComplete|3|595|842|[]');
    expect(onPage.mock.calls).toEqual([
      [1, 3],
      [2, 3],
      [2, 3],
    ]);
  });

  test('a password is told apart from a damaged file', () => {
    send('error|Password required or incorrect password.');
    send('error|Load pdf failed. path=/a.pdf');
    expect(onFailure.mock.calls).toEqual([['locked'], ['unreadable']]);
  });

  test('a tapped link opens nothing', () => {
    send('linkPressed|https://example.com');
    expect(openURL).not.toHaveBeenCalled();
  });
});
