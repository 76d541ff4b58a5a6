import {readFileSync} from 'node:fs';
import RELEASED from '../../test/releasedActions.json';
import {filterOffers} from '../rules/suggestion.js';
import {
  ACTION_KINDS,
  ALL_MINUTES,
  CONTEXTS,
  FREE_MINUTES,
  LONG_MINUTES,
  SCREEN_BREAK_ID,
  WIND_DOWN_ID,
} from '../variables/enums.js';
import {ACTIONS, findAction} from './catalogue.js';

const LIBRARY = ACTIONS.filter(({id}) => id !== WIND_DOWN_ID);
const FREE = LIBRARY.filter(({premium}) => !premium);
const PREMIUM = LIBRARY.filter(({premium}) => premium);

const repeated = (values) =>
  values.filter((value, index) => values.indexOf(value) !== index);

const mixes = (durations, unlocked) =>
  durations.flatMap((minutes) =>
    CONTEXTS.flatMap((context) =>
      [true, false].flatMap((seated) =>
        [true, false].map((silence) => ({
          minutes,
          context,
          seated,
          silence,
          unlocked,
          decisions: {},
        })),
      ),
    ),
  );
const FREE_MIXES = mixes(FREE_MINUTES, false);
const LONG_MIXES = mixes(LONG_MINUTES, true);

const matches = (wish, actions = LIBRARY) =>
  filterOffers(actions, wish).filter(
    ({action, shorter}) => !shorter && action.contexts.includes(wish.context),
  );

describe('the library', () => {
  it('has at least 32 free and 18 premium actions', () => {
    expect(FREE.length).toBeGreaterThanOrEqual(32);
    expect(PREMIUM.length).toBeGreaterThanOrEqual(18);
  });

  it('has every kind in both tiers', () => {
    for (const tier of [FREE, PREMIUM]) {
      expect(new Set(tier.map(({kind}) => kind))).toEqual(
        new Set(ACTION_KINDS),
      );
    }
  });

  it('gives Seated and Silence something to leave out at every free duration', () => {
    for (const minutes of FREE_MINUTES) {
      const offered = FREE.filter(({durationsMin}) =>
        durationsMin.includes(minutes),
      );
      expect(offered.map(({seated}) => seated)).toContain(false);
      expect(offered.map(({silentOk}) => silentOk)).toContain(false);
    }
  });

  it('matches every free mix of inputs with 3 actions or more', () => {
    expect(FREE_MIXES.filter((wish) => matches(wish).length < 3)).toEqual([]);
  });

  it('matches every long mix of inputs with 2 actions or more', () => {
    expect(LONG_MIXES.filter((wish) => matches(wish).length < 2)).toEqual([]);
  });

  it('matches every mix with an action that never mentions the breath', () => {
    const others = LIBRARY.filter(({steps}) => !/breath/i.test(steps.join()));
    expect(
      [...FREE_MIXES, ...LONG_MIXES].filter(
        (wish) => matches(wish, others).length === 0,
      ),
    ).toEqual([]);
  });

  it('shares no id, title or line between actions', () => {
    expect(repeated(ACTIONS.map(({id}) => id))).toEqual([]);
    expect(repeated(ACTIONS.map(({title}) => title.toLowerCase()))).toEqual([]);
    expect(repeated(ACTIONS.flatMap(({steps}) => steps))).toEqual([]);
  });

  it('begins with one action of each kind', () => {
    const first = FREE.slice(0, ACTION_KINDS.length);
    expect(repeated(first.map(({kind}) => kind))).toEqual([]);
  });

  it('has a screen break that anyone can take in a minute', () => {
    expect(findAction(SCREEN_BREAK_ID)).toMatchObject({
      durationsMin: [1],
      seated: true,
      silentOk: true,
      premium: false,
    });
  });

  it('keeps every released id and duration, since records name them', () => {
    expect(ACTIONS.map(({id}) => id).sort()).toEqual(
      Object.keys(RELEASED).sort(),
    );
    for (const {id, durationsMin} of ACTIONS) {
      expect(durationsMin).toEqual(expect.arrayContaining(RELEASED[id]));
    }
  });

  it('is listed in full in the docs', () => {
    const page = readFileSync('docs/actions.md', 'utf8');
    const titles = LIBRARY.map(({title}) => title);
    expect(titles.filter((title) => !page.includes(`| ${title} |`))).toEqual(
      [],
    );
  });
});

it.each(ACTIONS)(
  '$id has a short title, keywords, and known contexts and durations',
  (action) => {
    const {title, keywords, contexts, durationsMin} = action;
    expect(title.length).toBeLessThanOrEqual(28);
    expect(keywords).toMatch(/^[a-z]+( [a-z]+){7,}$/);
    expect(contexts).not.toEqual([]);
    expect(CONTEXTS).toEqual(expect.arrayContaining(contexts));
    expect(durationsMin).toEqual(
      ALL_MINUTES.filter((minutes) => durationsMin.includes(minutes)),
    );
    expect(action.premium || FREE_MINUTES.includes(durationsMin[0])).toBe(true);
  },
);
