import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import {AppState, Linking, Platform} from 'react-native';
import {ROOM} from '../../rules/reminders/limits';
import {t} from '../../translations';
import {CHANNELS, payloadOf} from './payload';

const onAndroid = Platform.OS === 'android';
let playback = null;

export const room = ROOM[Platform.OS];

/** Android drops whatever is posted to a channel that was never made. */
export const prepareChannels = () =>
  notifee.createChannels(
    Object.entries(CHANNELS).map(([id, channel]) => ({
      ...channel,
      id,
      name: t(`reminders.channels.${id}`),
      importance: AndroidImportance[channel.importance],
    })),
  );

/**
 * @param {boolean} [asked] Android reports a refusal before the app has asked
 * @returns {Promise<'granted'|'denied'|'unasked'>}
 */
export async function permissionState(asked = true) {
  const {authorizationStatus: status} = await notifee.getNotificationSettings();
  if (status >= AuthorizationStatus.AUTHORIZED) {
    return (await notifee.isChannelBlocked('reminders')) ? 'denied' : 'granted';
  }
  const refused = onAndroid ? asked : status === AuthorizationStatus.DENIED;
  return refused ? 'denied' : 'unasked';
}

export const requestPermission = () =>
  notifee.requestPermission({badge: false, carPlay: false});

export const openPermissionSettings = () =>
  onAndroid ? notifee.openNotificationSettings() : Linking.openSettings();

export const timingIsExact = async () =>
  (await notifee.getNotificationSettings()).android.alarm !==
  AndroidNotificationSetting.DISABLED;

export const openTimingSettings = () => notifee.openAlarmPermissionSettings();

/**
 * Has the system show a message at its `atMs`. Does nothing once that has passed.
 *
 * @param {import('./payload').Message} message
 */
export async function post(message) {
  // Without access to them, Android takes exact alarms and never fires them.
  const type =
    onAndroid && (await timingIsExact())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  try {
    await notifee.createTriggerNotification(payloadOf(message), {
      type: TriggerType.TIMESTAMP,
      // iOS drops the milliseconds.
      timestamp: Math.ceil(message.atMs / 1000) * 1000,
      repeatFrequency: RepeatFrequency[message.weekly ? 'WEEKLY' : 'NONE'],
      alarmManager: {type},
    });
  } catch (error) {
    if (message.atMs > Date.now()) {
      throw error;
    }
  }
}

/** Shows a posted message without waiting for the system, and without a second alert. */
export async function hasten(message) {
  await notifee.cancelTriggerNotification(message.id);
  await notifee.displayNotification(payloadOf(message, {onlyAlertOnce: true}));
}

export const listPending = async () =>
  (await notifee.getTriggerNotifications()).map(
    ({notification: {id, data}}) => ({...data, id}),
  );

/** Takes messages back, whether they are pending or on show. */
export const withdraw = (ids) => notifee.cancelAllNotifications(ids);

export const withdrawAll = () => notifee.cancelAllNotifications();

/** Android stops timers and sound in the background unless a foreground service runs. */
export async function startPlayback(message) {
  if (onAndroid) {
    playback = {};
    playback.task = new Promise((resolve) => (playback.finish = resolve));
    await notifee.displayNotification(
      payloadOf(message, {asForegroundService: true, ongoing: true}),
    );
  }
}

export function stopPlayback() {
  playback?.finish();
  return notifee.stopForegroundService();
}

/**
 * Reports each delivery and tap, also with no screen up. Call it once, at load.
 *
 * @param {(event: {channel: string, actionId?: string, tapped: boolean, visible: boolean}) => Promise} onEvent
 */
export function watchNotifications(onEvent) {
  async function report({type, detail}) {
    if (type === EventType.PRESS || type === EventType.DELIVERED) {
      await onEvent({
        ...detail.notification.data,
        tapped: type === EventType.PRESS,
        visible: AppState.currentState !== 'background',
      });
    }
  }
  notifee.onForegroundEvent(report);
  notifee.onBackgroundEvent(report);
  if (onAndroid) {
    notifee.registerForegroundService(async () => playback?.task);
    // iOS reports the tap that launched the app as an event like any other.
    notifee
      .getInitialNotification()
      .then((detail) => detail && report({type: EventType.PRESS, detail}));
  }
}
