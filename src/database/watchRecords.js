import {sessionFrom} from '../rules/watch/session';
import {mergeRows} from './mergeRows';

// Only the feeling is replaced: a stored reason and note stay.
const LATER_FEELING_WINS = `ON CONFLICT (sessionId) DO UPDATE
  SET feeling = excluded.feeling, updatedAt = excluded.updatedAt
  WHERE excluded.updatedAt > updatedAt`;

async function mergeBreaks(db, breaks) {
  const phoneSessions = await db.getAllAsync(
    `SELECT id FROM sessions WHERE id IN (SELECT value FROM json_each(?)) AND source = 'phone'`,
    [JSON.stringify(breaks.map(({id}) => id))],
  );
  const taken = new Set(phoneSessions.map(({id}) => id));
  const sessions = breaks.filter(({id}) => !taken.has(id)).map(sessionFrom);
  return mergeRows(db, 'sessions', sessions);
}

const holdFeelings = (db, feelings) =>
  db.runAsync(
    `INSERT INTO waitingFeelings
     SELECT value ->> 'sessionId', value ->> 'feeling', value ->> 'updatedAt'
     FROM json_each(?) WHERE true ${LATER_FEELING_WINS}`,
    [JSON.stringify(feelings)],
  );

/** Each held feeling whose break has come becomes its feedback, under the break's id. */
async function releaseFeelings(db) {
  const {changes} = await db.runAsync(
    `INSERT INTO feedback (id, sessionId, feeling, note, createdAt, updatedAt)
     SELECT id, id, feeling, '', held.updatedAt, held.updatedAt
     FROM waitingFeelings AS held CROSS JOIN sessions ON id = sessionId
     WHERE source = 'watch' ${LATER_FEELING_WINS} ON CONFLICT DO NOTHING`,
  );
  await db.execAsync(
    'DELETE FROM waitingFeelings WHERE EXISTS (SELECT 1 FROM sessions WHERE id = sessionId)',
  );
  return changes;
}

/** Stores checked records from a watch. Resolves to the names of the tables that changed. */
export async function mergeWatchRecords(db, {breaks, feelings}) {
  if (breaks.length + feelings.length === 0) {
    return [];
  }
  await holdFeelings(db, feelings);
  const changes = {
    sessions: await mergeBreaks(db, breaks),
    feedback: await releaseFeelings(db),
  };
  return Object.keys(changes).filter((table) => changes[table] > 0);
}

export const deleteWatchRecords = (db) =>
  db.execAsync(
    `DELETE FROM sessions WHERE source = 'watch';
     DELETE FROM waitingFeelings;
     DELETE FROM watchReceipts;
     DELETE FROM watchSetAside;`,
  );
