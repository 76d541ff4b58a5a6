import AsyncStorage from '@react-native-async-storage/async-storage';
import {launchOnboarded, relaunch, rows} from '../../../test/launch';
import {startBreak} from '../session/thunks';
import {changeSettings} from './thunks';

const KEY = 'persist:settings';
const settingsAfterRelaunch = async () =>
  (await relaunch()).getState().settings;

test('a damaged setting falls back to its default, and the others stay', async () => {
  await launchOnboarded({minutes: 5, guidance: 'voice', seated: true});
  await AsyncStorage.mergeItem(
    KEY,
    JSON.stringify({minutes: '7', guidance: '"voi', windDownVisit: '[]'}),
  );
  expect(await settingsAfterRelaunch()).toMatchObject({
    minutes: 3,
    guidance: 'text',
    windDownVisit: null,
    seated: true,
    disclaimerAccepted: true,
  });
});

test.each(['{"minu', 'null', '42', '"text"', '[]'])(
  'settings that read %s leave the records untouched',
  async (text) => {
    const store = await launchOnboarded();
    await store.dispatch(startBreak({actionId: 'screen-break', minutes: 1}));
    await AsyncStorage.setItem(KEY, text);
    expect((await settingsAfterRelaunch()).disclaimerAccepted).toBe(false);
    expect(await rows('SELECT id FROM sessions')).toHaveLength(1);
  },
);

test('a setting that cannot be stored says so', async () => {
  const store = await launchOnboarded();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await store.dispatch(changeSettings({seated: true}));
  expect(store.getState().app.notice.key).toBe('storage.failure.settings');
});
