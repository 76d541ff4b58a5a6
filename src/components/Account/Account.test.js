import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';
import {openAskAi, signIn} from '../../../test/askAi';
import {disk} from '../../../test/disk';
import {launchOnboarded, relaunch} from '../../../test/launch';
import {renderApp, tap, wait} from '../../../test/renderApp';
import {backend, USER} from '../../../test/standIns/account';
import {selectSignedIn} from '../../store/account/slice';

test('Settings signs in with cleaned credentials, and out again', async () => {
  await renderApp(await launchOnboarded());
  await tap('Settings', 'tab');
  await signIn(' User@Example.com ', 'abcd – o1l2');
  expect(backend.requests).toEqual([
    {
      url: 'https://server.test/auth/signin',
      body: {email: 'user@example.com', accessCode: 'ABCD0112'},
      aborted: false,
    },
  ]);
  await tap('Sign out');
  expect(screen.getByLabelText('Access code')).toHaveDisplayValue('');
});

test('the token is never stored, so a relaunch is signed out', async () => {
  const store = await openAskAi();
  await signIn();
  await tap('Back');
  await tap('1 min', 'radio');
  expect(selectSignedIn(store.getState())).toBe(true);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(`${stored}${disk.bytes()}`).not.toContain(USER.identityToken);
  screen.unmount();
  expect(selectSignedIn((await relaunch()).getState())).toBe(false);
});

test('a field that is not filled in properly says so, and nothing is sent', async () => {
  await openAskAi();
  await signIn('user.example.com');
  expect(screen.getByText(/Enter an address/)).toBeVisible();
  await signIn('user@example.com', ' - ');
  expect(screen.getByText(/Enter the code/)).toBeVisible();
  expect(backend.requests).toEqual([]);
});

test.each([
  [{reply: {status: 401}}, /not accepted/],
  [{reply: {status: 429}}, /Too many failed tries/],
  [{reply: {data: '<html>Wi-Fi</html>'}}, /no usable answer/],
  [{reply: {unreachable: true}}, /could not be reached/],
  [{reply: {delaySec: 60}}, /did not answer in time/],
  [{connected: false}, "You're offline."],
])('after %j the prompt stays, with what was typed', async (world, message) => {
  await openAskAi();
  Object.assign(backend, world);
  await signIn();
  await wait(15);
  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText('Access code')).toHaveDisplayValue('ABCD-1234');
});

test.each([
  ['', /has no server address/],
  ['http://server.test', /does not use HTTPS/],
])('a release built for "%s" says why it cannot sign in', async (url, why) => {
  const release = jest.replaceProperty(global, '__DEV__', false);
  process.env.EXPO_PUBLIC_SERVER_URL = url;
  await openAskAi();
  release.restore();
  expect(screen.getByText(why)).toBeVisible();
  expect(screen.queryByLabelText('Email')).toBeNull();
});
