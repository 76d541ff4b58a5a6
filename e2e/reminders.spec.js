import {tour} from './support/access.js';
import {expect, test} from './support/index.js';
import {
  addReminder,
  notifications,
  SCREEN_BREAK,
  timeField,
} from './support/reminders.js';

const MINUTE = 60;
const DAY = 24 * 60 * MINUTE;

const nextDay = async (app) =>
  (await notifications(app, 'pending')).sort((a, b) => a.atMs - b.atMs)[0]?.data
    .day;

async function remindInTenMinutes(app) {
  await app.begin();
  await app.openTab('Settings');
  await app.toggle('Notifications');
  await addReminder(app, SCREEN_BREAK, '10:10');
  await expect.poll(() => nextDay(app)).toBe('2027-01-13');
}

test('a reminder arrives, and a tap opens its action ready to start', async ({
  app,
  page,
}) => {
  await remindInTenMinutes(app);
  await app.skipSeconds(11 * MINUTE);
  expect(await notifications(app, 'delivered')).toMatchObject([
    {title: SCREEN_BREAK},
  ]);
  await page.evaluate(() => globalThis.localNotifications.tapLatest());
  await expect(app.actionTitle).toHaveText(SCREEN_BREAK);
  await expect(app.button('Start')).toBeVisible();
});

test("check 9: no reminder arrives once today's plan is paused, and tomorrow's does", async ({
  app,
  page,
}) => {
  await remindInTenMinutes(app);
  await app.openTab('Now');
  await app.press("Pause today's plan");
  await app.press('Caregiving');
  await expect(app.text('Thu 14 Jan at 10:10')).toBeVisible();
  await app.skipSeconds(11 * MINUTE);
  expect(await notifications(app, 'delivered')).toEqual([]);

  await page.reload();
  await expect(app.text('paused until midnight')).toBeVisible();
  await expect.poll(() => nextDay(app)).toBe('2027-01-14');
  await app.skipSeconds(DAY);
  expect(await notifications(app, 'delivered')).toMatchObject([
    {title: SCREEN_BREAK, data: {day: '2027-01-14'}},
  ]);
  await expect(app.button("Pause today's plan")).toBeVisible();
});

test("the player's offer turns on the notification for a break's end", async ({
  app,
}) => {
  await app.begin();
  await app.startSuggested();
  await app.press('Turn on notifications');
  await expect(app.text('a locked phone')).toBeHidden();
  await app.setVisible(false);
  await app.skipSeconds(3 * MINUTE);
  expect(await notifications(app, 'delivered')).toMatchObject([
    {title: 'Your break is over'},
  ]);
});

tour('setting and pausing reminders', async (app, check) => {
  await app.begin({standIns: {notifications: {permission: 'denied'}}});
  await app.startSuggested();
  await app.button('Turn on notifications').waitFor();
  await expect(app.text('Stop if uncomfortable')).toBeInViewport({ratio: 1});
  await expect(app.stepText).toBeInViewport();
  await check('locked-phone-note');
  await app.press('End early');
  await app.press('Skip');

  await app.openTab('Settings');
  await addReminder(app, SCREEN_BREAK, '10:10');
  await expect(app.text('Allow in system settings')).toBeVisible();
  await check('reminders-denied');
  await app.page.evaluate(() => delete globalThis.standIns);
  await app.toggle('Notifications');
  await app.press('Add a reminder');
  await app.press('Time with your breath');
  await check('reminder-action');
  await app.press('Work wind-down');
  await timeField(app).clear();
  await app.press('Save');
  await app.text('Enter a time').waitFor();
  await timeField(app).fill('18:15');
  await check('reminder-form');
  await app.press('Save');
  await app.control('switch', 'Work wind-down').waitFor();
  await check('reminders');

  await app.openTab('Now');
  await app.press("Pause today's plan");
  await app.button('No time').waitFor();
  await check('plan-pause');
  await app.press('No time');
  await expect(app.text('paused until midnight')).toBeInViewport();
  await check('plan-paused');
});
