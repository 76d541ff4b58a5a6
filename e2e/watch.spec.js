import {tour} from './support/access.js';
import {expect, test} from './support/index.js';

async function pairSampleWatch(app) {
  await app.begin();
  await app.openTab('Settings');
  await app.toggle('Sample watch');
}

test('a break on the watch reaches Review once sync is on', async ({app}) => {
  await pairSampleWatch(app);
  await app.press('1-min screen break');
  await app.skipSeconds(60);
  await app.press('Better');
  await expect(app.text('breaks 1, feelings 1')).toBeVisible();
  await app.toggle('Sync feelings');

  await app.openTab('Review');
  await expect(app.text('Watch sync is off')).toBeVisible();
  await expect(app.text('No breaks recorded this week.')).toBeVisible();
  await app.press('Sync watch breaks');
  await expect(app.text('1 break: 1 completed, 0 ended early')).toBeVisible();
  await expect(app.text('Felt: Better (1)')).toBeVisible();
  await expect(app.text('not counted here')).toHaveCount(0);
  await app.press('Read back the breaks');
  await expect(app.text('On the watch')).toBeVisible();

  await app.openTab('Settings');
  await expect(app.text('breaks 0, feelings 0')).toBeVisible();
});

test('sync and zod load only once a watch is paired', async ({app, page}) => {
  const scripts = [];
  page.on('response', (response) => {
    if (/static\/.*\.js$/.test(response.url())) {
      scripts.push(response.text());
    }
  });
  const loaded = async () => {
    const code = (await Promise.all(scripts)).join();
    return ['watchSnapshot', 'ZodError'].filter((word) => code.includes(word));
  };
  await app.launch();
  await app.button('Accept').waitFor();
  expect(await loaded()).toEqual([]);
  await app.press('Accept');
  await app.openTab('Settings');
  await app.toggle('Sample watch');
  await expect.poll(loaded).toHaveLength(2);
});

tour('watch sync', async (app, check) => {
  await pairSampleWatch(app);
  await app.button('3-min wind-down').scrollIntoViewIfNeeded();
  await check('watch-settings');
  await app.press('3-min wind-down');
  await app.press('End on the watch');
  await app.button('No feeling').scrollIntoViewIfNeeded();
  await check('watch-feeling');
  await app.openTab('Review');
  await app.button('Sync watch breaks').waitFor();
  await check('watch-review');
});
