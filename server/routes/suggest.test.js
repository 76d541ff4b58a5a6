import {ACTIONS, findAction} from '../../src/content/catalogue.js';
import {CANDIDATES, PAYLOAD, serve} from '../../test/server.js';

test('with no model, the best match answers and the reason says how', async () => {
  const ask = await (await serve()).asker();
  const {body} = await ask({
    question: 'Sore wrists!',
    candidates: ['even-breath', 'wrist-turns'].map(
      (id) => findAction(id).title,
    ),
  });
  expect(body).toEqual({
    actionId: 'wrist-turns',
    reason: 'Matched by keywords: you wrote “sore” and “wrists”.',
    quotaLeft: 19,
  });
});

test('a question that matches nothing is not passed off as a match', async () => {
  const ask = await (await serve()).asker();
  expect((await ask({...PAYLOAD, question: '休憩 ???'})).body).toMatchObject({
    actionId: CANDIDATES[0].id,
    reason: expect.stringMatching(/^Nothing was matched by keywords/),
  });
});

test('500 characters are accepted, however many bytes they take', async () => {
  const ask = await (await serve()).asker();
  const question = '👩🏽‍❤️‍💋‍👨🏿'.repeat(500);
  expect((await ask({...PAYLOAD, question})).status).toBe(200);
});

const sixTitles = ACTIONS.slice(0, 6).map(({title}) => title);

test.each([
  ['bad JSON', '{"question": ', 400, 'json'],
  ['501 characters', {question: 'a'.repeat(501)}, 400, 'question'],
  ['a blank question', {question: ' \n'}, 400, 'question'],
  ['a question that is not text', {question: 7}, 400, 'question'],
  ['6 candidates', {candidates: sixTitles}, 400, 'candidates'],
  ['no candidates', {candidates: []}, 400, 'candidates'],
  ['candidates that are no list', {candidates: 'abc'}, 400, 'candidates'],
  ['an unknown title', {candidates: ['constructor']}, 400, 'unknownTitle'],
  ['a field too many', {history: []}, 400, 'shape'],
  ['a huge body', {question: 'a'.repeat(40_000)}, 413, 'tooLarge'],
])('%s is refused and costs no quota', async (_, fault, status, error) => {
  const ask = await (await serve()).asker();
  expect(
    await ask(typeof fault === 'string' ? fault : {...PAYLOAD, ...fault}),
  ).toMatchObject({status, body: {error, message: expect.any(String)}});
  expect((await ask()).body.quotaLeft).toBe(19);
});
