const { readdirSync } = require('node:fs');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const APP = ['index.js', 'App.js', 'src/**'];
const TESTS = ['**/*.test.{js,mjs}'];

// What Hermes and Expo's runtime provide of the browser's and Node's globals.
const ON_PHONE = new Set([
  'AbortController',
  'AbortSignal',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'require',
  'setInterval',
  'setTimeout',
]);
const absentGlobals = (allowed = []) => [
  'error',
  '__DEV__',
  ...Object.keys({ ...globals.browser, ...globals.node }).filter(
    (name) => !ON_PHONE.has(name) && !allowed.includes(name),
  ),
];
const absentMembers = [
  ...['toSorted', 'isWellFormed', 'toWellFormed', 'throwIfAborted'].map((property) => ({
    property,
  })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Array', property: 'fromAsync' },
].map((member) => ({ ...member, message: 'A phone lacks it.' }));

const DEPENDENCY_BAG = {
  selector: ':function > Identifier.params[name=/^(services|stores|core|context|deps)$/]',
  message: 'Name each dependency, as in ({ device, log }).',
};
const STORE_USES = [
  'Identifier[name=/^(getState|setState|actions)$/]',
  'ImportDeclaration[source.value=/^zustand/]',
  // `appState` and `network` are the device's own events.
  'MemberExpression[object.type="Identifier"][object.name!=/^(appState|network)$/][property.name="subscribe"]',
].map((selector) => ({
  selector,
  message: 'A service takes plain values and callbacks, not a store.',
}));

const VIEWS = ['./src/screens', './src/components', './src/context', './src/navigation'];
// An area imports only itself and `shared`. The map screen stands above them all.
const screenZones = readdirSync(`${__dirname}/src/screens`)
  .filter((area) => area !== 'map')
  .map((area) => ({
    target: `./src/screens/${area}`,
    from: './src/screens',
    except: [...new Set([area, 'shared'])],
    message: 'What two areas need belongs in src/screens/shared.',
  }));
const zones = [
  ...screenZones,
  { target: ['./src/screens', './src/components', './src/context'], from: './src/navigation' },
  {
    target: [
      './index.js',
      './App.js',
      './src',
      './domain',
      './backend/src',
      './backend/scripts',
      './backend/server.js',
    ],
    from: ['./dev', './test', './bench'],
  },
  { target: ['./App.js', './src/stores', './src/services', ...VIEWS], from: './src/device' },
  { target: './src', from: './backend' },
  { target: ['./src/components', './src/context'], from: './src/screens' },
  { target: './src/stores', from: VIEWS },
  { target: './src/services', from: ['./src/stores', ...VIEWS] },
  { target: './domain', from: ['./src', './backend'] },
  { target: './domain/hazards', from: ['./domain/plume.js', './domain/plumeExposure.js'] },
  { target: './backend/src', from: './src' },
  { target: './backend/src/controllers', from: './backend/src/routes' },
  {
    target: ['./backend/src/services', './backend/src/models'],
    from: ['./backend/src/routes', './backend/src/controllers'],
  },
  { target: './backend/src/models', from: './backend/src/services' },
];

module.exports = [
  {
    ignores: [
      '.cache/',
      '**/.expo/',
      'dev/dist/',
      'dev/public/vendor/',
      'test-results/',
      'android/',
      'ios/',
    ],
  },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The resolver does not read packages' export maps; knip checks those imports.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: [...APP, 'domain/**'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': absentGlobals(),
      'no-restricted-properties': ['error', ...absentMembers],
    },
  },
  {
    files: ['src/device/**'],
    rules: { 'no-restricted-globals': absentGlobals(['fetch', 'WebSocket']) },
  },
  {
    files: ['domain/**', 'src/services/**', 'src/stores/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }] },
  },
  { files: ['src/stores/**'], rules: { 'no-restricted-syntax': ['error', DEPENDENCY_BAG] } },
  {
    files: ['src/services/**'],
    rules: { 'no-restricted-syntax': ['error', DEPENDENCY_BAG, ...STORE_USES] },
  },
  { files: ['test/phone/**', 'test/doubles/**'], languageOptions: { globals: globals.jest } },
];
