import {ACTIONS} from '../src/content/catalogue.js';
import {PRIVATE, QUESTION, visitEveryFeature} from './support/everyFeature.js';
import {HEALTH_MARKS} from './support/health.js';
import {expect, test} from './support/index.js';
import {linesOf, recordTraffic} from './support/traffic.js';

test('with every feature used, only sign-in and the confirmed question leave the device', async ({
  app,
  page,
  baseURL,
}) => {
  test.slow();
  const traffic = recordTraffic(page, baseURL);
  const logged = [];
  page.on('console', (message) => logged.push(message.text()));
  await visitEveryFeature(app);
  await app.button('Accept').waitFor();

  expect(linesOf(traffic.sent())).toEqual([
    'POST /auth/signin',
    'POST /ai/suggest',
  ]);
  const [signIn, asked] = traffic.sent().map(({body}) => JSON.parse(body));
  expect(Object.keys(signIn)).toEqual(['email', 'accessCode']);
  expect(asked).toEqual({question: QUESTION, candidates: expect.any(Array)});
  expect(ACTIONS.map(({title}) => title)).toEqual(
    expect.arrayContaining(asked.candidates),
  );
  const everything = JSON.stringify([traffic.all, logged]);
  expect(everything).not.toContain(PRIVATE);
  expect(everything).not.toMatch(HEALTH_MARKS);
});
