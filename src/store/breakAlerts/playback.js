import pLimit from 'p-limit';
import {Failure} from '../../rules/failure';
import {
  prepareChannels,
  startPlayback,
  stopPlayback,
} from '../../services/notifications';
import {t} from '../../translations';
import {selectForeground} from '../app/slice';
import {changed} from '../events';
import {selectPlaysAloud} from './selectors';

// Out of sight, the chime and the fade need the service for as long as they sound.
const LAST_SOUND_MS = 4000;

async function start() {
  try {
    await prepareChannels();
    await startPlayback({
      id: 'break running',
      channel: 'breakRunning',
      title: t('reminders.running.title'),
      body: t('reminders.running.body'),
    });
  } catch (cause) {
    throw new Failure('reminders', 'playback', {cause});
  }
}

/** Holds Android's foreground service for as long as a break plays aloud. */
export function servePlayback(listen) {
  const inTurn = pLimit(1);
  let serving = false;

  async function update(state) {
    const aloud = selectPlaysAloud(state);
    if (serving && !aloud) {
      await stopPlayback();
      serving = false;
    } else if (!serving && aloud && selectForeground(state)) {
      // Android lets only a visible app start one.
      await start();
      serving = true;
    }
  }

  listen({
    predicate: changed(selectPlaysAloud, selectForeground),
    async effect(action, {getState, cancelActiveListeners, delay}) {
      cancelActiveListeners();
      if (serving && !selectForeground(getState())) {
        await delay(LAST_SOUND_MS);
      }
      await inTurn(() => update(getState()));
    },
  });
}
