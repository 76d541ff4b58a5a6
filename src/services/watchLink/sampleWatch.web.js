import {localDayOf} from '../../rules/calendar';
import {currentZone} from '../clock';
import {newId} from '../ids';
import {watchEnd} from './index.web';
import {WatchCore} from './WatchCore';

const core = new WatchCore();
const viewers = new Set();

const today = () => localDayOf(Date.now(), currentZone());

const readFace = () => ({
  secondsLeft: core.secondsLeft(Date.now()),
  asksFeeling: Boolean(core.unrated),
  paused: core.isPaused(today()),
  held: {breaks: core.breaks.length, feelings: core.feelings.length},
});
let face = readFace();

/** Reports to the phone if `edit` changed the report, or returns true. */
function change(edit) {
  const before = JSON.stringify(core.report());
  const asked = edit(Date.now());
  const report = JSON.stringify(core.report());
  if (asked || report !== before) {
    watchEnd.send(report);
  }
  face = readFace();
  viewers.forEach((redraw) => redraw());
}

const hear = (text) => change((nowMs) => core.hear(JSON.parse(text), nowMs));

export const sampleWatch = {
  face: () => face,
  subscribe(redraw) {
    viewers.add(redraw);
    return () => viewers.delete(redraw);
  },
  pair: (paired) => watchEnd.pair(paired ? hear : null),
  start: (actionId) =>
    change((nowMs) => core.start(newId(), actionId, today(), nowMs)),
  tick: () => change((nowMs) => core.catchUp(nowMs)),
  end: () => change((nowMs) => core.end(nowMs)),
  rate: (feeling) => change((nowMs) => core.rate(newId(), feeling, nowMs)),
};
