import {closeDatabase, read} from '../src/database/connection';
import {createAppStore} from '../src/store/createAppStore';
import {changeSettings} from '../src/store/settings/thunks';
import {startUp} from '../src/store/startUp';

/** Lets time pass, with all the work that it sets off. */
export const pass = (seconds = 0) =>
  jest.advanceTimersByTimeAsync(seconds * 1000);

/** Ends the process. The disk and the system's own state stay. */
export async function kill() {
  await pass();
  jest.clearAllTimers();
  await closeDatabase();
}

/** Starts the real store on the real database, as the app does. */
export async function launch() {
  const store = createAppStore();
  await store.dispatch(startUp());
  await pass();
  return store;
}

export async function launchOnboarded(settings) {
  const store = await launch();
  await store.dispatch(changeSettings({disclaimerAccepted: true, ...settings}));
  await pass();
  return store;
}

/** A kill, then a launch after the clock has moved. */
export async function relaunch(secondsLater = 0) {
  const nowMs = Date.now();
  await kill();
  jest.setSystemTime(nowMs + secondsLater * 1000);
  return launch();
}

export const rows = (sql) => read((db) => db.getAllAsync(sql));
