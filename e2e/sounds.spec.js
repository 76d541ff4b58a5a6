import {tour} from './support/access.js';
import {expect, test} from './support/index.js';
import {unlock} from './support/unlock.js';

/** The file and volume of each player that is playing. */
const expectPlaying = (page, players) =>
  expect
    .poll(() =>
      page
        .locator('video')
        .evaluateAll((all) =>
          all
            .filter(({paused, currentTime}) => !paused && currentTime > 0)
            .map(
              ({src, volume}) =>
                `${src.match(/static\/([a-z]+)/)[1]} ${volume}`,
            ),
        ),
    )
    .toEqual(players);

async function startWithRain(app) {
  await app.begin();
  await unlock(app);
  await app.startSuggested();
  await app.choose('Rain');
}

test('rain plays on two players half a clip apart, stops on pause and ends in the chime', async ({
  app,
  page,
}) => {
  await startWithRain(app);
  await expectPlaying(page, ['rain 1', 'rain 1']);
  const apart = await page
    .locator('video[loop]')
    .evaluateAll(([a, b]) => (b.currentTime - a.currentTime) / a.duration);
  expect(apart).toBeCloseTo(0.5, 1);

  await app.press('Pause');
  await expectPlaying(page, []);
  await app.choose('Water');
  await app.press('Resume');
  await expectPlaying(page, ['water 1', 'water 1']);

  await page
    .locator('video[src*="chime"]')
    .evaluate((chime) =>
      chime.addEventListener('play', () => (globalThis.chimed = true)),
    );
  const [minutes, seconds] = (await app.timer.textContent()).split(':');
  await app.skipSeconds(60 * minutes + Number(seconds) - 2);
  await expect.poll(() => page.evaluate(() => globalThis.chimed)).toBe(true);
  await expect(page.locator('video')).toHaveCount(0);
});

test('rain that the browser refuses after a reload starts at the next touch', async ({
  app,
  page,
}) => {
  await startWithRain(app);
  await expectPlaying(page, ['rain 1', 'rain 1']);
  await page.addInitScript(() => {
    const {play} = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function refuse() {
      this.dataset.refused = true;
      return Promise.reject(new DOMException('', 'NotAllowedError'));
    };
    addEventListener('pointerdown', () =>
      Object.assign(HTMLMediaElement.prototype, {play}),
    );
  });
  await page.reload();
  await expect(page.locator('video[data-refused]')).toHaveCount(2);
  await app.stepText.click();
  await expectPlaying(page, ['rain 1', 'rain 1']);
});

test('a silent break fetches no sound and mounts no player', async ({
  app,
  page,
}) => {
  const fetched = [];
  page.on('request', (request) => fetched.push(request.url()));
  await app.begin();
  await app.toggle('Silence');
  await app.startSuggested();
  await app.skipSeconds(178);
  await app.button('Skip').waitFor();
  await expect(page.locator('video')).toHaveCount(0);
  expect(fetched.filter((url) => url.endsWith('.m4a'))).toEqual([]);
});

tour('the sound choice', async (app, check) => {
  await startWithRain(app);
  await expect(app.page.locator('video')).toHaveCount(3);
  await check('player-rain');
  await app.choose('Silent');
  await app.text('off in silent mode').scrollIntoViewIfNeeded();
  await check('player-silent-unlocked');
});
