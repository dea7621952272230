import { transformFileSync, transformSync } from '@babel/core';
import { inlineRequiresPlugin } from 'metro-transform-plugins';
import { dirname, resolve } from 'node:path';

const ENTRY = resolve('index.js');
const App = () => null;

/** Stands in for any library: every property and every call gives it again. */
const anything = new Proxy(() => {}, {
  get: (_, key) => (key === Symbol.toPrimitive ? () => '' : anything),
  apply: () => anything,
});

/** Runs the entry point with requires inlined as Metro does, and notes what it loads. */
function runEntry() {
  const libraries = new Set();
  const modules = new Map([
    [resolve('App'), { __esModule: true, default: App }],
    [resolve('app.json'), require('../../../app.json')],
  ]);
  const registerComponent = jest.fn();
  const onBackgroundEvent = jest.fn();
  const withOwn = own =>
    new Proxy(own, { get: (_, key) => own[key] ?? anything });
  const known = {
    'react-native': withOwn({ AppRegistry: { registerComponent } }),
    'react-native-notify-kit': withOwn({
      default: withOwn({ onBackgroundEvent }),
    }),
  };

  function load(name, from) {
    if (!name.startsWith('.')) {
      libraries.add(name);
      return name.includes('react-native')
        ? (known[name] ?? anything)
        : require(name);
    }
    const path = resolve(dirname(from), name);
    if (!modules.has(path)) {
      modules.set(path, run(require.resolve(path)));
    }
    return modules.get(path);
  }

  function run(file) {
    const { code } = transformSync(transformFileSync(file).code, {
      configFile: false,
      plugins: [inlineRequiresPlugin],
    });
    const exports = {};
    require('node:vm').compileFunction(code, [
      'require',
      'exports',
      'ErrorUtils',
    ])(name => load(name, file), exports, anything);
    return exports;
  }

  run(ENTRY);
  return { libraries, registerComponent, onBackgroundEvent };
}

test('the entry point hands App its services and picker, and listens in the background', () => {
  const { registerComponent, onBackgroundEvent } = runEntry();
  expect(onBackgroundEvent).toHaveBeenCalledTimes(1);

  const [name, getRoot] = registerComponent.mock.lastCall;
  const { type, props } = getRoot()();
  expect([name, type]).toEqual(['Fernfold', App]);
  expect(props.DatePicker.name).toBe('DatePicker');
  expect(Object.values(props.services).filter(Boolean)).toHaveLength(16);
});

test('start-up evaluates no library that only one action needs', () => {
  const loaded = [...runEntry().libraries];
  expect(loaded).toContain('react-native-mmkv');
  expect(
    loaded.filter(name =>
      /zip|pdf|documents|exodus|share|image-|permissions|rate-app/.test(name),
    ),
  ).toEqual([]);
});
