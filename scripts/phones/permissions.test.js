import { permissionFaults } from './permissions.mjs';

const manifest = (path, ...entries) => ({
  path,
  xml: `<manifest xmlns:android="a" xmlns:tools="t">${entries.join('')}</manifest>`,
});
const adds = (name, more = '') =>
  `<uses-permission ${more}\n android:name="android.permission.${name}" />`;
const removes = name => adds(name, 'tools:node="remove"');
const faultsOf = (app, library) =>
  permissionFaults([manifest('app', ...app)], [manifest('lib', ...library)]);
const internetFrom = path => [
  `${path} adds android.permission.INTERNET, which we neither expect nor remove.`,
];

it('accepts what is expected or removed', () => {
  expect(
    faultsOf(
      [adds('CAMERA'), removes('INTERNET')],
      [adds('WAKE_LOCK'), adds('INTERNET')],
    ),
  ).toEqual([]);
});

it('refuses anything else, from a library or the app', () => {
  expect(faultsOf([], [adds('INTERNET')])).toEqual(internetFrom('lib'));
  expect(faultsOf([adds('INTERNET')], [])).toEqual(internetFrom('app'));
});

it('counts no removal that is commented out, or made by a library', () => {
  expect(
    faultsOf(
      [`<!-- ${removes('INTERNET')} -->`],
      [adds('INTERNET'), removes('INTERNET')],
    ),
  ).toEqual(internetFrom('lib'));
});

it('knows that the sdk-23 element needs a removal of its own', () => {
  const late = adds('INTERNET').replace('uses-permission', '$&-sdk-23');
  expect(faultsOf([removes('INTERNET')], [late])).toEqual(internetFrom('lib'));
});

it('throws on a manifest that is not well formed', () => {
  expect(() => faultsOf([], ['<application>'])).toThrow('application');
});
