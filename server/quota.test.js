import {newStorage, serve, setDate} from '../test/server.js';
import {spendQuota} from './quota.js';

test('200 requests at once, over two instances, get exactly 20 answers', async () => {
  const storage = await newStorage();
  const askers = [
    await (await serve(storage)).asker(),
    await (await serve(storage)).asker(),
  ];
  const replies = await Promise.all(
    Array.from({length: 200}, (_, turn) => askers[turn % 2]()),
  );
  const withStatus = (wanted) =>
    replies.filter(({status}) => status === wanted);
  expect(
    withStatus(200)
      .map(({body}) => body.quotaLeft)
      .sort((a, b) => a - b),
  ).toEqual([...Array(20).keys()]);
  expect(withStatus(429)).toHaveLength(180);
});

test('each user has a quota of their own, which resets at midnight UTC', async () => {
  setDate('2027-01-13T23:59:59Z');
  const {asker} = await serve({DAILY_QUOTA: '1'});
  const ask = await asker();
  expect((await ask()).body.quotaLeft).toBe(0);
  expect((await ask()).body.error).toBe('quota');
  expect((await (await asker('other@example.com'))()).status).toBe(200);
  setDate('2027-01-14T00:00:00Z');
  expect((await ask()).status).toBe(200);
});

test('a clock that is behind does not open the quota again', async () => {
  setDate('2027-01-14T00:00:01Z');
  const ask = await (await serve()).asker();
  await ask();
  setDate('2027-01-13T23:59:59Z');
  expect((await ask()).body.quotaLeft).toBe(18);
  setDate('2027-01-14T00:00:02Z');
  expect((await ask()).body.quotaLeft).toBe(17);
});

test("a use given back after midnight is not added to the new day's", async () => {
  setDate('2027-01-13T23:59:59Z');
  const quota = {db: (await serve()).db, userId: 'user', limit: 5};
  const answer = () => spendQuota(quota, () => ({}));
  await expect(
    spendQuota(quota, async () => {
      setDate('2027-01-14T00:00:05Z');
      await answer();
      throw new Error('no answer');
    }),
  ).rejects.toThrow('no answer');
  expect(await answer()).toEqual({quotaLeft: 3});
});
