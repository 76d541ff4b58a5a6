import {AppState} from 'react-native';
import {ROOM} from '../../rules/reminders/limits';
import {DAY_MS} from '../../variables/limits';

// The local version: a list in memory, delivered while the page is open.

const pending = new Map();
const delivered = [];
let timer;
let onEvent;

const report = ({channel, data}, tapped) =>
  onEvent?.({
    ...data,
    channel,
    tapped,
    visible: AppState.currentState !== 'background',
  });

function deliver(message) {
  pending.delete(message.id);
  delivered.push(message);
  if (globalThis.Notification?.permission === 'granted') {
    const {title, body, channel} = message;
    const silent = channel === 'quietBreakEnd';
    new Notification(title, {body, silent}).onclick = () => {
      focus();
      report(message, true);
    };
  }
  report(message, false);
}

function deliverDue() {
  clearTimeout(timer);
  [...pending.values()].filter(({atMs}) => atMs <= Date.now()).forEach(deliver);
  if (pending.size > 0) {
    const waits = [...pending.values()].map(({atMs}) => atMs - Date.now());
    // A timer of more than 24 days would fire at once.
    timer = setTimeout(deliverDue, Math.min(DAY_MS, ...waits));
  }
}

/** What browser tests read and tap. */
globalThis.localNotifications = {
  pending: () => [...pending.values()],
  delivered: () => delivered,
  tapLatest: () => report(delivered.at(-1), true),
};

const nothing = async () => {};

export const room = ROOM.android;
export const prepareChannels = nothing;
export const openPermissionSettings = nothing;
export const openTimingSettings = nothing;
export const startPlayback = nothing;
export const stopPlayback = nothing;
export const hasten = deliver;
export const timingIsExact = async () => true;

export const permissionState = async () =>
  globalThis.standIns?.notifications?.permission ?? 'granted';

/** The browser's answer decides only whether a delivery is also shown, so nothing waits for it. */
export async function requestPermission() {
  globalThis.Notification?.requestPermission();
}

export async function post(message) {
  if (message.atMs > Date.now()) {
    pending.set(message.id, message);
    deliverDue();
  }
}

export const listPending = async () =>
  [...pending.values()].map(({id, channel, data}) => ({...data, channel, id}));

export async function withdraw(ids) {
  ids.forEach((id) => pending.delete(id));
  deliverDue();
}

export const withdrawAll = () => withdraw([...pending.keys()]);

export function watchNotifications(handler) {
  onEvent = handler;
}
