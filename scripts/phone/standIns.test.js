import {findStandIns} from './standIns.js';

const found = (path, content = '') =>
  findStandIns({sources: [path], sourcesContent: [content]});

test.each([
  ['/src/services/billing/index.web.js', ''],
  ['/src/services/health/local.js', 'globalThis.standIns?.health'],
  ['/src/rules/pacing.test.js', ''],
  ['/src/database/fixtures/release-1.json', ''],
  ['/test/standIns/watch.js', ''],
  ['/server/index.js', ''],
  ['/node_modules/react-native-web/dist/index.js', ''],
])('%s may not be in a phone bundle', (path, content) => {
  expect(found(path, content)).toEqual([path]);
});

test.each([
  '/src/services/billing/index.js',
  '/src/services/server/index.js',
  '/node_modules/react-native/index.js',
])('%s may be in a phone bundle', (path) => {
  expect(found(path)).toEqual([]);
});
