import { bundleFaults } from './bundle.mjs';

/** Bundles one module a line, as Metro does, with no mapping for JSON. */
function faultsOf(modules) {
  const paths = Object.keys(modules);
  const mapped = paths.filter(path => !path.endsWith('.json'));
  const mappingOf = path => (path === mapped[0] ? 'AAAA' : 'ACAA');
  const map = {
    version: 3,
    names: [],
    sources: mapped.map(path => `/home/dev/app/${path}`),
    mappings: paths
      .map(path => (mapped.includes(path) ? mappingOf(path) : ''))
      .join(';'),
  };
  return bundleFaults(Object.values(modules).join('\n'), map, '/home/dev/app');
}

describe('size', () => {
  it('accepts one byte under the limit', () => {
    expect(faultsOf({ 'index.js': ';'.repeat(3_299_999) })).toEqual([]);
  });

  it('refuses the limit itself, counted in bytes', () => {
    expect(faultsOf({ 'index.js': 'é'.repeat(1_650_000) })).toEqual([
      'The bundle has 3300000 bytes, and must stay under 3300000.',
    ]);
  });
});

describe('development files', () => {
  it.each(['dev/camera.ts', 'test/support/records.ts', 'src/a/b.test.ts'])(
    'refuses %s',
    path => {
      expect(faultsOf({ 'index.js': '', [path]: '' })).toEqual([
        `${path} is for development, and must not be bundled.`,
      ]);
    },
  );

  it.each(['src/services/device/index.ts', 'node_modules/a/dev/index.js'])(
    'accepts %s',
    path => {
      expect(faultsOf({ [path]: '' })).toEqual([]);
    },
  );
});

describe('what Hermes lacks', () => {
  it.each([
    ['TextDecoder', 'new globalThis.TextDecoder'],
    ['toSorted', 'a.toSorted(),b.toSorted()'],
    ['Intl.DisplayNames', 'new Intl.DisplayNames(a)'],
    ['formatToParts', 'a.formatToParts(1)'],
    ['notation', "a({notation:'compact'})"],
    ['Buffer', 'Buffer.from(a)'],
  ])('names the module that uses %s, once', (name, code) => {
    expect(faultsOf({ 'index.js': 'a()', 'src/b.ts': code })).toEqual([
      `src/b.ts uses ${name}, which Hermes lacks.`,
    ]);
  });

  it('ignores longer names and an imported Buffer', () => {
    const code = 'ArrayBuffer.isView(a),r(d[0]).Buffer.from({annotation:1})';
    expect(faultsOf({ 'index.js': code })).toEqual([]);
  });

  it('ignores words in JSON', () => {
    expect(faultsOf({ 'index.js': 'a()', 'src/en.json': '"Buffer."' })).toEqual(
      [],
    );
  });

  it('excuses a guarded use only for its own package and name', () => {
    expect(
      faultsOf({
        'node_modules/i18next/a.js': 'Intl.PluralRules,TextDecoder',
        'node_modules/i18next/node_modules/@b/c/d.js': 'Intl.PluralRules',
      }),
    ).toEqual([
      'node_modules/i18next/a.js uses TextDecoder, which Hermes lacks.',
      'node_modules/i18next/node_modules/@b/c/d.js uses PluralRules, which Hermes lacks.',
    ]);
  });
});
