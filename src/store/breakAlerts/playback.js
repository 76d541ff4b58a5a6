import pLimit from 'p-limit';
import {Failure} from '../../rules/failure';
import {
  prepareChannels,
  startPlayback,
  stopPlayback,
} from '../../services/notifications';
import {t} from '../../translations';
import {CHIME_MS} from '../../variables/sounds';
import {selectForeground} from '../app/slice';
import {changed} from '../events';
import {selectSession} from '../session/selectors';
import {selectBreakIsAudible} from '../sound/selectors';

// The chime needs the service, and so does the timer that unloads it.
const AFTER_END_MS = CHIME_MS + 500;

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
    const aloud = selectBreakIsAudible(state);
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
    predicate: changed(selectBreakIsAudible, selectForeground),
    async effect(action, {getState, cancelActiveListeners, delay}) {
      cancelActiveListeners();
      if (serving && selectSession(getState())?.status === 'completed') {
        await delay(AFTER_END_MS);
      }
      await inTurn(() => update(getState()));
    },
  });
}
