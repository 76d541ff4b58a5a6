import {write} from '../src/database/connection';
import {deletePlanPause, savePlanPause} from '../src/database/planPauses';
import {setForeground} from '../src/store/app/thunks';
import {recordsChanged} from '../src/store/events';
import {changeSettings} from '../src/store/settings/thunks';
import {launchOnboarded, pass, rows} from './launch';
import {watch} from './standIns/watch';

export const ALL_ON = {syncBreaks: true, syncFeelings: true, syncPlans: true};

export function launchPaired(switches) {
  watch.paired = true;
  return launchOnboarded(switches);
}

export async function setSwitches(store, switches) {
  await store.dispatch(changeSettings(switches));
  await pass();
}

export async function setPlanPaused(store, paused, date = watch.day) {
  await write((db) =>
    paused
      ? savePlanPause(db, {date, reason: 'time', updatedAt: Date.now()})
      : deletePlanPause(db, date),
  );
  store.dispatch(recordsChanged(['planPauses']));
  await pass();
}

/** The watch is in reach over a sound link, and the user comes back to the phone app. */
export async function meet(store) {
  Object.assign(watch, {inReach: true, carry: (arrive) => arrive()});
  store.dispatch(setForeground(false));
  store.dispatch(setForeground(true));
  await pass();
}

export const watchBreaks = () =>
  rows(
    `SELECT sessions.id, feeling FROM sessions
     LEFT JOIN feedback ON sessionId = sessions.id
     WHERE source = 'watch' ORDER BY sessions.id`,
  );
