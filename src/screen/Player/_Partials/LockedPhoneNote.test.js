import {screen} from '@testing-library/react-native';
import {renderApp, tap, wait} from '../../../../test/renderApp';

const note = () => screen.queryByText(/a locked phone will not signal the end/);

async function startBreak() {
  await tap('Suggest');
  await tap('Start');
  await wait(2);
}

test('with notifications off, the note shows through the first break only', async () => {
  await renderApp();
  await tap('Accept');
  await startBreak();
  expect(note()).toBeVisible();
  await tap('End early');
  await tap('Skip');
  await startBreak();
  expect(note()).toBeNull();
});

test('someone who opted in at onboarding never sees it', async () => {
  await renderApp();
  await tap('Notifications', 'switch');
  await tap('Accept');
  await startBreak();
  expect(note()).toBeNull();
});
