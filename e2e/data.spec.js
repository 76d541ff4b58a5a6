import {readFileSync} from 'node:fs';
import {AWKWARD_TEXT} from '../test/records.js';
import {tour} from './support/access.js';
import {expect, test} from './support/index.js';
import {exportFile, importFile, pickForImport} from './support/records.js';
import {storedFiles} from './support/storage.js';

const SAMPLE = readFileSync(
  new URL('../test/fixtures/export-v1.json', import.meta.url),
);

test('check 12: an export holds every record, and brings them back after "Delete all data"', async ({
  app,
  page,
}) => {
  await app.begin();
  await app.openTab('Experiments');
  await app.press('New experiment');
  await app.choose('Unfinished tasks');
  await app.press('Skip reflection, just rest');
  await app.press('End early');
  await app.type('Note', AWKWARD_TEXT);
  await app.press('Save');

  const {name, text} = await exportFile(app);
  const file = JSON.parse(text);
  expect(name).toBe('workday-break-2027-01-13.json');
  expect(file).toMatchObject({
    formatVersion: 1,
    sessions: [{status: 'endedEarly', experimentId: file.experiments[0].id}],
    feedback: [{sessionId: file.sessions[0].id, note: AWKWARD_TEXT}],
    experiments: [{barrier: 'Unfinished tasks', state: 'skippedReflection'}],
  });

  await app.press('Delete all data');
  await app.press('Delete everything');
  await app.press('Accept');
  const bytes = Buffer.concat(await storedFiles(page));
  expect(
    ['DROP TABLE', 'Unfinished'].filter((words) => bytes.includes(words)),
  ).toEqual([]);
  await app.openTab('Review');
  await expect(app.text('No breaks recorded this week.')).toBeVisible();

  await importFile(app, text);
  await pickForImport(app, text);
  await expect(app.text('nothing has changed')).toBeVisible();
  expect(JSON.parse((await exportFile(app)).text)).toEqual({
    ...file,
    exportedAt: expect.any(String),
  });
});

tour('export, import and delete', async (app, check) => {
  await app.begin();
  await pickForImport(app, SAMPLE.subarray(0, 500));
  await app.text('not valid JSON').scrollIntoViewIfNeeded();
  await check('data-refused');
  await importFile(app, SAMPLE);
  await check('data-imported');
  await app.press('Delete all data');
  await app.button('Delete everything').waitFor();
  await check('data-delete');
});
