import {
  BATCH_SIZE,
  compareStates,
  MESSAGE_VERSION,
  WATCH_MINUTES,
} from '../../rules/watch/protocol.js';

const FEELING_WAIT_MS = 600_000;
const LEADS_KEPT = 20;

/**
 * A watch's timer and outbox, for the browser's sample watch and for tests.
 * WatchCore.swift and WatchCore.kt are the same, method for method: change all three.
 */
export class WatchCore {
  running = null;
  /** The last break, while the watch asks how it felt. */
  unrated = null;
  breaks = [];
  feelings = [];
  /** The phone's latest state. Null until the two have met. */
  phone = null;
  /** For recent states: how far our clock is ahead of the phone's, plus the time in transit. */
  leadsMs = [];

  start(id, actionId, localDay, nowMs) {
    if (this.running) {
      return;
    }
    const plannedMin = WATCH_MINUTES[actionId];
    this.running = {id, actionId, plannedMin, localDay, startedAt: nowMs};
    this.unrated = null;
  }

  secondsLeft(nowMs) {
    return this.running
      ? this.running.plannedMin * 60 - this.playedSec(this.running, nowMs)
      : 0;
  }

  catchUp(nowMs) {
    // A clock that was set back must not hold the timer still until it has caught up.
    if (this.running && nowMs < this.running.startedAt) {
      this.running = {...this.running, startedAt: nowMs};
    }
    if (this.secondsLeft(nowMs) === 0) {
      this.end(nowMs);
    }
    if (this.unrated && nowMs - this.unrated.endedAt > FEELING_WAIT_MS) {
      this.unrated = null;
    }
  }

  end(nowMs) {
    const {running} = this;
    if (!running) {
      return;
    }
    const actualSec = this.playedSec(running, nowMs);
    const endedAt = running.startedAt + actualSec * 1000;
    const status =
      actualSec === running.plannedMin * 60 ? 'completed' : 'endedEarly';
    const record = {...running, endedAt, actualSec, status, updatedAt: endedAt};
    this.breaks.push(record);
    this.unrated = record;
    this.running = null;
  }

  /** A null feeling is Skip. */
  rate(id, feeling, nowMs) {
    const {unrated} = this;
    if (unrated && feeling) {
      const updatedAt = Math.max(nowMs, unrated.updatedAt);
      this.feelings.push({id, sessionId: unrated.id, feeling, updatedAt});
    }
    this.unrated = null;
  }

  isPaused(localDay) {
    return (
      this.phone?.plans?.pauses.some(({date}) => date === localDay) ?? false
    );
  }

  /** Returns whether the state was understood, and so is owed a report. */
  hear(state, nowMs) {
    if (state.version !== MESSAGE_VERSION || state.type !== 'state') {
      return false;
    }
    this.catchUp(nowMs);
    this.leadsMs = [...this.leadsMs, nowMs - state.sentAt].slice(-LEADS_KEPT);
    this.breaks = this.breaks.filter(({id}) => !state.received.includes(id));
    this.feelings = this.feelings.filter(
      ({id}) => !state.received.includes(id),
    );
    // At the first meeting no deletion applies: the phone never had these records.
    const known = this.phone ?? state;
    const isNewErasure =
      state.generation > known.generation &&
      JSON.stringify(state.erasure) !== JSON.stringify(known.erasure);
    if (state.erasure && isNewErasure) {
      this.erase(state.erasure);
    }
    this.phone = compareStates(state, known) > 0 ? state : known;
    return true;
  }

  report() {
    const sync = this.phone?.sync;
    return {
      version: MESSAGE_VERSION,
      type: 'report',
      generation: this.phone?.generation ?? 0,
      stateAt: this.phone?.stateAt ?? 0,
      breaks: sync?.breaks ? this.breaks.slice(0, BATCH_SIZE) : [],
      feelings: sync?.feelings ? this.feelings.slice(0, BATCH_SIZE) : [],
    };
  }

  playedSec({startedAt, plannedMin}, nowMs) {
    const sec = Math.floor((nowMs - startedAt) / 1000);
    return Math.min(Math.max(sec, 0), plannedMin * 60);
  }

  erase({at, heldThrough}) {
    // The quickest message tells the skew best. What error is left leans towards deleting.
    const cutMs = Math.max(at + Math.min(...this.leadsMs), heldThrough);
    this.breaks = this.breaks.filter(({updatedAt}) => updatedAt > cutMs);
    const kept = new Set(this.breaks.map(({id}) => id));
    this.feelings = this.feelings.filter(({sessionId}) => kept.has(sessionId));
    this.unrated = kept.has(this.unrated?.id) ? this.unrated : null;
  }
}
