import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import i18next from 'i18next';
import '.';

const sources = readdirSync('src', {recursive: true})
  .filter((file) => /(?<!\.test|\.web)\.js$/.test(file))
  .map((file) => readFileSync(join('src', file), 'utf8'))
  .join('\n');

const isMissing = (key) => !i18next.exists(key, {count: 2});

test.each([
  ['a screen asks for', /\bt\(\s*'([\w.]+)'/g],
  ['a failure names', /new Failure\(\s*'(\w+)',\s*'(\w+)'/g],
])('every string that %s exists', (_, pattern) => {
  const keys = [...sources.matchAll(pattern)].map(([, ...parts]) =>
    parts.join('.failure.'),
  );
  expect(keys.length).toBeGreaterThan(10);
  expect(keys.filter(isMissing)).toEqual([]);
});
