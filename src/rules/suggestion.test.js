import fc from 'fast-check';
import {ACTIONS} from '../content/catalogue.js';
import {ALL_MINUTES, CONTEXTS, DECISIONS} from '../variables/enums.js';
import {
  findWaysOut,
  offerByName,
  rankOffers,
  shorterOfKind,
} from './suggestion.js';

const action = (id, facts) => ({
  id,
  kind: 'eyes',
  contexts: ['desk'],
  seated: true,
  silentOk: true,
  premium: false,
  durationsMin: [1, 3],
  ...facts,
});
const wish = (facts) => ({
  minutes: 3,
  seated: false,
  silence: false,
  context: null,
  unlocked: false,
  decisions: {},
  ...facts,
});
const NO_HISTORY = {worseCounts: {}, lastStartedId: null};
const offered = (actions, facts, history) =>
  rankOffers(actions, wish(facts), {...NO_HISTORY, ...history}).map((offer) =>
    [offer.action.id, offer.minutes, offer.shorter].filter(Boolean).join(' '),
  );

describe('the filter', () => {
  const actions = [
    action('plain'),
    action('walk', {seated: false}),
    action('hum', {silentOk: false}),
    action('paid', {premium: true}),
    action('long', {durationsMin: [5, 10]}),
  ];

  test.each([
    [{}, ['plain 3', 'walk 3', 'hum 3']],
    [{seated: true}, ['plain 3', 'hum 3']],
    [{silence: true}, ['plain 3', 'walk 3']],
    [{unlocked: true}, ['plain 3', 'walk 3', 'hum 3', 'paid 3']],
    [{decisions: {plain: 'pause', walk: 'keep'}}, ['walk 3', 'hum 3']],
    [{minutes: 10, unlocked: true}, ['long 10']],
    [{minutes: 10}, ['long 5 nearest']],
    [{minutes: 2, seated: true, silence: true}, ['plain 1 nearest']],
  ])('with %j offers %j', (facts, offers) => {
    expect(offered(actions, facts)).toEqual(offers);
  });

  test('offers a shortened action at its next shorter duration, and unchanged at its shortest', () => {
    const decisions = {plain: 'shorten'};
    expect(offered(actions, {decisions})[0]).toBe('plain 1 decided');
    expect(offered(actions, {decisions, minutes: 1})[0]).toBe('plain 1');
  });
});

describe('the order', () => {
  const actions = [
    action('a'),
    action('b'),
    action('c', {contexts: ['shift']}),
    action('d'),
  ];

  test.each([
    [null, {}, 'abcd'],
    [null, {lastStartedId: 'b'}, 'cdab'],
    [null, {lastStartedId: 'no longer in the library'}, 'abcd'],
    [null, {lastStartedId: 'b', worseCounts: {c: 2, d: 1}}, 'abdc'],
    ['shift', {worseCounts: {c: 9, a: 1}}, 'cbda'],
  ])('for context %s and history %j is %s', (context, history, order) => {
    expect(offered(actions, {context}, history).map(([id]) => id)).toEqual([
      ...order,
    ]);
  });
});

test('with nothing to offer, it names the setting and the paused action in the way', () => {
  const actions = [action('plain'), action('walk', {seated: false})];
  const stuck = wish({
    seated: true,
    silence: true,
    decisions: {plain: 'pause'},
  });
  expect(offered(actions, stuck)).toEqual([]);
  expect(findWaysOut(actions, stuck)).toEqual({
    settings: ['seated'],
    pausedAction: actions[0],
  });
});

test('Shorten names a shorter action of the same kind only for one with a single duration', () => {
  const actions = [
    action('fixed', {durationsMin: [3]}),
    action('other kind', {kind: 'neck', durationsMin: [2]}),
    action('for another time', {contexts: ['shift']}),
    action('kin'),
  ];
  expect(shorterOfKind(actions, actions[0], wish())).toMatchObject({
    action: {id: 'kin'},
    minutes: 1,
  });
  expect(shorterOfKind(actions, actions[2], wish())).toBeNull();
});

test.each([
  [1, 2],
  [3, 2],
  [5, 5],
])('an action asked for by name at %i min is offered at %i', (minutes, at) => {
  expect(
    offerByName(action('a', {durationsMin: [2, 5]}), wish({minutes})).minutes,
  ).toBe(at);
});

test('no suggestion from the real library breaks the filter', () => {
  const anyId = fc.constantFrom(...ACTIONS.map(({id}) => id));
  const anyWish = fc.record({
    minutes: fc.constantFrom(...ALL_MINUTES),
    seated: fc.boolean(),
    silence: fc.boolean(),
    context: fc.constantFrom(null, ...CONTEXTS),
    unlocked: fc.boolean(),
    decisions: fc.oneof(
      fc.dictionary(anyId, fc.constantFrom(...DECISIONS)),
      fc
        .subarray(ACTIONS, {minLength: ACTIONS.length - 3})
        .map((most) => Object.fromEntries(most.map(({id}) => [id, 'pause']))),
    ),
  });
  const anyHistory = fc.record({
    worseCounts: fc.dictionary(anyId, fc.nat(5)),
    lastStartedId: fc.option(anyId),
  });
  const breaches = (asked, {action: one, minutes, shorter}) =>
    !one.durationsMin.includes(minutes) ||
    minutes > asked.minutes ||
    (minutes < asked.minutes && !shorter) ||
    (asked.seated && !one.seated) ||
    (asked.silence && !one.silentOk) ||
    (!asked.unlocked && (one.premium || minutes > 5)) ||
    asked.decisions[one.id] === 'pause';

  fc.assert(
    fc.property(anyWish, anyHistory, (asked, history) => {
      const offers = rankOffers(ACTIONS, asked, history);
      expect(offers.filter((offer) => breaches(asked, offer))).toEqual([]);
      expect(new Set(offers.map((offer) => offer.action)).size).toBe(
        offers.length,
      );
    }),
    {numRuns: 1000},
  );
});
