import notifee from '@notifee/react-native';
import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {disk} from '../../../../../test/disk';
import {launchOnboarded, rows} from '../../../../../test/launch';
import {launchNotified, setVisible} from '../../../../../test/launchNotified';
import {renderApp, tap} from '../../../../../test/renderApp';
import {notificationCentre as centre} from '../../../../../test/standIns/notificationCentre';

const mainSwitch = () => screen.getByRole('switch', {name: 'Notifications'});
const stored = () => rows('SELECT enabled, time, weekdays FROM reminders');

async function openSettings(launched) {
  const store = await renderApp(await launched);
  await tap('Settings', 'tab');
  return store;
}

const leaveAndReturn = (store) =>
  act(async () => {
    await setVisible(store, false);
    await setVisible(store, true);
  });

async function pickTime(time) {
  const date = new Date(`2000-01-01T${time}Z`);
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, date);
  } else {
    DateTimePickerAndroid.open.mockImplementationOnce(({onValueChange}) =>
      onValueChange({}, date),
    );
    await tap(/^Time: /);
  }
}

test('a reminder is added, switched off and removed, and a failed save loses nothing', async () => {
  await openSettings(launchNotified());
  await tap('Add a reminder');
  await tap('Work wind-down');
  await pickTime('18:05');
  await tap('Friday', 'checkbox');
  disk.failWrites();
  await tap('Save');
  expect(screen.getByText(/could not be saved/)).toBeVisible();
  disk.failWrites(false);
  await tap('Save');
  expect(await stored()).toEqual([
    {enabled: 1, time: '18:05', weekdays: '[1,2,3,4]'},
  ]);
  expect(centre.pending.size).toBeGreaterThan(0);

  await tap('Work wind-down', 'switch');
  expect(centre.pending.size).toBe(0);
  await tap(/^18:05 · Mon, Tue, Wed, Thu/);
  await tap('Remove this reminder');
  expect(await stored()).toEqual([]);
});

test('a refusal points to system settings, and is read again on return', async () => {
  centre.answer = 'denied';
  const store = await openSettings(launchOnboarded());
  expect(mainSwitch()).not.toHaveTextContent(/Allow in system settings/);
  await tap('Notifications', 'switch');
  expect(mainSwitch()).toHaveTextContent(/Allow in system settings/);
  expect(mainSwitch()).not.toBeChecked();

  await tap('Open notification settings');
  expect(
    Platform.select({
      ios: Linking.openSettings,
      android: notifee.openNotificationSettings,
    }),
  ).toHaveBeenCalled();
  centre.permission = 'granted';
  await leaveAndReturn(store);
  expect(mainSwitch()).toBeChecked();
});

if (Platform.OS === 'android') {
  test('exact alarms are offered until allowed, and a blocked channel counts as a refusal', async () => {
    centre.exactAllowed = false;
    const store = await openSettings(launchNotified());
    await tap('Allow exact alarms');
    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
    centre.exactAllowed = true;
    await leaveAndReturn(store);
    expect(screen.queryByText('Allow exact alarms')).toBeNull();

    centre.blockedChannel = 'reminders';
    await leaveAndReturn(store);
    expect(mainSwitch()).toHaveTextContent(/Allow in system settings/);
  });
}
