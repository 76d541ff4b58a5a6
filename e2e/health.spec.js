import {readFileSync} from 'node:fs';
import {MESSY_WEEK} from '../test/healthSamples.js';
import {allowHealth, HEALTH_MARKS, nightRow} from './support/health.js';
import {expect, test} from './support/index.js';
import {storedFiles} from './support/storage.js';

test('check 11: with health access denied, Review has no panel and breaks still work', async ({
  app,
  page,
}) => {
  await app.begin({standIns: {health: {permission: 'denied'}}});
  await allowHealth(app);
  await expect(app.control('switch', 'Health access')).not.toBeChecked();
  await app.openTab('Review');
  await expect(app.button('Open health settings')).toBeVisible();
  await expect(page.getByTestId('health-panel')).toHaveCount(0);

  await app.openTab('Now');
  await app.startSuggested();
  await app.skipSeconds(181);
  await expect(app.button('Skip')).toBeVisible();
});

test('the browser’s nights are marked as samples, and go when access is switched off', async ({
  app,
  page,
}) => {
  await app.begin();
  await allowHealth(app);
  await page.reload();
  await app.openTab('Review');
  await expect(page.getByTestId('health-panel')).toContainText(
    /Sample nights.*Tue–Wed 13 Jan/,
  );
  await app.openTab('Settings');
  await app.toggle('Health access');
  await app.openTab('Review');
  await expect(app.button('Show sleep and heart data')).toBeVisible();
  await expect(page.getByTestId('health-panel')).toHaveCount(0);
});

test('no health value reaches the database, storage, export, log or network', async ({
  app,
  page,
  baseURL,
}) => {
  const said = [];
  const requests = [];
  page.on('console', (message) => said.push(message.text()));
  page.on('request', (request) => requests.push(request));
  await app.begin({
    standIns: {health: {permission: 'granted', samples: MESSY_WEEK}},
  });
  await allowHealth(app);
  await app.openTab('Review');
  await nightRow(app, '2027-01-13').press('Enter');
  await expect(page.getByTestId('health-panel')).toContainText(
    /41\.7 ms.*highest 66 bpm.*Wristband/,
  );

  await app.openTab('Now');
  await app.startSuggested();
  await app.press('End early');
  await app.press('Skip');
  await app.openTab('Settings');
  const download = page.waitForEvent('download');
  await app.press('Export as JSON');
  const exported = readFileSync(await (await download).path(), 'utf8');
  expect(JSON.parse(exported).sessions).toHaveLength(1);

  const places = {
    exported,
    database: Buffer.concat(await storedFiles(page)).toString('latin1'),
    storage: JSON.stringify([
      await page.context().storageState({indexedDB: true}),
      await page.evaluate(() => ({...sessionStorage})),
    ]),
    log: said.join(),
    network: JSON.stringify(
      requests.map((request) => [request.url(), request.headers()]),
    ),
  };
  for (const [place, content] of Object.entries(places)) {
    expect(content, place).not.toMatch(HEALTH_MARKS);
  }
  const isOwnFile = (request) =>
    request.method() === 'GET' &&
    request.url().startsWith(baseURL) &&
    !request.url().includes('?');
  expect(
    requests
      .filter((request) => !isOwnFile(request))
      .map((request) => request.url()),
  ).toEqual([]);
});
