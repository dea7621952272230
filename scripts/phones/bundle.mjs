import { SourceMap } from 'node:module';
import { relative } from 'node:path';

const SIZE_LIMIT = 3_300_000;

// Minifying keeps the names of globals and properties, and drops comments and debug code.
const HERMES_LACKS = new RegExp(
  `\\b(${[
    'TextDecoder',
    'structuredClone',
    'toSorted',
    'throwIfAborted',
    'Intl\\.(Locale|Segmenter|DisplayNames|ListFormat)',
    'PluralRules',
    'RelativeTimeFormat',
    'supportedValuesOf',
    'formatToParts',
    'formatRange',
    'signDisplay',
    'notation(?=:)',
    '(?<!\\.)Buffer(?=\\.)',
  ].join('|')})\\b`,
  'g',
);

// Package or file → name → why that use is safe.
const GUARDED = {
  '@exodus/bytes': { TextDecoder: 'Used only where the engine has one.' },
  buffer: { Buffer: 'It defines its own.' },
  'src/services/device/files.ts': { TextDecoder: 'It imports its own.' },
  'ensure-string': { TextDecoder: 'The import supplies it first.' },
  fflate: { TextDecoder: 'Used only where there is one.' },
  i18next: {
    PluralRules: 'intl-pluralrules supplies it.',
    RelativeTimeFormat:
      'Only the relativetime format calls it, and no string of ours has that.',
    'Intl.ListFormat':
      'Only the list format calls it, and no string of ours has that.',
    'Intl.Locale': 'Inside a try, with a table to fall back on.',
  },
  'intl-pluralrules': { PluralRules: 'It is the polyfill.' },
  'react-native': { structuredClone: 'Named in the errors of its own copy.' },
  'read-excel-file': { TextDecoder: 'Used only where there is one.' },
  'src/domain/import/file.ts': { TextDecoder: 'It installs the polyfill.' },
};

const packageOf = path =>
  path.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];

function* hermesFaults(code, sourceMap) {
  for (const [line, text] of code.split('\n').entries()) {
    for (const { 0: name, index } of text.matchAll(HERMES_LACKS)) {
      const { generatedLine, originalSource: path } = sourceMap.findEntry(
        line,
        index,
      );
      // A line with no mapping of its own is a JSON file: words, not code.
      if (generatedLine === line && !GUARDED[packageOf(path) ?? path]?.[name]) {
        yield `${path} uses ${name}, which Hermes lacks.`;
      }
    }
  }
}

/** `code` is a minified bundle, and `map` its source map, with absolute paths under `root`. */
export function bundleFaults(code, map, root) {
  const sources = map.sources.map(source => relative(root, source));
  const bytes = Buffer.byteLength(code);
  return [
    ...(bytes < SIZE_LIMIT
      ? []
      : [`The bundle has ${bytes} bytes, and must stay under ${SIZE_LIMIT}.`]),
    ...sources
      .filter(path => /^(dev|test)\/|^src\/.*\.test\./.test(path))
      .map(path => `${path} is for development, and must not be bundled.`),
    ...new Set(hermesFaults(code, new SourceMap({ ...map, sources }))),
  ];
}
