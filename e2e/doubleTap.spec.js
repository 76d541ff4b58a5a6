import {expect, test} from './support/index.js';

test.use({hasTouch: true});

/** Two taps 150 ms apart by their timestamps. The second lands once `next` has come under the finger. */
async function doubleTap(control, next) {
  const page = control.page();
  const browser = await page.context().newCDPSession(page);
  const {x, y, width, height} = await control.boundingBox();
  const point = {x: x + width * 0.75, y: y + height * 0.2};
  const tapAt = async (timestamp) => {
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [point],
      timestamp,
    });
    await browser.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
  };
  const firstSec = Date.now() / 1000;
  await tapAt(firstSec);
  await next.waitFor();
  expect(
    await next.evaluate(
      (element, at) => element.contains(document.elementFromPoint(at.x, at.y)),
      point,
    ),
  ).toBe(true);
  await tapAt(firstSec + 0.15);
}

test('the second tap of a double tap does not press what the first brought up', async ({
  app,
}) => {
  await app.begin({time: null});
  await app.press('Wind down (3 min)');
  await doubleTap(app.button('Start'), app.button('End early'));
  await app.press('Pause');
  await expect(app.button('Resume')).toBeVisible();
});
