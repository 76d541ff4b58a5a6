import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {disk} from '../../../test/disk';
import {launchOnboarded, relaunch, rows} from '../../../test/launch';
import {renderApp, tap, wait} from '../../../test/renderApp';
import {ACTIONS} from '../../content/catalogue';
import {selectSession} from '../../store/session/selectors';
import {decide} from '../../store/suggestion/decisions';
import {selectOffers} from '../../store/suggestion/selectors';

const SKIP = 'Skip reflection, just rest';
const PRESET = 'If I stop halfway, I will forget where I was.';

const stored = () => rows('SELECT * FROM experiments');

async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

async function reachStep(number) {
  const answers = [
    () => tap('Unfinished tasks', 'radio'),
    () => tap(PRESET, 'radio'),
    () => type('Prediction', 'Ten minutes lost'),
  ];
  for (const answer of answers.slice(0, number - 1)) {
    await answer();
    await tap('Next');
  }
}

async function reopen(secondsLater) {
  screen.unmount();
  await renderApp(await relaunch(secondsLater));
}

let store;
beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  store = await renderApp(await launchOnboarded());
  await tap('Experiments', 'tab');
  await tap('New experiment');
});

test.each([1, 2, 3, 4])(
  'the reflection can be skipped at step %i, and is not asked for afterwards',
  async (number) => {
    await reachStep(number);
    await tap(SKIP);
    const {id} = selectSession(store.getState());
    expect(await stored()).toMatchObject([
      {state: 'skippedReflection', sessionId: id},
    ]);
    await tap('End early');
    await tap('Skip');
    expect(screen.getByRole('button', {name: 'Suggest'})).toBeVisible();
  },
);

test('a barrier is needed to go on, and leaving without one stores nothing', async () => {
  await tap('Next');
  expect(screen.getByText('Pick or write a barrier to go on.')).toBeVisible();
  await tap('Back');
  expect(screen.getByText('No experiments yet.')).toBeVisible();
});

test("the phone's back button goes back one step", async () => {
  await reachStep(2);
  const [, pressBack] = BackHandler.addEventListener.mock.calls[0];
  await act(async () => pressBack());
  expect(screen.getByText('Step 1 of 5')).toBeVisible();
});

test('a draft outlives a kill and resumes where the typing stopped', async () => {
  await reachStep(2);
  await type('Concern', 'Half a sente');
  await reopen();
  await tap('Experiments', 'tab');
  await tap('Continue: Half a sente');
  expect(screen.getByLabelText('Concern')).toHaveDisplayValue('Half a sente');
});

test('own words that a preset replaces can be chosen again', async () => {
  await type('Barrier', 'The cat');
  await tap('Unfinished tasks', 'radio');
  await tap('The cat', 'radio');
  expect(await stored()).toMatchObject([{barrier: 'The cat'}]);
});

test('an emoji counts as one, and text past the limit is refused but not cut', async () => {
  const full = '👩‍👩‍👧'.repeat(200);
  await reachStep(2);
  await type('Concern', full);
  expect(screen.getByText('200 / 200')).toBeVisible();
  await type('Concern', `${full}!`);
  await tap('Next');
  expect(screen.getByText(/up to 200 characters/)).toBeVisible();
  await tap('Back');
  await tap('Next');
  expect(screen.getByLabelText('Concern')).toHaveDisplayValue(`${full}!`);
  expect(await stored()).toMatchObject([{concern: full}]);
});

test('text that could not be stored is not left without a question', async () => {
  disk.failWrites();
  await type('Barrier', 'The cat');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  await tap('Back');
  await tap('Keep writing');
  disk.failWrites(false);
  await tap('Back');
  expect(await screen.findByTestId('experiment')).toHaveTextContent(/The cat/);
});

test("its break is Now's top suggestion until another is chosen", async () => {
  const [top, second] = selectOffers(store.getState());
  await reachStep(4);
  expect(screen.getByRole('heading', {name: top.action.title})).toBeVisible();
  await tap('Choose a different break');
  expect(screen.queryByText(/wind-down/)).toBeNull();
  await tap(second.action.title, 'radio');
  await tap('Start');
  expect(selectSession(store.getState()).actionId).toBe(second.action.id);
});

test('with every break paused, it says so and the draft stays a draft', async () => {
  const paused = Object.fromEntries(ACTIONS.map(({id}) => [id, 'pause']));
  await act(() => store.dispatch(decide(paused)));
  await reachStep(2);
  await tap(SKIP);
  expect(screen.getByText(/No break fits/)).toBeVisible();
  expect(await stored()).toMatchObject([{state: 'draft'}]);
});

test('it asks what happened even after a kill, and stays running until that is saved', async () => {
  await reachStep(4);
  await tap('Start');
  await reopen(600);
  await tap('Skip');
  expect(screen.getByText(PRESET)).toBeVisible();
  expect(screen.getByText('Ten minutes lost')).toBeVisible();
  await type('Note', 'Found my place');
  await tap('Save');
  expect(screen.getByText(/Choose an outcome/)).toBeVisible();
  await tap('Later');
  expect(await stored()).toMatchObject([{state: 'running'}]);

  await tap(/^Record what happened/);
  await tap('No change', 'radio');
  await tap('Save');
  expect(await stored()).toMatchObject([
    {state: 'observed', outcome: 'noChange', observation: 'Found my place'},
  ]);
});
