const LOGIC_DIRECTORIES = [
  'api',
  'database',
  'editor',
  'formats',
  'stores',
  'sync',
  'utils',
];
// The other screens differ too little on Android to pay for a second run.
const SCREEN_DIRECTORIES = {
  ios: ['acceptance', 'components', 'platform', 'screens'],
  android: ['acceptance', 'components', 'platform', 'screens/editor'],
};
// Packages that publish untranspiled source or only ES modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@?expo.*',
  'fractional-indexing',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

const matchTests = directories =>
  directories.map(directory => `<rootDir>/test/${directory}/**/*.test.js`);

const sharedSettings = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  modulePathIgnorePatterns: [
    '<rootDir>/dev/dist',
    '<rootDir>/dev/.*package.json',
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};

const createPlatformProject = platform => ({
  ...sharedSettings,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: matchTests(SCREEN_DIRECTORIES[platform]),
  transform: {
    '\\.mjs$': [
      'babel-jest',
      {caller: {name: 'metro', bundler: 'metro', platform}},
    ],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/library_mocks.js'],
});

module.exports = {
  // A cold transform cache compiles the app inside the first screen test.
  testTimeout: 300000,
  maxWorkers: '100%',
  // A worker keeps some memory of every suite that it has run.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedSettings,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: matchTests([...LOGIC_DIRECTORIES, 'i18n']),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
