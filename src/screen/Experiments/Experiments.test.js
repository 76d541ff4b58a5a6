import {fireEvent, screen} from '@testing-library/react-native';
import {disk} from '../../../test/disk';
import {launchOnboarded, rows} from '../../../test/launch';
import {AWKWARD_TEXT, breakOn, experimentOn} from '../../../test/records';
import {renderApp, tap, wait} from '../../../test/renderApp';
import {files} from '../../../test/standIns/files';
import {exported, importLists} from '../../../test/transfer';
import {addDays} from '../../rules/calendar';
import {selectListed} from '../../store/experiments/slice';

/** One experiment a day for each concern, the first being the newest. */
async function openList(concerns) {
  const store = await launchOnboarded();
  const sessions = concerns.map((_, index) =>
    breakOn(addDays('2027-01-12', -index), `s${index}`, {
      experimentId: `experiment-s${index}`,
    }),
  );
  await importLists(store, {
    sessions,
    experiments: concerns.map((concern, index) =>
      experimentOn(sessions[index], {concern}),
    ),
  });
  await exported(store);
  await renderApp(store);
  await tap('Experiments', 'tab');
  return store;
}

test('the Delete button removes one experiment and the cached export, and keeps its break', async () => {
  await openList([AWKWARD_TEXT, 'Stays']);
  await tap(`Delete: ${AWKWARD_TEXT}`);
  await tap('Delete');
  expect(screen.getByTestId('experiment')).toHaveTextContent(/Stays/);
  expect(files.under('/caches')).toEqual([]);
  expect(await rows('SELECT experimentId FROM sessions ORDER BY id')).toEqual([
    {experimentId: null},
    {experimentId: 'experiment-s1'},
  ]);
});

test('a delete that fails says so and keeps the experiment', async () => {
  await openList(['Stays']);
  await tap('Delete: Stays');
  disk.failWrites();
  await tap('Delete');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(await rows('PRAGMA foreign_keys')).toEqual([{foreign_keys: 1}]);
  await tap('Cancel');
  expect(screen.getByTestId('experiment')).toHaveTextContent(/Stays/);
});

test('the newest come first, and older ones load as the list is scrolled', async () => {
  const concerns = Array.from({length: 40}, (_, index) => `Concern ${index}`);
  const store = await openList(concerns);
  const listed = () =>
    selectListed(store.getState()).map(({concern}) => concern);
  expect(listed()).toEqual(concerns.slice(0, 30));
  fireEvent(await screen.findByText('Concern 0'), 'endReached');
  await wait();
  expect(listed()).toEqual(concerns);
});
