import {serve, setDate} from '../test/server.js';

const LEVELS = ['log', 'info', 'warn', 'error'];
function watchLog() {
  const lines = [];
  LEVELS.forEach((level) =>
    jest.spyOn(console, level).mockImplementation((line) => lines.push(line)),
  );
  return lines;
}

test('one counter a user is all that is stored, and nothing is logged', async () => {
  const log = watchLog();
  setDate('2027-01-13T23:00:00Z');
  const {db, signIn, askWith} = await serve();
  const {userId, identityToken} = (await signIn('user@example.com')).body;
  await signIn('user@example.com', 'wrong');
  await askWith(identityToken);
  await askWith(identityToken, '{"question": "a private matter" oops');
  setDate('2027-01-14T01:00:00Z');
  await askWith(identityToken);
  expect(await db('quotas')).toEqual([{userId, day: '2027-01-14', used: 1}]);
  expect(log).toEqual([]);
});

test('a database fault gives a plain 500, and a log line with only its code', async () => {
  const log = watchLog();
  const {db, asker} = await serve();
  const ask = await asker();
  await db.schema.dropTable('quotas');
  expect(await ask()).toMatchObject({status: 500, body: {error: 'internal'}});
  expect(log).toEqual([
    expect.stringMatching(/^The server could not answer\. \(\w+\)$/),
  ]);
});

test('the health check follows the database', async () => {
  watchLog();
  const {db, http} = await serve();
  expect((await http.get('/health')).body).toEqual({status: 'ok'});
  await db.destroy();
  expect((await http.get('/health')).status).toBe(500);
});

test('even an unknown address gets JSON and the security headers', async () => {
  const {status, body, headers} = await (await serve()).http.get('/admin');
  expect([status, body.error]).toEqual([404, 'notFound']);
  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers).toHaveProperty('strict-transport-security');
  expect(headers).not.toHaveProperty('x-powered-by');
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});
