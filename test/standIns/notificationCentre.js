import {EventType} from '@notifee/react-native/dist/types/Notification';
import {AppState, Platform} from 'react-native';
import {nextFiring} from './notificationTiming';

const onAndroid = Platform.OS === 'android';
const inBackground = () => AppState.currentState === 'background';

/** The phone's side of notifications. It outlives the app's process. */
const centre = {
  reset: () =>
    Object.assign(centre, {
      permission: 'unasked',
      /** What the user says when asked. */
      answer: 'granted',
      exactAllowed: true,
      /** How late Android fires an inexact alarm. */
      slackMs: 0,
      blockedChannel: null,
      channels: {},
      pending: new Map(),
      shown: new Map(),
      /** Every alert so far: `{title, actionId, atMs, sound}`. */
      alerts: [],
      service: {running: false, tasks: 0},
      launchedBy: null,
      /** The handlers that the app's process has registered. */
      app: {},
    }),

  emit: (type, notification) =>
    centre.app[inBackground() ? 'inBackground' : 'inForeground']?.({
      type,
      detail: {notification},
    }),

  hold(notification, trigger) {
    centre.pending.delete(notification.id);
    if (centre.pending.size >= (onAndroid ? 500 : 64)) {
      throw new Error('Too many pending notifications');
    }
    if (!onAndroid && centre.permission !== 'granted') {
      throw new Error('Notifications are not allowed for this application');
    }
    const dueMs = nextFiring(trigger, centre);
    centre.pending.set(notification.id, {notification, trigger, dueMs});
  },

  show(notification) {
    const {id, title, data, android, ios} = notification;
    const style = onAndroid ? centre.channels[android.channelId] : ios;
    if (centre.permission !== 'granted' || !style) {
      return;
    }
    if (!(android?.onlyAlertOnce && centre.shown.has(id))) {
      const {actionId} = data;
      const sound = Boolean(style.sound);
      centre.alerts.push({title, actionId, atMs: Date.now(), sound});
    }
    centre.shown.set(id, notification);
    if (onAndroid || !inBackground()) {
      centre.emit(EventType.DELIVERED, notification);
    }
  },

  startService(notification) {
    const {service} = centre;
    if (inBackground() || !centre.channels[notification.android.channelId]) {
      throw new Error('The foreground service may not start');
    }
    service.running = true;
    service.tasks++;
    centre.app.runner(notification).then(() => service.tasks--);
  },

  tapLatest: () =>
    centre.emit(EventType.PRESS, [...centre.shown.values()].pop()),

  /** Lets time pass, firing what falls due. */
  async run(seconds) {
    const endMs = Date.now() + seconds * 1000;
    for (;;) {
      await jest.advanceTimersByTimeAsync(0);
      const [held] = [...centre.pending.values()]
        .filter(({dueMs}) => dueMs <= endMs)
        .sort((a, b) => a.dueMs - b.dueMs);
      const waitMs = (held?.dueMs ?? endMs) - Date.now();
      await jest.advanceTimersByTimeAsync(Math.max(0, waitMs));
      if (!held) {
        return;
      }
      fire(held);
    }
  },
};

function fire(held) {
  const {notification, trigger} = held;
  if (centre.pending.get(notification.id) === held) {
    if (trigger.repeatFrequency < 0) {
      centre.pending.delete(notification.id);
    } else {
      held.dueMs = nextFiring(trigger, centre);
    }
    centre.show(notification);
  }
}

export {centre as notificationCentre};
