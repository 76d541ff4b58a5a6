import {at, MESSY_WEEK} from '../test/healthSamples.js';
import {tour} from './support/access.js';
import {nightRow} from './support/health.js';

tour('the health panel', async (app, check) => {
  const bringUp = (testId) =>
    app.page
      .getByTestId(testId)
      .evaluate((element) => element.scrollIntoView());
  await app.begin({
    time: at('17 20:00'),
    standIns: {health: {samples: {...MESSY_WEEK, platform: 'ios'}}},
  });
  await app.openTab('Review');
  await app.press('Show sleep and heart data');
  await app.button('Allow').waitFor();
  await check('health-question');
  await app.press('Allow');

  await nightRow(app, '2027-01-16').click();
  await nightRow(app, '2027-01-13').click();
  await app.page.getByTestId('heart-curve').waitFor();
  await app.page.getByTestId('health-trends').locator('svg').first().waitFor();
  await bringUp('night-2027-01-13');
  await check('health-night');

  await app.press('Previous week');
  await app.press('Open health settings');
  await check('health-empty');
});
