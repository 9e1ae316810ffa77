const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Top to bottom: a layer may import from itself and from those after it.
const LAYERS = ['app', 'screens', 'components', 'hooks', 'jobs', 'stores', 'services', 'engine', 'lib'];
const TABLES = ['config', 'constants', 'locales'];
const NOT_SHIPPED = ['tests', 'bench', 'scripts'];

const folders = (names) => names.map((name) => `./${name}`);
const upwardImports = [...LAYERS, ...TABLES].map((layer, index) => ({
  target: `./${layer}`,
  from: folders([...LAYERS.slice(0, index), ...NOT_SHIPPED]),
  message: 'Imports run downwards only.',
}));
const storageFromViews = {
  target: folders(['app', 'screens', 'components']),
  from: ['./services/files.js', './services/records.js'],
  message: 'Screens show state and call jobs.',
};
const recordsOutsideStores = {
  target: folders(['hooks', 'jobs']),
  from: './services/records.js',
  message: 'Only stores write records.',
};
const engineOutsideViews = {
  target: folders(LAYERS.slice(0, LAYERS.indexOf('services'))),
  from: './engine',
  message: 'engine/ runs in a web view: call it through services/engine.',
};

const devicePackages = {
  regex:
    '^expo-(audio|camera|clipboard|crypto|.*-picker|file-system|haptics|image-manipulator|keep-awake|linking|' +
    'localization|media-library|network|sharing|speech-recognition)|async-storage|react-native-skia|scanner-plugin',
  message: 'Only services/ touches the device.',
};
const platform = { name: 'react-native', importNames: ['Platform'], message: 'Platform lives in services/.' };
const frameworks = {
  regex: '^(@[^/]+/)?(react|expo)|^@(expo|react-native)',
  message: 'lib/ and engine/ are plain JavaScript.',
};
const forbid = (message, names) => names.map((property) => ({ property, message }));
// Tests run on V8, which would hide these.
const hermesRules = {
  'no-restricted-globals': [
    'error',
    'crypto',
    'Buffer',
    'WebAssembly',
    'FinalizationRegistry',
    'MessageChannel',
    'CompressionStream',
    'DecompressionStream',
    'Iterator',
  ],
  'no-restricted-properties': [
    'error',
    ...forbid('A phone lacks it.', [
      'toSorted',
      'throwIfAborted',
      'fromAsync',
      'Segmenter',
      'PluralRules',
      'RelativeTimeFormat',
      'ListFormat',
      'DisplayNames',
      'Locale',
      'formatToParts',
    ]),
    ...forbid('Hermes sets up a native object for each call: share one from Intl.', [
      'localeCompare',
      'toLocaleString',
    ]),
  ],
};
const within = (names) => names.map((name) => `${name}/**`);

module.exports = [
  { ignores: within(['build', 'generated', 'web/vendor', 'ios', 'android', '.expo']) },
  ...expo,
  {
    rules: {
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...upwardImports, storageFromViews, recordsOutsideStores, engineOutsideViews] },
      ],
      // These parse every imported package, which takes minutes and fails on Flow sources.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: within(['app', 'screens', 'components', 'hooks', 'jobs', 'stores']),
    rules: { 'no-restricted-imports': ['error', { paths: [platform], patterns: [devicePackages] }] },
  },
  {
    files: within([...LAYERS, ...TABLES]),
    ignores: ['**/*.web.js', 'services/pdfRenderer/view/**', 'engine/**'],
    rules: hermesRules,
  },
  {
    files: within(['lib', 'engine']),
    rules: { 'no-restricted-imports': ['error', { patterns: [frameworks] }] },
  },
  {
    files: [...within([...NOT_SHIPPED, 'plugins']), '*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: within(['scripts', 'bench']), rules: { 'no-console': 'off' } },
];
