const SHIPS_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@dr.pogodin',
  '@notifee',
  '@reduxjs',
  '@rneui',
  'immer',
  'p-limit',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];
const PLAIN_NODE = ['src/rules', 'src/content', 'server', 'scripts', 'modules'];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/src/**/*.test.js'],
  testPathIgnorePatterns: PLAIN_NODE.map((folder) => `<rootDir>/${folder}/`),
  transformIgnorePatterns: [`node_modules/(?!${SHIPS_UNCOMPILED.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/test/seed.js', '<rootDir>/test/phone.js'],
});

module.exports = {
  testTimeout: 120000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: PLAIN_NODE.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
      setupFilesAfterEnv: ['<rootDir>/test/seed.js'],
      transform: {
        '\\.js$': [
          'babel-jest',
          {
            configFile: false,
            plugins: [
              '@babel/plugin-transform-modules-commonjs',
              '@babel/plugin-transform-dynamic-import',
            ],
          },
        ],
      },
    },
    phone('ios'),
    phone('android'),
  ],
};
