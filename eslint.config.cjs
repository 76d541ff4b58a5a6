const reactNative = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const DEVICE_IO = {
  group: [
    'expo',
    'expo-*',
    'axios',
    '@notifee/*',
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'react-native-localize',
    'react-native-share',
    'react-native-video',
  ],
  message: 'Only services and database touch a library that does I/O.',
};
const REACT = {
  regex: '^@?(react|redux|rneui)',
  message: 'Rules and content load in plain Node.',
};
const folders = (...names) => ({
  regex: `^(\\.\\./)+(${names.join('|')})(/|$)`,
  message: 'Data flows one way: screen → store → rules, database, services.',
});
const layer = (names, ...patterns) => ({
  files: names.map((name) => `src/${name}/**/*.js`),
  ignores: ['**/*.test.js'],
  rules: {'no-restricted-imports': ['error', {patterns}]},
});
const VIEWS = ['screen', 'components', 'hook'];

module.exports = [
  {ignores: ['dist/', 'test-results/', 'coverage/', '**/build/', 'ios/Pods/']},
  ...reactNative,
  {
    plugins: {import: importPlugin},
    languageOptions: {globals: globals.es2021},
    settings: {'import/ignore': ['node_modules']},
    rules: {
      // Both crash under ESLint 9, and the project has no Flow.
      'ft-flow/define-flow-type': 'off',
      'ft-flow/use-flow-type': 'off',
      'react/react-in-jsx-scope': 'off',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', {skip: ['Copy', 'SvgText']}],
    },
  },
  {
    files: [
      '*.cjs',
      '*.config.js',
      '{bench,e2e,modules,scripts,server,test}/**',
      '**/*.test.js',
    ],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['**/*.web.js', '{bench,e2e}/**'],
    languageOptions: {globals: globals.browser},
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
  {
    files: ['**/*.test.js'],
    rules: {
      'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}],
    },
  },
  layer(VIEWS, DEVICE_IO, folders('database')),
  layer(['store'], DEVICE_IO, folders(...VIEWS)),
  layer(['services', 'database'], folders('store', ...VIEWS)),
  layer(
    ['rules', 'content', 'variables'],
    DEVICE_IO,
    REACT,
    folders('store', 'services', 'database', 'translations', ...VIEWS),
  ),
];
