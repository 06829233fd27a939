// Each layer may import only the layers after it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['stores'],
  ['editor', 'sync', 'formats', 'api', 'database', 'i18n', 'theme'],
  ['utils'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(directory => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(directory => `./src/${directory}`),
}));

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-documents/*',
  '@react-native-menu/*',
  '@react-navigation/bottom-tabs/unstable',
  'expo',
  'expo-*',
  '!expo-font',
  'react-native-calendar-events',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-inappbrowser-reborn',
  'react-native-katex',
  'react-native-sensitive-info',
  'react-native-share',
  'react-native-webview',
  'react-native-zip-archive',
];

const MISSING_IN_HERMES = [
  ...[
    'Segmenter',
    'RelativeTimeFormat',
    'ListFormat',
    'DisplayNames',
    'Locale',
  ].map(property => ({object: 'Intl', property})),
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Promise', property: 'withResolvers'},
  {object: 'AbortSignal', property: 'timeout'},
  ...[
    'toSorted',
    'isWellFormed',
    'toWellFormed',
    'union',
    'intersection',
    'difference',
    'symmetricDifference',
    'isSubsetOf',
    'isSupersetOf',
    'isDisjointFrom',
  ].map(property => ({property})),
].map(restriction => ({...restriction, message: 'Hermes lacks it.'}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', 'i18next'],
  ignorePatterns: [
    'dist/',
    '/ios/',
    '/android/',
    '/coverage/',
    '/screenshots/',
    '!.*.js',
  ],
  env: {es2022: true},
  globals: {TextEncoder: 'readonly', TextDecoder: 'readonly'},
  settings: {'import/ignore': ['node_modules']},
  rules: {
    curly: 'error',
    'no-shadow': ['warn', {ignoreOnInitialization: true}],
    'import/named': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {
                target: ['./src/screens', './src/components'],
                from: './src/database',
              },
              {
                target: ['./src/!(platform)/**', './src/*.js'],
                from: './src/platform',
              },
              {target: './src', from: ['./dev', './test', './bench']},
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'localStorage',
          'navigator',
          'crypto',
          'Buffer',
        ],
        'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|forEach|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.callee.object.name!="Object"]',
            message: 'Hermes lacks iterator helpers.',
          },
          {
            selector: 'Literal[regex.flags=/v/]',
            message: 'Hermes lacks the v flag.',
          },
          {
            selector:
              'BinaryExpression[left.property.name="OS"][right.value="web"]',
            message: 'The preview hands in stand-ins instead.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/**'],
      rules: {
        'no-restricted-imports': ['error', {patterns: NATIVE_ONLY_LIBRARIES}],
      },
    },
    {
      files: ['src/screens/**', 'src/components/**'],
      rules: {
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            'jsx-attributes': {
              include: [
                'title',
                'subtitle',
                'label',
                'message',
                'placeholder',
                'aria-label',
                'accessibilityLabel',
                'accessibilityHint',
              ],
            },
            callees: {exclude: ['t', 'formatDate']},
            words: {exclude: ['[^a-zA-Z]+']},
          },
        ],
      },
    },
    {
      files: ['dev/**', 'test/e2e/**', 'bench/**', 'scripts/**'],
      env: {browser: true, worker: true, node: true},
    },
    {files: ['test/**'], env: {jest: true, node: true}},
  ],
};
