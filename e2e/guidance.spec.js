import {findAction} from '../src/content/catalogue.js';
import {pace} from '../src/rules/pacing.js';
import {expect, test} from './support/index.js';

const BREATHING = findAction('longer-out-breath');

/** Runs in the page: a speech engine with one local voice, which keeps what it is given. */
function installVoice() {
  globalThis.spoken = [];
  globalThis.SpeechSynthesisUtterance = class {};
  speechSynthesis.getVoices = () => [
    {voiceURI: 'local', name: 'local', lang: 'en-GB', localService: true},
  ];
  speechSynthesis.speak = (utterance) => {
    globalThis.spoken.push(utterance.text);
    utterance.onstart({});
  };
}

test('the voice reads the step that is on screen', async ({app, page}) => {
  const spoken = () => page.evaluate(() => globalThis.spoken);
  await page.addInitScript(installVoice);
  await app.begin();
  await app.holdClock();
  await app.startSuggested();
  const first = await app.stepText.textContent();
  await app.choose('Voice');
  await expect.poll(spoken).toEqual([first]);

  await app.holdClock(60);
  await expect(app.stepText).not.toHaveText(first);
  await expect.poll(spoken).toEqual([first, await app.stepText.textContent()]);
});

test('with no voice, the player says so and goes on in text', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => (speechSynthesis.getVoices = () => []));
  await app.begin();
  await app.startSuggested();
  await app.choose('Voice');
  await expect(app.text('No voice is available')).toBeVisible();
  await expect(app.control('radio', 'Text')).toBeChecked();
});

test('with reduced motion the ring shows true progress and the pacer tells in from out', async ({
  app,
  page,
}) => {
  const word = page.getByTestId('dial-word');
  const pacer = page.getByTestId('pacer');
  const shareOfRing = () =>
    page.getByTestId('ring-arc').evaluate((arc) => {
      const {strokeDasharray, strokeDashoffset} = getComputedStyle(arc);
      return 1 - parseFloat(strokeDashoffset) / parseFloat(strokeDasharray);
    });
  await page.emulateMedia({reducedMotion: 'reduce'});
  await app.begin();
  await app.holdClock();
  await app.findOffer(BREATHING.title);
  await app.press('Start');
  await app.timer.waitFor();

  const {startSec, breath} = pace(BREATHING.script, 3).find(
    (step) => step.breath,
  );
  await app.holdClock(startSec);
  await expect(word).toHaveText('Breathe in');
  const full = await pacer.boundingBox();
  await app.holdClock(breath.inSec);
  await expect(word).toHaveText('Breathe out');
  expect((await pacer.boundingBox()).width).toBeLessThan(full.width * 0.7);
  await expect
    .poll(shareOfRing)
    .toBeCloseTo((startSec + breath.inSec) / 180, 3);
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});
