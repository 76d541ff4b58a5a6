import {tour} from './support/access.js';
import {expect, test} from './support/index.js';
import {storedRows} from './support/storage.js';
import {unlock} from './support/unlock.js';

test('check 2: a locked duration opens Unlock and starts no session', async ({
  app,
  page,
}) => {
  await app.begin();
  await app.choose('15 min');
  await expect(app.control('heading', 'Unlock')).toBeVisible();
  await expect(app.text('Test purchase')).toBeVisible();
  expect(await storedRows(page, 'SELECT id FROM sessions')).toEqual([]);
  await app.press('Back');
  await expect(app.control('radio', '3 min')).toBeChecked();
});

test('the unlock opens long breaks, also after a restart', async ({
  app,
  page,
}) => {
  await app.begin();
  await unlock(app);
  await page.reload();
  await app.choose('15 min');
  await expect(app.control('radio', '15 min')).toBeChecked();
});

tour('the unlock', async (app, check) => {
  const buy = async (outcome, answer) => {
    await app.page.evaluate(
      (billing) => {
        globalThis.standIns = {billing};
      },
      {outcome},
    );
    await app.press('Unlock');
    await expect(app.text(answer)).toBeInViewport();
    await check(`unlock-${outcome}`);
  };
  await app.begin();
  await app.openTab('Settings');
  await app.press('Restore purchase');
  await expect(app.text('No purchase was found')).toBeInViewport();
  await check('unlock-settings');
  await app.press('See the unlock');
  await app.text('No charge').waitFor();
  await check('unlock');
  await buy('cancelled', 'You were not charged');
  await buy('failed', 'The purchase failed');
  await buy('purchased', 'Unlocked. Thank you.');
});

test('the browser’s Back returns from Unlock and Ask AI to Now', async ({
  app,
  page,
}) => {
  await app.begin();
  await app.choose('15 min');
  await app.button('Unlock').waitFor();
  await page.goBack();
  await app.press('Suggest');
  await app.press('Ask AI');
  await app.button('Sign in').waitFor();
  await page.goBack();
  await expect(app.button('Another')).toBeVisible();
});
