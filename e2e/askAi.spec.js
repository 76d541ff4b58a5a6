import {tour} from './support/access.js';
import {expect, test} from './support/index.js';
import {signIn} from './support/signIn.js';
import {linesOf, recordTraffic} from './support/traffic.js';

async function openAskAi(app) {
  await app.begin();
  await app.press('Suggest');
  await app.press('Ask AI');
  const question = app.control('textbox', 'Question');
  await question.waitFor();
  return {
    question,
    preview: app.page.getByTestId('ai-payload'),
    result: app.page.getByTestId('ai-result'),
  };
}

test('check 8: nothing is sent before Send, the body is the preview, and offline is said', async ({
  app,
  context,
  baseURL,
}) => {
  const {sent} = recordTraffic(app.page, baseURL);
  const {question, preview, result} = await openAskAi(app);
  await question.fill('Sore wirsts <b>again</b>');
  await signIn(app);
  await preview.waitFor();
  await app.skipSeconds(120);
  expect(linesOf(sent())).toEqual(['POST /auth/signin']);

  await context.setOffline(true);
  await expect(app.text("You're offline.")).toBeVisible();
  await app.press('Send');
  await expect(app.text("You're offline.")).toBeVisible();
  await context.setOffline(false);
  await expect(app.text("You're offline.")).toBeHidden();
  expect(sent()).toHaveLength(1);

  const [shown, ...candidates] = (await preview.innerText()).split('\n');
  await app.press('Send');
  await expect(result).toContainText(/Matched by keywords.*“wirsts”/);
  await expect(result).toContainText('19 AI requests left today.');
  expect(shown).toBe('Sore wirsts <b>again</b>');
  expect(sent()[1].body).toBe(JSON.stringify({question: shown, candidates}));

  await app.press('Start');
  await expect(app.timer).toBeVisible();
  await expect(app.control('heading', candidates[0])).toBeVisible();
  expect(linesOf(sent())).toEqual(['POST /auth/signin', 'POST /ai/suggest']);
});

tour('Ask AI', async (app, check) => {
  const {question, preview, result} = await openAskAi(app);
  await app.press('Sign in');
  await app.text('Enter an address').waitFor();
  await check('ask-signed-out');
  await signIn(app);
  await question.fill('My chest hurts and I can’t breathe');
  await expect(app.page.getByTestId('urgent-help')).toBeInViewport();
  await check('ask-urgent');
  await question.fill('Stiff neck after a morning of calls');
  await preview.waitFor();
  await check('ask-preview');
  await app.press('Send');
  await expect(app.text('Suggested for you')).toBeInViewport();
  await check('ask-answer');
  await app.page.route('/ai/suggest', (route) => route.fulfill({status: 502}));
  await app.press('Send');
  await expect(result).toContainText('Local suggestion');
  await check('ask-local');
});
