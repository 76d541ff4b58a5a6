import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import express from 'express';
import knex from 'knex';
import request from 'supertest';
import {readServerSettings} from '../server/settings.js';
import {startServer} from '../server/start.js';
import {ACTIONS} from '../src/content/catalogue.js';

export const CANDIDATES = ACTIONS.slice(0, 5);
export const PAYLOAD = {
  question: 'my shoulders are tight',
  candidates: CANDIDATES.map(({title}) => title),
};

const cleanUps = [];
export const afterTest = (cleanUp) => cleanUps.unshift(cleanUp);
afterEach(async () => {
  jest.useRealTimers();
  for (const cleanUp of cleanUps.splice(0)) {
    await cleanUp();
  }
  jest.restoreAllMocks();
});

/** Moves the date, and leaves timers and sockets alone. */
export function setDate(date) {
  const timers = ['Timeout', 'Interval', 'Immediate'].flatMap((kind) => [
    `set${kind}`,
    `clear${kind}`,
  ]);
  jest.useFakeTimers({
    now: new Date(date),
    doNotFake: [...timers, 'nextTick', 'queueMicrotask'],
  });
}

async function newPostgresSchema(connection) {
  const schema = `test_${randomUUID().slice(0, 8)}`;
  const admin = knex({client: 'pg', connection});
  await admin.schema.createSchema(schema);
  afterTest(() =>
    admin.schema.dropSchema(schema, true).finally(() => admin.destroy()),
  );
  const option = `options=${encodeURIComponent(`-c search_path=${schema}`)}`;
  return `${connection}${connection.includes('?') ? '&' : '?'}${option}`;
}

/** The environment for an empty data folder and database: SQLite, or PostgreSQL at TEST_DATABASE_URL. */
export async function newStorage() {
  const {TEST_DATABASE_URL} = process.env;
  const folder = mkdtempSync(join(tmpdir(), 'workday-break-server-'));
  afterTest(() => rmSync(folder, {recursive: true}));
  return {
    DATA_DIR: join(folder, 'data'),
    DATABASE_URL:
      TEST_DATABASE_URL && (await newPostgresSchema(TEST_DATABASE_URL)),
    PORT: '0',
  };
}

/** The real server on a free port, with new storage unless `env` names some. */
export async function serve(env = {}) {
  const server = await startServer(
    readServerSettings(env.DATA_DIR ? env : {...(await newStorage()), ...env}),
  );
  afterTest(server.stop);
  const http = request(server.url);
  const signIn = (email, accessCode = server.identity.accessCodeOf(email)) =>
    http.post('/auth/signin').send({email, accessCode});
  const askWith = (token, payload = PAYLOAD) =>
    http
      .post('/ai/suggest')
      .auth(token, {type: 'bearer'})
      .type('json')
      .send(payload);
  async function asker(email = 'user@example.com') {
    const {body} = await signIn(email);
    return (payload) => askWith(body.identityToken, payload);
  }
  return {...server, http, signIn, askWith, asker};
}

/** A language model's server that does as `respond` says. `calls` has each request. */
export async function mockModel(respond) {
  const calls = [];
  const server = express()
    .use(express.json(), (call, response) => {
      calls.push(call);
      respond(response);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  afterTest(() => server.close().closeAllConnections());
  return {calls, MODEL_URL: `http://127.0.0.1:${server.address().port}/v1`};
}
