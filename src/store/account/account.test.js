import {launchOnboarded, pass} from '../../../test/launch';
import {backend, USER} from '../../../test/standIns/account';
import {actionsTitled} from '../../rules/aiRequest';
import {eraseEverything} from '../data/erase';
import {setAside} from '../suggestion/decisions';
import {contextChosen, groundsLoaded} from '../suggestion/slice';
import {selectPayload, selectResultOffer} from './selectors';
import {sendPayload} from './send';
import {signIn} from './signIn';
import {selectAccount, signedIn} from './slice';
import {editQuestion, signOut} from './thunks';

let store;
const select = (selector) => selector(store.getState());
const send = () => store.dispatch(sendPayload(select(selectPayload)));

beforeEach(async () => {
  store = await launchOnboarded({minutes: 3, seated: true, silence: true});
  store.dispatch(signedIn(USER));
  store.dispatch(editQuestion('I want to walk, stand and hum'));
});

test('the candidates pass the suggestion filter, whatever the question asks', async () => {
  const [paused] = actionsTitled(select(selectPayload).candidates);
  await store.dispatch(setAside(paused.id));
  await pass();
  const candidates = actionsTitled(select(selectPayload).candidates);
  expect(candidates).not.toContain(paused);
  expect(candidates).toMatchObject(
    Array(5).fill({
      seated: true,
      silentOk: true,
      premium: false,
      durationsMin: expect.arrayContaining([3]),
    }),
  );
});

test('feelings, history and the context chip leave no trace in the payload', () => {
  store.dispatch(editQuestion('?'));
  const {candidates} = select(selectPayload);
  const [{id}] = actionsTitled(candidates);
  store.dispatch(
    groundsLoaded({history: {worseCounts: {[id]: 9}, lastStartedId: id}}),
  );
  store.dispatch(contextChosen('beforeBed'));
  expect(select(selectPayload)).toEqual({question: '?', candidates});
});

test('a double tap sends once', async () => {
  send();
  send();
  await pass(1);
  expect(backend.requests).toHaveLength(1);
  expect(select(selectAccount).user.aiQuotaLeft).toBe(19);
});

test('the request is aborted at 15 seconds, and not before', async () => {
  backend.reply = {delaySec: 60};
  send();
  await pass(14.9);
  expect(backend.requests).toMatchObject([{aborted: false}]);
  await pass(0.1);
  expect(backend.requests).toMatchObject([{aborted: true}]);
  expect(select(selectAccount).failure).toBe('timeout');
});

test.each([
  ['editing the question', () => editQuestion('Tired eyes')],
  ['signing out', signOut],
  ['deleting all data', eraseEverything],
])('%s aborts the request, and no result follows', async (_, interrupt) => {
  backend.reply = {delaySec: 5};
  send();
  await pass(1);
  store.dispatch(interrupt());
  await pass(20);
  expect(backend.requests).toMatchObject([{aborted: true}]);
  expect(select(selectResultOffer)).toBeUndefined();
  expect(select(selectAccount).sending).toBe(false);
});

test('deleting all data forgets the question, and a sign-in under way never lands', async () => {
  backend.reply = {delaySec: 5};
  store.dispatch(signIn({email: 'user@example.com', accessCode: 'ABCD'}));
  await pass(1);
  store.dispatch(eraseEverything());
  await pass(20);
  expect(select(selectAccount)).toMatchObject({user: null, question: ''});
});

test('an answer that no longer fits is not offered', async () => {
  send();
  await pass(1);
  await store.dispatch(setAside(select(selectResultOffer).action.id));
  await pass();
  expect(select(selectResultOffer)).toBeUndefined();
});
