import {AppState} from 'react-native';
import {setForeground} from '../src/store/app/thunks';
import {createAppStore} from '../src/store/createAppStore';
import {registerBackgroundWork} from '../src/store/reminders/background';
import {switchNotifications} from '../src/store/reminders/thunks';
import {kill, launchOnboarded, pass} from './launch';

/** Dispatches a thunk and waits for all the work that it sets off. */
export async function perform(store, thunk) {
  await store.dispatch(thunk);
  await pass();
}

export function setVisible(store, visible) {
  AppState.currentState = visible ? 'active' : 'background';
  return perform(store, setForeground(visible));
}

/** Launches as index.js does, and switches notifications on. */
export async function launchNotified(settings) {
  AppState.currentState = 'active';
  const store = await launchOnboarded(settings);
  registerBackgroundWork(store);
  await perform(store, switchNotifications(true));
  return store;
}

/** Kills the app. Returns the store, not yet started, that the next notification event would wake. */
export async function quit() {
  const nowMs = Date.now();
  await kill();
  jest.setSystemTime(nowMs);
  AppState.currentState = 'background';
  const store = createAppStore();
  registerBackgroundWork(store);
  return store;
}
