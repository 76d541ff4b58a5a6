import {launchOnboarded, pass, relaunch, rows} from '../../../test/launch';
import {giveFeedback} from '../session/feedback';
import {endBreakEarly} from '../session/thunks';
import {changeSettings} from '../settings/thunks';
import {takeOffer} from '../windDown/thunks';
import {decide, setAside, undoSetAside} from './decisions';
import {selectOffer, selectOffers, selectWish} from './selectors';
import {contextChosen, suggested} from './slice';
import {showAnother} from './thunks';

const DAY_SEC = 86_400;

let store;
beforeEach(async () => {
  store = await launchOnboarded();
  store.dispatch(suggested());
});

const card = () => selectOffer(store.getState());
const offeredIds = () =>
  selectOffers(store.getState()).map(({action}) => action.id);

async function takeCard(feeling) {
  const {id} = card().action;
  await store.dispatch(takeOffer(card()));
  await store.dispatch(endBreakEarly());
  await store.dispatch(giveFeedback({feeling}));
  await pass();
  return id;
}

test('Another shows no action twice until all were shown, then says so and starts again', () => {
  const shown = offeredIds().map(() => {
    const {id} = card().action;
    expect(store.getState().suggestion.wrapped).toBe(false);
    store.dispatch(showAnother());
    return id;
  });
  expect(shown).toEqual(offeredIds());
  expect(store.getState().suggestion.wrapped).toBe(true);
  expect(card().action.id).toBe(shown[0]);
});

test('a changed input never leaves a card that no longer fits', async () => {
  while (card().action.seated) {
    store.dispatch(showAnother());
    expect(store.getState().suggestion.wrapped).toBe(false);
  }
  await store.dispatch(changeSettings({seated: true, minutes: 1}));
  expect(card()).toMatchObject({action: {seated: true}, minutes: 1});
});

test('the next suggestion begins after the action last started', async () => {
  const [first, second] = offeredIds();
  await takeCard('better');
  store = await relaunch();
  expect([offeredIds()[0], offeredIds().at(-1)]).toEqual([second, first]);
});

test('feeling worse puts an action last for 28 days', async () => {
  const worse = await takeCard('worse');
  const latest = await takeCard('same');
  store = await relaunch(27 * DAY_SEC);
  expect(offeredIds().at(-1)).toBe(worse);
  store = await relaunch(2 * DAY_SEC);
  expect(offeredIds().at(-1)).toBe(latest);
});

test('"Not this week" lasts until Monday, with the app open or not', async () => {
  const {id} = card().action;
  await store.dispatch(setAside(id));
  store = await relaunch(4 * DAY_SEC);
  expect(offeredIds()).not.toContain(id);
  await pass(DAY_SEC);
  expect(offeredIds()).toContain(id);
});

test('Undo brings back the decision that "Not this week" replaced', async () => {
  const {id} = card().action;
  await store.dispatch(decide({[id]: 'shorten'}));
  store = await relaunch(3 * DAY_SEC);
  await store.dispatch(setAside(id));
  await store.dispatch(undoSetAside());
  expect(await rows('SELECT weekStart, decision FROM decisions')).toEqual([
    {weekStart: '2027-01-11', decision: 'shorten'},
  ]);
});

test('Now remembers its inputs across launches, except the context', async () => {
  const inputs = {minutes: 5, seated: true, silence: true};
  await store.dispatch(changeSettings(inputs));
  store.dispatch(contextChosen('shift'));
  expect(selectWish((await relaunch()).getState())).toMatchObject({
    ...inputs,
    context: null,
  });
});
