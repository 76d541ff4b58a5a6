import {WatchCore} from '../../src/services/watchLink/WatchCore';

const fresh = () => ({
  paired: false,
  inReach: true,
  /** How far the watch's clock is ahead of the phone's. */
  skewMs: 0,
  day: '2027-01-13',
  core: new WatchCore(),
  /** Carries a message either way. Replace it to drop, double or delay. */
  carry: (arrive) => arrive(),
  /** Every state that the phone handed to the system. */
  states: [],
  inbox: [],
  listeners: {},
  idsGiven: 0,
});

/** The watch behind the WatchLink module. Set `paired` before a launch to have one. */
export const watch = {
  ...fresh(),
  nowMs: () => Date.now() + watch.skewMs,
  newId: () =>
    `00000000-0000-4000-8000-${String(++watch.idsGiven).padStart(12, '0')}`,
  /** Sends the watch's report, or any other message. */
  send(message = watch.core.report()) {
    const text =
      typeof message === 'string' ? message : JSON.stringify(message);
    if (watch.inReach) {
      watch.carry(() => {
        watch.inbox = [text];
        watch.listeners.onMessage?.();
      });
    }
  },
  hear(text) {
    watch.core.hear(JSON.parse(text), watch.nowMs());
    watch.send();
  },
  /** A break that ends just now. Returns its id. */
  finishBreak({actionId = 'screen-break', sec = 60, feeling = null} = {}) {
    const id = watch.newId();
    watch.core.start(id, actionId, watch.day, watch.nowMs() - sec * 1000);
    watch.core.end(watch.nowMs());
    watch.core.rate(watch.newId(), feeling, watch.nowMs());
    watch.send();
    return id;
  },
};

globalThis.expo.modules.WatchLink = {
  isPaired: async () => watch.paired,
  async send(text) {
    if (watch.inReach) {
      watch.states.push(JSON.parse(text));
      watch.carry(() => watch.hear(text));
    }
    return watch.inReach;
  },
  takeInbox: async () => watch.inbox.splice(0),
  addListener(event, listener) {
    watch.listeners[event] = listener;
  },
};

beforeEach(() => {
  Object.assign(watch, fresh());
});
