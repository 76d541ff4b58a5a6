import {addDays, weekStartOf} from '../rules/calendar';
import {nextSnapshot} from '../rules/watch/state';
import {findMark, setMark} from './marks';
import {findPlanPauses} from './planPauses';
import {findReminders} from './reminders';

// What waits to go to the watch: the latest snapshot, and receipts.

async function findPlans(db, today) {
  // A watch that has not followed the phone into a new zone can be a day behind.
  const fromDay = addDays(today, -1);
  return {
    pauses: await findPlanPauses(db, fromDay),
    decisions: await db.getAllAsync(
      'SELECT * FROM decisions WHERE weekStart >= ? ORDER BY weekStart, actionId',
      [weekStartOf(fromDay)],
    ),
    reminders: await findReminders(db),
  };
}

/** Brings the queued snapshot up to date, and resolves to it. */
export async function queueSnapshot(db, sync, {today, nowMs}) {
  const queued = JSON.parse(await findMark(db, 'watchSnapshot'));
  const plans = sync.plans && (await findPlans(db, today));
  const snapshot = nextSnapshot(queued, {sync, plans}, nowMs);
  if (snapshot !== queued) {
    await setMark(db, 'watchSnapshot', JSON.stringify(snapshot));
  }
  return snapshot;
}

/** Adds receipts, and resolves to all that are queued. */
export async function queueReceipts(db, ids) {
  if (ids.length > 0) {
    await db.runAsync(
      `INSERT OR IGNORE INTO watchReceipts VALUES ${ids.map(() => '(?)')}`,
      ids,
    );
  }
  const rows = await db.getAllAsync('SELECT id FROM watchReceipts ORDER BY id');
  return rows.map(({id}) => id);
}

export const clearReceipts = (db) => db.runAsync('DELETE FROM watchReceipts');
