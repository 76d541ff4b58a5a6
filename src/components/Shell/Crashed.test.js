import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {launchOnboarded, rows} from '../../../test/launch';
import {renderApp, tap} from '../../../test/renderApp';

jest.mock('../../screen/Player', () => ({
  __esModule: true,
  default() {
    throw new Error('a fault in the player');
  },
}));

test('a screen that throws shows a way back, which keeps the break and follows no link again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Linking.getInitialURL.mockResolvedValue('workdaybreak://wind-down');
  await renderApp(await launchOnboarded());
  await tap('Start');
  expect(screen.getByText('This screen stopped working')).toBeVisible();

  await tap('Back to Now');
  expect(screen.getByRole('button', {name: 'Suggest'})).toBeVisible();
  expect(await rows('SELECT actionId, status FROM sessions')).toEqual([
    {actionId: 'wind-down', status: 'endedEarly'},
  ]);
});
