import {visitEveryFeature} from './support/everyFeature.js';
import {expect, test} from './support/index.js';
import {KeyboardUser} from './support/KeyboardUser.js';

test('every feature works by keyboard, 320 points wide, at 200% text', async ({
  app: {page},
}) => {
  test.slow();
  const app = new KeyboardUser(page);
  await page.setViewportSize({width: 320, height: 640});
  await app.setTextScale(2);
  await visitEveryFeature(app);
  await expect(app.button('Accept')).toBeVisible();
  expect([...new Set(app.faults)]).toEqual([]);
});
