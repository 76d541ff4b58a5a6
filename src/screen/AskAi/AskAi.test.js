import {act, screen, within} from '@testing-library/react-native';
import {openAskAi, signIn, type, write} from '../../../test/askAi';
import {rows} from '../../../test/launch';
import {tap, wait} from '../../../test/renderApp';
import {backend} from '../../../test/standIns/account';
import {actionsTitled} from '../../rules/aiRequest';
import {selectOffer} from '../../store/suggestion/selectors';

const QUESTION = 'Sore wrists <b>again</b> {{count}}';

const asked = () => backend.requests.filter(({url}) => url.includes('/ai/'));
const previewed = () =>
  within(screen.getByTestId('ai-payload'))
    .getAllByText(/./)
    .map(({props}) => props.children);
const result = () => screen.queryByTestId('ai-result');

async function readyToSend(reply = {}) {
  const store = await openAskAi();
  await write(QUESTION);
  await signIn();
  backend.reply = reply;
  return store;
}

async function expectQuestionKeptAndSent(times) {
  await wait(600);
  expect(screen.getByLabelText('Question')).toHaveDisplayValue(QUESTION);
  expect(asked()).toHaveLength(times);
}

test('only Send sends, the body is the preview, and the answer can be started', async () => {
  const probe = jest.spyOn(global, 'fetch').mockImplementation();
  await readyToSend();
  await expectQuestionKeptAndSent(0);
  const [question, ...candidates] = previewed();
  await tap('Send');
  await wait(1);
  expect(asked()).toEqual([
    {
      url: 'https://server.test/ai/suggest',
      authorization: 'Bearer token-1',
      body: {question, candidates},
      aborted: false,
    },
  ]);
  expect([question, candidates.length]).toEqual([QUESTION, 5]);
  expect(probe).not.toHaveBeenCalled();
  expect(result()).toHaveTextContent(/A canned reason.*19 AI requests left/);
  await tap('Start');
  expect(await rows('SELECT actionId FROM sessions')).toEqual([
    {actionId: actionsTitled(candidates).at(-1).id},
  ]);
});

test('an edit withdraws the preview, and 501 characters get none', async () => {
  await readyToSend();
  type('Question', 'Tired eyes');
  expect(screen.queryByTestId('ai-payload')).toBeNull();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
  await wait(1);
  expect(previewed()[0]).toBe('Tired eyes');
  await write('🙂'.repeat(501));
  expect(screen.getByText('That is 1 character too long.')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('offline it says so, and sends nothing even once the connection is back', async () => {
  await readyToSend();
  act(() => backend.setConnected(false));
  await tap('Send');
  expect(screen.getByText("You're offline.")).toBeVisible();
  act(() => backend.setConnected(true));
  expect(screen.queryByText("You're offline.")).toBeNull();
  await expectQuestionKeptAndSent(0);
});

test('a 401 shows the sign-in prompt, and signing in sends nothing', async () => {
  await readyToSend({status: 401});
  await tap('Send');
  expect(await screen.findByText(/Your sign-in has ended/)).toBeVisible();
  backend.reply = {};
  await signIn();
  await expectQuestionKeptAndSent(1);
  expect(screen.getByRole('button', {name: 'Send'})).toBeEnabled();
});

test('a 429 says that the limit is reached', async () => {
  await readyToSend({status: 429});
  await tap('Send');
  await expectQuestionKeptAndSent(1);
  expect(screen.getByText('AI limit reached, try later.')).toBeVisible();
  expect(result()).toBeNull();
});

const answer = (actionId) =>
  JSON.stringify({actionId, reason: 'Trust me.', quotaLeft: 3});

test.each([
  ['no answer', {delaySec: 16}, /did not answer in time/],
  ['a server error', {status: 503}, /no usable answer/],
  ['a captive portal', {data: '<html>Wi-Fi</html>'}, /no usable answer/],
  ['an unknown id', {data: answer('nap')}, /no usable answer/],
  ['an id that was not sent', {data: answer('wind-down')}, /no usable answer/],
  ['an unreachable server', {unreachable: true}, /could not be reached/],
])('%s gives the local suggestion, named as such', async (_, reply, why) => {
  const store = await readyToSend(reply);
  await tap('Send');
  await expectQuestionKeptAndSent(1);
  const {title} = selectOffer(store.getState()).action;
  for (const words of ['Local suggestion', title, why]) {
    expect(within(result()).getByText(words)).toBeVisible();
  }
});

test('the pointer to urgent help comes as it is typed, signed out and offline', async () => {
  backend.setConnected(false);
  await openAskAi();
  expect(screen.getByText(/Not for emergencies or medical/)).toBeVisible();
  type('Question', 'I can’t breathe');
  expect(screen.getByTestId('urgent-help')).toHaveTextContent(/emergency/);
  type('Question', 'This deadline is killing me');
  expect(screen.queryByTestId('urgent-help')).toBeNull();
  expect(backend.requests).toEqual([]);
});
