import {ACTIONS} from '../src/content/catalogue.js';
import {expect, test} from './support/index.js';
import {storedRows} from './support/storage.js';

test('check 1: the suggestion is seated, silent, free and 3 minutes long', async ({
  app,
  page,
}) => {
  await app.begin();
  await app.choose('3 min');
  await app.toggle('Seated');
  await app.toggle('Silence');
  await app.press('Suggest');

  const title = await app.actionTitle.textContent();
  expect(ACTIONS.find((action) => action.title === title)).toMatchObject({
    seated: true,
    silentOk: true,
    premium: false,
    durationsMin: expect.arrayContaining([3]),
  });
  await expect(page.getByTestId('action-facts')).toContainText('3 min');
  await expect(app.actionTitle).toBeFocused();
  await app.press('Another');
  await expect(app.actionTitle).not.toHaveText(title);
  await expect(app.actionTitle).toBeFocused();
});

test('check 3: a break paused, resumed and ended at 40 s is stored so', async ({
  app,
  page,
}) => {
  await app.begin();
  await app.holdClock();
  await app.startSuggested();
  await app.holdClock(15);
  await app.press('Pause');
  await app.button('Resume').waitFor();
  await app.holdClock(300);
  await app.press('Resume');
  await app.button('Pause').waitFor();
  await app.holdClock(25);
  await expect(app.timer).toHaveText('2:20');
  await app.press('End early');

  await app.choose('No time');
  await expect(app.control('radio', 'Unclear')).toBeChecked();
  await app.type('Note', 'Called away 👋');
  await app.press('Save');
  await app.button('Suggest').waitFor();
  await page.reload();
  await app.button('Suggest').waitFor();
  expect(
    await storedRows(
      page,
      'SELECT status, actualSec, earlyReason, note FROM sessions JOIN feedback',
    ),
  ).toEqual([
    {
      status: 'endedEarly',
      actualSec: 40,
      earlyReason: 'noTime',
      note: 'Called away 👋',
    },
  ]);
});

test('a break survives a reload while running, while paused and after its end', async ({
  app,
  page,
}) => {
  await app.begin();
  await app.holdClock();
  await app.startSuggested();
  await app.holdClock(30);
  await page.reload();
  await expect(app.timer).toHaveText('2:30');

  await app.press('Pause');
  await app.button('Resume').waitFor();
  await app.holdClock(3600);
  await page.reload();
  await expect(app.timer).toHaveText('2:30');

  await app.press('Resume');
  await app.button('Pause').waitFor();
  await page.goto('/icon.svg');
  await app.holdClock(3600);
  await page.goto('/');
  await expect(app.text('Break finished')).toBeVisible();
  await expect(app.control('radio', 'Interrupted')).toHaveCount(0);
  await expect
    .poll(() =>
      storedRows(page, "SELECT 1 FROM marks WHERE name = 'feedbackOffered'"),
    )
    .toHaveLength(1);
  await page.reload();
  await expect(app.button('Suggest')).toBeVisible();
  expect(
    await storedRows(page, 'SELECT status, actualSec FROM sessions'),
  ).toEqual([{status: 'completed', actualSec: 180}]);
});

test('a double tap on Start makes one break, which keeps running', async ({
  app,
  page,
}) => {
  await app.begin();
  await app.press('Suggest');
  await app.button('Start').dblclick();
  await expect(app.button('Pause')).toBeVisible();
  expect(await storedRows(page, 'SELECT status FROM sessions')).toEqual([
    {status: 'running'},
  ]);
});

test('Back pauses a break and asks', async ({app, page}) => {
  await app.begin();
  await app.startSuggested();
  await page.goBack();
  await expect(app.text('Your break is paused')).toBeVisible();
  await app.press('Carry on');
  await expect(app.button('Pause')).toBeVisible();
});

test('a break can be taken with the network gone', async ({
  app,
  page,
  context,
}) => {
  await app.begin();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await app.startSuggested();
  await app.skipSeconds(180);
  await app.choose('Better');
  await app.press('Save');
  await expect(app.button('Suggest')).toBeVisible();
});

test('a second tab says that the app is open in another', async ({
  app,
  context,
}) => {
  await app.begin();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await app.page.close();
  await second.getByRole('button', {name: 'Try again'}).click();
  await expect(second.getByRole('button', {name: 'Suggest'})).toBeVisible();
});
