// Libraries that ship ES modules or untranspiled source, which must be transformed too.
const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@exodus',
  '@noble',
  '@rapideditor',
  '@rnmapbox',
  '@shopify',
  'clipper2-ts',
  'flatbush',
  'flatqueue',
  'geokdbush',
  'kdbush',
  'memoize-one',
  'pbf',
  'supercluster',
  'tinyqueue',
];

// The preset's own pattern, so that its entry is replaced.
const SCRIPTS = '\\.[jt]sx?$';

function transformerFor(platform) {
  const [, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return ['<rootDir>/test/phone/support/transformer.js', options];
}

module.exports = {
  testTimeout: 60_000,
  // Each further worker would load Babel, and transform the same files at the same time.
  maxWorkers: 1,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Jest adds the platform's variants by itself. The preset lists them again, which triples them.
    moduleFileExtensions: ['ts', 'tsx', 'js', 'jsx', 'json'],
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phone/setup.js'],
    transform: { [SCRIPTS]: transformerFor(platform), '\\.mjs$': transformerFor(platform) },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
