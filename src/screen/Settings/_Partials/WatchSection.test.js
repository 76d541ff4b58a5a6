import {screen} from '@testing-library/react-native';
import {launchOnboarded} from '../../../../test/launch';
import {renderApp, tap, wait} from '../../../../test/renderApp';
import {watch} from '../../../../test/standIns/watch';
import {launchPaired, watchBreaks} from '../../../../test/watchSync';

test('with no watch, Settings says so, Review says nothing, and a phone has no sample watch', async () => {
  await renderApp(await launchOnboarded());
  await tap('Review', 'tab');
  expect(screen.queryByText(/Watch sync is off/)).toBeNull();
  await tap('Settings', 'tab');
  expect(await screen.findByText(/No watch is paired/)).toBeOnTheScreen();
  expect(screen.queryByText(/sample watch/i)).toBeNull();
});

test('with a watch paired and sync off, Review says so until it is on', async () => {
  await renderApp(await launchPaired());
  const id = watch.finishBreak({feeling: 'better'});
  await wait();
  await tap('Review', 'tab');
  expect(await screen.findByText(/Watch sync is off/)).toBeOnTheScreen();
  await tap('Sync watch breaks');
  expect(screen.queryByText(/not counted here/)).toBeNull();
  expect(await watchBreaks()).toEqual([{id, feeling: null}]);
});

test('Settings sends a switch to the watch, and tells of a message set aside', async () => {
  await renderApp(await launchPaired());
  await tap('Settings', 'tab');
  await tap('Sync plans', 'switch');
  expect(watch.core.phone.sync).toEqual({
    breaks: false,
    feelings: false,
    plans: true,
  });
  watch.send({version: 2});
  await wait();
  expect(
    screen.getByText(/could not be read and was set aside/),
  ).toBeOnTheScreen();
});
