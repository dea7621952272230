import { linkingFaults } from './linking.mjs';

const camera = {
  name: 'camera',
  files: ['Camera.podspec'],
  codegenName: 'CameraSpec',
};
const linked = { camera: { platforms: { ios: {}, android: null } } };

it('accepts a linked library with its generated code', () => {
  expect(linkingFaults('ios', [camera], linked, ['CameraSpec'])).toEqual([]);
});

it('asks no linking of plain JavaScript, and no codegen of a library without specs', () => {
  const libraries = [
    { name: 'dates', files: ['index.js'] },
    { name: 'camera', files: ['android'] },
  ];
  expect(linkingFaults('ios', libraries, linked, [])).toEqual([]);
});

it.each([
  ['for one platform', linked],
  ['altogether', {}],
])('refuses a library that autolinking skips %s', (_, answer) => {
  expect(linkingFaults('android', [camera], answer, ['CameraSpec'])).toEqual([
    'camera has native code, but is not autolinked.',
  ]);
});

it('refuses a library that codegen skips', () => {
  expect(linkingFaults('ios', [camera], linked, ['OtherSpec'])).toEqual([
    'Codegen wrote nothing for camera.',
  ]);
});
