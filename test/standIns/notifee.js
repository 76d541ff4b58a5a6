import {
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native/dist/types/Notification';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {Platform} from 'react-native';
import {notificationCentre as centre} from './notificationCentre';

// notifee's calls over the notification centre, with its own enums and argument checks.

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';
export * from '@notifee/react-native/dist/types/Trigger';

const onAndroid = Platform.OS === 'android';
const {AUTHORIZED, DENIED, NOT_DETERMINED} = AuthorizationStatus;
const STATUSES = {
  granted: AUTHORIZED,
  denied: DENIED,
  unasked: onAndroid ? DENIED : NOT_DETERMINED,
};

export default {
  getNotificationSettings: async () => ({
    authorizationStatus: STATUSES[centre.permission],
    android: {alarm: Number(!onAndroid || centre.exactAllowed)},
  }),
  requestPermission: jest.fn(async () => {
    if (centre.permission === 'unasked') {
      centre.permission = centre.answer;
    }
  }),
  openNotificationSettings: jest.fn(async () => {}),
  openAlarmPermissionSettings: jest.fn(async () => {}),
  isChannelBlocked: async (id) => onAndroid && centre.blockedChannel === id,
  async createChannels(channels) {
    for (const channel of channels) {
      centre.channels[channel.id] ??= validateChannel(channel);
    }
  },

  createTriggerNotification: jest.fn(async (given, trigger) => {
    const notification = validateNotification(given);
    centre.hold(notification, validateTrigger(trigger));
    centre.emit(EventType.TRIGGER_NOTIFICATION_CREATED, notification);
  }),
  async displayNotification(given) {
    const notification = validateNotification(given);
    if (notification.android?.asForegroundService) {
      centre.startService(notification);
    } else {
      centre.show(notification);
    }
  },
  getTriggerNotifications: async () => [...centre.pending.values()],
  cancelTriggerNotification: async (id) => centre.pending.delete(id),
  async cancelAllNotifications(ids) {
    for (const held of [centre.pending, centre.shown]) {
      (ids ?? [...held.keys()]).forEach((id) => held.delete(id));
    }
  },

  registerForegroundService: (runner) => (centre.app.runner = runner),
  stopForegroundService: async () => (centre.service.running = false),
  onForegroundEvent: (observer) => (centre.app.inForeground = observer),
  onBackgroundEvent: (observer) => (centre.app.inBackground = observer),
  getInitialNotification: async () => centre.launchedBy,
};
