import fc from 'fast-check';
import {ACTIONS} from '../content/catalogue.js';
import {actionsTitled, draftPayload, readPayload} from './aiRequest.js';
import {rankByQuestion} from './keywordMatch.js';

const best = (question, actions = ACTIONS) =>
  rankByQuestion(question, actions)[0].action;

test.each([
  'sore wrists',
  'SORE WRISTS!!!',
  'sore wirsts',
  'sore rists',
  'sor wrsits',
  'soar wristss',
  'my wrist’s sore 😩',
])('%j brings up the hand actions', (question) => {
  const {candidates} = draftPayload(question, ACTIONS);
  expect(actionsTitled(candidates.slice(0, 3))).toMatchObject(
    Array(3).fill({kind: 'hands'}),
  );
});

test.each([
  ['my eyes are so tired', 'eyes'],
  ['stiff nekc', 'neck'],
  ['I need energy', 'standing'],
  ['zoom fatigue', 'eyes'],
  ['forearms feel tight after coding all day', 'hands'],
  ['sholders are aching', 'neck'],
  ['lower back is killing me', 'back'],
  ['feeling really anxous', 'breath'],
  ['been sitting all day, need to move', 'standing'],
])('%j is answered with an action for %s', (question, kind) => {
  expect(best(question).kind).toBe(kind);
});

test('"back to back meetings" is not about the back', () => {
  expect(best('back-to-back meetings').kind).not.toBe('back');
});

test('small words decide only between near equals', () => {
  expect(best('before a call').id).toBe('before-talking');
  expect(best('after a call').id).toBe('after-talking');
  expect(best('sore jaw after all that').id).toBe('soft-jaw');
});

test('a word that only looks like a keyword matches nothing', () => {
  expect(rankByQuestion('bank deck fight', ACTIONS)[0].words).toEqual([]);
});

test('no action is crowded out: each is a candidate for its own keywords', () => {
  const missed = ACTIONS.filter(
    ({title, keywords}) =>
      !draftPayload(keywords, ACTIONS).candidates.includes(title),
  );
  expect(missed.map(({id}) => id)).toEqual([]);
});

test('whatever is typed, the server accepts the payload and ranks the same action first', () => {
  const word = fc.oneof(
    fc.constantFrom(...ACTIONS.flatMap(({keywords}) => keywords.split(' '))),
    fc.string({unit: 'binary'}),
    fc.string(),
  );
  fc.assert(
    fc.property(
      fc.array(word),
      fc.subarray(ACTIONS, {minLength: 1}),
      (words, fitting) => {
        const payload = draftPayload(`${words.join(' ')}? `, fitting);
        const sent = actionsTitled(payload.candidates);
        expect(readPayload(payload)).toEqual(payload);
        expect(sent).toHaveLength(Math.min(5, fitting.length));
        expect(sent.every((action) => fitting.includes(action))).toBe(true);
        expect(best(payload.question, sent)).toBe(sent[0]);
      },
    ),
  );
});

test.each([
  ['so sleepy', 'sleepy'],
  ["can't focus", 'focus'],
])('%j is answered with an action meant for %j', (question, keyword) => {
  expect(best(question).keywords).toContain(keyword);
});
