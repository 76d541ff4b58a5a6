import jwt from 'jsonwebtoken';
import {newStorage, serve, setDate} from '../../test/server.js';

const EMAIL = 'first-last@example.com';
const statusesOf = async (count, send) => {
  const statuses = [];
  for (let turn = 0; turn < count; turn++) {
    statuses.push((await send(turn)).status);
  }
  return statuses;
};

test('an email and its code give a token, and neither reveals the email', async () => {
  const {signIn, askWith} = await serve();
  const {body} = await signIn(EMAIL);
  expect(body).toEqual({
    userId: expect.stringMatching(/^[0-9a-f]{32}$/),
    identityToken: expect.any(String),
  });
  expect(jwt.decode(body.identityToken)).toEqual({
    sub: body.userId,
    iat: expect.any(Number),
    exp: expect.any(Number),
  });
  expect((await askWith(body.identityToken)).status).toBe(200);
});

test('other case, spaces and dashes reach the same user', async () => {
  const {signIn, identity} = await serve();
  const code = identity.accessCodeOf(EMAIL);
  const {userId} = (await signIn(EMAIL)).body;
  for (const typed of [
    code.toLowerCase(),
    code.replaceAll('-', ''),
    ` ${code.replaceAll('-', ' – ')}\n`,
  ]) {
    const {body} = await signIn(' First-Last@Example.COM ', typed);
    expect(body.userId).toBe(userId);
  }
});

test("another person's code, or another server's code or token, is refused", async () => {
  const [ours, theirs] = [await serve(), await serve()];
  const {identityToken} = (await theirs.signIn(EMAIL)).body;
  const replies = [
    await ours.signIn(EMAIL, ours.identity.accessCodeOf('other@example.com')),
    await ours.signIn(EMAIL, theirs.identity.accessCodeOf(EMAIL)),
    await ours.signIn(EMAIL, 'é'),
    await ours.askWith(identityToken),
    await ours.askWith('not-a-token'),
    await ours.http.post('/ai/suggest'),
  ];
  expect(replies.map(({status}) => status)).toEqual(Array(6).fill(401));
});

test('a token expires after 12 hours', async () => {
  setDate('2027-01-13T08:00:00Z');
  const ask = await (await serve()).asker();
  setDate('2027-01-13T19:59:00Z');
  expect((await ask()).status).toBe(200);
  setDate('2027-01-13T20:00:00Z');
  expect((await ask()).status).toBe(401);
});

test('a revoked user loses both the code and a token already issued', async () => {
  const storage = await newStorage();
  const {body} = await (await serve(storage)).signIn(EMAIL);
  const {signIn, askWith} = await serve({
    ...storage,
    REVOKED_USERS: 'gone@example.com, First-Last@example.com',
  });
  expect((await signIn(EMAIL)).status).toBe(401);
  expect((await askWith(body.identityToken)).status).toBe(401);
  expect((await signIn('other@example.com')).status).toBe(200);
});

test('ten failures stop sign-ins for that email, and successes are not counted', async () => {
  const {signIn} = await serve();
  expect(await statusesOf(12, () => signIn(EMAIL))).not.toContain(429);
  expect(await statusesOf(10, () => signIn(EMAIL, 'wrong'))).not.toContain(429);
  expect((await signIn(EMAIL)).body.error).toBe('attempts');
  expect((await signIn('other@example.com')).status).toBe(200);
});

test('a hundred failures stop sign-ins from that address, and only that one', async () => {
  const {signIn} = await serve({TRUSTED_PROXIES: '1'});
  const from = (address, ...credentials) =>
    signIn(...credentials).set('X-Forwarded-For', address);
  const statuses = await statusesOf(101, (turn) =>
    from('192.0.2.1', `user${turn}@example.com`, 'wrong'),
  );
  expect(statuses.indexOf(429)).toBe(100);
  expect((await from('192.0.2.2', EMAIL)).status).toBe(200);
});

test.each([
  [{email: 'nobody', accessCode: 'x'}, 'email'],
  [{email: [EMAIL], accessCode: 'x'}, 'email'],
  [{email: EMAIL}, 'accessCode'],
  [[], 'shape'],
  [undefined, 'shape'],
])('the body %j gets a 400 that names the cause', async (body, error) => {
  const {http} = await serve();
  expect(await http.post('/auth/signin').send(body)).toMatchObject({
    status: 400,
    body: {error},
  });
});
