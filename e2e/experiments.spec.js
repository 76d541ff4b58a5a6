import {AWKWARD_TEXT} from '../test/records.js';
import {tour} from './support/access.js';
import {expect, test} from './support/index.js';
import {exportFile} from './support/records.js';
import {storedFiles, storedRows} from './support/storage.js';

const PRESET = 'A message will arrive that cannot wait a few minutes.';
const SKIP = 'Skip reflection, just rest';

const field = (app, name) => app.control('textbox', name);
const entries = (app) => app.page.getByTestId('experiment');

async function next(app, number) {
  await app.press('Next');
  await app.text(`Step ${number} of 5`).waitFor();
}

async function reachConcern(app) {
  await app.openTab('Experiments');
  await app.press('New experiment');
  await app.choose('Someone may need me');
  await next(app, 2);
}

async function restOn(app, concern) {
  await reachConcern(app);
  await field(app, 'Concern').pressSequentially(concern);
  await app.press(SKIP);
  await app.press('End early');
  await app.press('Skip');
}

async function swipeLeft(element) {
  const {mouse} = element.page();
  const {y, height} = await element.boundingBox();
  await mouse.move(280, y + height / 2);
  await mouse.down();
  await mouse.move(80, y + height / 2, {steps: 10});
  await mouse.up();
}

test('check 5: skipping the reflection starts the player', async ({
  app,
  page,
}) => {
  await app.begin();
  await reachConcern(app);
  await app.choose(PRESET);
  await app.press(SKIP);
  await expect(app.timer).toBeVisible();
  expect(
    await storedRows(
      page,
      'SELECT concern, state, status FROM experiments JOIN sessions ON sessions.id = sessionId',
    ),
  ).toEqual([{concern: PRESET, state: 'skippedReflection', status: 'running'}]);
});

test('check 6: an unclear outcome is counted in Review, and its words come back as typed', async ({
  app,
  page,
}) => {
  await app.begin();
  await reachConcern(app);
  await field(app, 'Concern').fill(AWKWARD_TEXT);
  await next(app, 3);
  await next(app, 4);
  await app.press('Start');
  await app.timer.waitFor();
  await app.skipSeconds(181);
  await app.press('Skip');
  await app.text('Step 5 of 5').waitFor();
  await app.choose('Unclear');
  await field(app, 'Note').fill('Hard to say');
  await app.press('Save');
  await expect(entries(app)).toContainText('Observed');
  expect(await entries(app).innerText()).toContain(AWKWARD_TEXT);

  await app.openTab('Review');
  await expect(page.getByTestId('experiments.outcomes.unclear')).toHaveText(
    'Unclear1',
  );
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(JSON.parse((await exportFile(app)).text).experiments).toMatchObject([
    {concern: AWKWARD_TEXT, outcome: 'unclear', observation: 'Hard to say'},
  ]);
});

test('check 7: swiping deletes one experiment, down to its bytes, and keeps its break', async ({
  app,
  page,
}) => {
  const onDisk = async (text) =>
    Buffer.concat(await storedFiles(page)).includes(text);
  await app.begin();
  await restOn(app, 'The zebra worry');
  await restOn(app, 'The otter worry');
  await app.openTab('Experiments');
  await expect(entries(app)).toHaveCount(2);
  expect(await onDisk('zebra')).toBe(true);

  await swipeLeft(entries(app).last());
  await app.press('Delete');

  await expect(entries(app)).toHaveText([/The otter worry/]);
  expect(await onDisk('zebra')).toBe(false);
  expect(
    await storedRows(page, 'SELECT experimentId FROM sessions ORDER BY rowid'),
  ).toEqual([{experimentId: null}, {experimentId: expect.any(String)}]);
});

test('a swipe that begins on Continue does not press it', async ({app}) => {
  const resume = app.button('Continue: Someone may need me');
  await app.begin();
  await reachConcern(app);
  await app.press('Back');
  await app.press('Back');
  await swipeLeft(resume);
  await app.press('Cancel');
  await resume.click();
  await expect(field(app, 'Barrier')).toHaveValue('Someone may need me');
});

tour('an experiment', async (app, check) => {
  await app.begin();
  await app.openTab('Experiments');
  await app.text('No experiments yet.').waitFor();
  await check('experiments-empty');
  await app.press('New experiment');
  await app.choose('Someone may need me');
  await check('experiment-barrier');
  await next(app, 2);
  await app.choose(PRESET);
  await check('experiment-concern');
  await next(app, 3);
  await field(app, 'Prediction').fill('Two urgent messages. '.repeat(10));
  await app.press('Next');
  await expect(app.text('Shorten it first')).toBeInViewport();
  await expect(field(app, 'Prediction')).toBeInViewport();
  await check('experiment-prediction');
  await field(app, 'Prediction').fill('Two urgent messages');
  await next(app, 4);
  await app.press('Choose a different break');
  await check('experiment-break');
  await app.press('Start');
  await app.press('End early');
  await app.press('Skip');
  await app.choose('No change');
  await check('experiment-observation');
  await app.press('Later');
  await entries(app).waitFor();
  await check('experiments');
  await app.press(`Delete: ${PRESET}`);
  await app.button('Delete').waitFor();
  await check('experiments-delete');
});
