import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import request from 'supertest';
import {afterTest, newStorage} from '../test/server.js';
import {readServerSettings} from './settings.js';

const accessCode = (env, ...args) =>
  promisify(execFile)(process.execPath, ['server/accessCode.js', ...args], {
    env,
  });

async function runServer(env) {
  const child = spawn(process.execPath, ['server/index.js'], {env});
  const exited = once(child, 'exit');
  afterTest(() => child.kill() && exited);
  const [line] = await Promise.race(
    [child.stdout, child.stderr].map((stream) => once(stream, 'data')),
  );
  expect(String(line)).toMatch(/ at http:\/\/127\.0\.0\.1:\d+/);
  return String(line).match(/http\S+/)[0];
}

test('servers and the code command, started together on nothing, agree on a private secret', async () => {
  const env = await newStorage();
  const [{stdout}, ...urls] = await Promise.all([
    accessCode(env, 'User@Example.com'),
    ...[1, 2, 3].map(() => runServer(env)),
  ]);
  expect(stdout).toMatch(/^\w{4}-\w{4}-\w{4}\n$/);
  for (const url of urls) {
    await request(url)
      .post('/auth/signin')
      .send({email: 'user@example.com', accessCode: stdout})
      .expect(200);
  }
  const modes = readdirSync(env.DATA_DIR).map((file) =>
    statSync(join(env.DATA_DIR, file)).mode.toString(8).slice(-3),
  );
  expect(new Set(modes)).toEqual(new Set(['600']));
});

test('a damaged secret is never used', async () => {
  const env = await newStorage();
  await accessCode(env, 'user@example.com');
  writeFileSync(join(env.DATA_DIR, 'secret'), '');
  await expect(accessCode(env, 'user@example.com')).rejects.toMatchObject({
    stdout: '',
    stderr: expect.stringContaining('secret is damaged'),
  });
});

test('the code command says how to call it', async () => {
  await expect(accessCode(await newStorage(), 'user')).rejects.toMatchObject({
    code: 1,
    stderr: 'Give one email: npm run -s access-code -- EMAIL\n',
  });
});

test.each([
  ['SERVER_SECRET', 'too short'],
  ['DAILY_QUOTA', 'twenty'],
  ['DATABASE_URL', 'mysql://database'],
  ['MODEL_URL', 'model:8080'],
  ['MODEL_TIMEOUT_MS', '15000'],
  ['REVOKED_USERS', 'user@example.com, nobody'],
])('%s=%s stops the start, and is named', (name, value) => {
  expect(() => readServerSettings({[name]: value})).toThrow(`${name}: `);
});

test('there is no built-in secret or model, and a blank setting is unset', () => {
  const settings = readServerSettings({SERVER_SECRET: '', DAILY_QUOTA: ' '});
  expect(settings).toMatchObject({HOST: '127.0.0.1', DAILY_QUOTA: 20});
  expect(settings.SERVER_SECRET).toBeUndefined();
  expect(settings.MODEL_URL).toBeUndefined();
});
