import {MESSAGE_VERSION} from './protocol.js';

// All that a record may show to a watch. What is not named here cannot be sent.
const PLAN_FIELDS = {
  pauses: ['date', 'reason'],
  decisions: ['weekStart', 'actionId', 'decision'],
  reminders: ['actionId', 'enabled', 'time', 'weekdays'],
};

const pick = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field]]));

const allowedOf = (plans) =>
  Object.fromEntries(
    Object.entries(PLAN_FIELDS).map(([kind, fields]) => [
      kind,
      plans[kind].map((record) => pick(record, fields)),
    ]),
  );

/**
 * The switches and plans as the watch should have them, or `queued` itself if
 * nothing differs. `stateAt` never goes back, whatever the device clock does.
 */
export function nextSnapshot(queued, {sync, plans}, nowMs) {
  const next = {
    stateAt: queued?.stateAt ?? 0,
    sync: pick(sync, ['breaks', 'feelings', 'plans']),
    plans: sync.plans ? allowedOf(plans) : null,
  };
  return JSON.stringify(next) === JSON.stringify(queued)
    ? queued
    : {...next, stateAt: Math.max(nowMs, next.stateAt + 1)};
}

export const stateMessage = ({lineage, snapshot, received}, nowMs) => ({
  version: MESSAGE_VERSION,
  type: 'state',
  sentAt: nowMs,
  ...pick(lineage, ['generation', 'erasure']),
  ...pick(snapshot, ['stateAt', 'sync', 'plans']),
  received,
});
