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

test('a paused plan reaches the watch, by code that a launch without one never runs', async ({
  app,
  page,
}) => {
  const runBy = async (work) => {
    await page.coverage.startJSCoverage();
    await work();
    const scripts = await page.coverage.stopJSCoverage();
    return ['watchSnapshot', 'ZodError'].filter((word) =>
      scripts.some(({source}) => source?.includes(word)),
    );
  };
  expect(await runBy(() => app.begin())).toEqual([]);
  const syncPausedPlan = async () => {
    await app.press("Pause today's plan");
    await app.press('No time');
    await app.openTab('Settings');
    await app.toggle('Sample watch');
    await app.toggle('Sync plans');
    await app.text('The watch shows that today’s plan is paused.').waitFor();
  };
  expect(await runBy(syncPausedPlan)).toHaveLength(2);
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
