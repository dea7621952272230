// Imports point one way. Each layer may use only those listed after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'store',
  'services',
  'domain',
  'helper',
];

// The same goes for areas, which have one name in `screens`, `store` and `domain`.
// Any other folder in those three is shared, and every area may use it.
const AREAS = [
  'home',
  'settings',
  'safety',
  'import',
  'export',
  'debts',
  'history',
  'quorum',
  'contacts',
  'agreements',
  'ledger',
  'plan',
  'schedule',
  'evidence',
];

const NATIVE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-community/image-editor',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-capture-protection',
  'react-native-get-random-values',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-notify-kit',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-rate-app',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-zip-archive',
];

const barrels = ['date-fns', 'lucide-react-native'].map(name => ({
  name,
  message: 'Metro does not tree-shake: import the one file you need.',
}));
const standIns = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Only an entry point hands stand-ins in.',
};
const nativeCode = {
  group: [...NATIVE_LIBRARIES, '**/services/device', '**/services/database'],
  message: 'Use the service interface; only src/services/device goes native.',
};
const layersAbove = layer => ({
  group: [
    '**/../App',
    ...LAYERS.slice(0, LAYERS.indexOf(layer)).flatMap(name => [
      `@/${name}`,
      `../**/${name}`,
    ]),
  ],
  message: `Imports point one way: ${LAYERS.join(' → ')}.`,
});
const areas = names => ({
  group: names.flatMap(name => [
    `@/screens/${name}/**`,
    `@/store/${name}/**`,
    `@/domain/${name}/**`,
    `../**/${name}/**`,
  ]),
  message: `Areas point one way: ${AREAS.join(' → ')} → shared folders.`,
});
const views = {
  group: ['react', 'react-native', '@/theme', '@/i18n', '@/images'],
  message: 'The domain is plain TypeScript.',
};

const restrictImports = (files, ...patterns) => ({
  files,
  excludedFiles: '*.test.*',
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: barrels, patterns: [standIns, ...patterns] },
    ],
  },
});

const layerRules = layer => [
  nativeCode,
  layersAbove(layer),
  ...(['domain', 'helper'].includes(layer) ? [views] : []),
];

const areaOverrides = layer =>
  AREAS.slice(1).map(area =>
    restrictImports(
      `src/${layer}/${area}/**`,
      ...layerRules(layer),
      areas(AREAS.slice(0, AREAS.indexOf(area))),
    ),
  );

// By name, so that react-native-blob-util's own `fetch` is caught however it is reached.
const network = {
  selector: 'Identifier[name=/^(fetch|XMLHttpRequest|WebSocket)$/]',
  message: 'The app never uses the network.',
};

// Node and Chromium have these, so tests would pass and the phone would crash.
const message = 'Hermes lacks this on at least one platform.';
const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone', 'Buffer'].map(name => ({
      name,
      message,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'formatToParts', 'formatRange', 'throwIfAborted'].map(
      property => ({ property, message }),
    ),
    ...[
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ].map(property => ({ object: 'Intl', property, message })),
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message },
    network,
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'build', 'coverage', '!.eslintrc.js'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    // Render props are called as functions, so nothing remounts.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  plugins: ['@typescript-eslint'],
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      parserOptions: { sourceType: 'module' },
    },
    {
      files: ['dev/**', 'test/**', 'scripts/**', 'bench/**'],
      env: { node: true, browser: true, es2022: true },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**/*.{ts,tsx}'],
      excludedFiles: '*.test.*',
      rules: phoneRules,
    },
    restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], nativeCode),
    ...LAYERS.map(layer =>
      restrictImports(`src/${layer}/**`, ...layerRules(layer)),
    ),
    restrictImports('src/domain/**', ...layerRules('domain'), areas(AREAS)),
    restrictImports('src/domain/{home,upgrade}/**', ...layerRules('domain')),
    restrictImports(
      'src/screens/components/**',
      ...layerRules('screens'),
      areas(AREAS),
    ),
    ...['screens', 'store', 'domain'].flatMap(areaOverrides),
    restrictImports('src/services/device/**', layersAbove('services')),
    restrictImports('index.js'),
  ],
};
