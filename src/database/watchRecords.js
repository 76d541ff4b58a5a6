import {feedbackFrom, sessionFrom, supersedes} from '../rules/watch/merge';
import {newId} from '../services/ids';
import {saveFeedback} from './feedback';
import {putRow} from './rows';
import {saveSession} from './sessions';

const findOrigin = (db, id) =>
  db.getFirstAsync('SELECT source, updatedAt FROM sessions WHERE id = ?', [id]);

const findFeeling = (db, table, sessionId) =>
  db.getFirstAsync(`SELECT * FROM ${table} WHERE sessionId = ?`, [sessionId]);

/** Resolves to whether the session was stored. */
async function mergeBreak(db, record) {
  const stored = await findOrigin(db, record.id);
  const wins = stored?.source !== 'phone' && supersedes(record, stored);
  if (wins) {
    await saveSession(db, sessionFrom(record));
  }
  return wins;
}

/** Resolves to whether feedback was stored. A feeling waits until its break has come. */
async function mergeFeeling(db, {sessionId, feeling, updatedAt}) {
  const record = {sessionId, feeling, updatedAt};
  const session = await findOrigin(db, sessionId);
  const table = session ? 'feedback' : 'waitingFeelings';
  const stored = await findFeeling(db, table, sessionId);
  if (session?.source === 'phone' || !supersedes(record, stored)) {
    return false;
  }
  await (session
    ? saveFeedback(db, feedbackFrom(record, stored, newId()))
    : putRow(db, table, record));
  return Boolean(session);
}

const takeWaitingFeelings = (db, sessionIds) =>
  db.getAllAsync(
    `DELETE FROM waitingFeelings
     WHERE sessionId IN (${sessionIds.map(() => '?')}) RETURNING *`,
    sessionIds,
  );

/** Stores checked records from a watch. Resolves to the names of the tables that changed. */
export async function mergeWatchRecords(db, {breaks, feelings}) {
  const changed = new Set();
  for (const record of breaks) {
    if (await mergeBreak(db, record)) {
      changed.add('sessions');
    }
  }
  const waiting = await takeWaitingFeelings(
    db,
    breaks.map(({id}) => id),
  );
  for (const record of [...waiting, ...feelings]) {
    if (await mergeFeeling(db, record)) {
      changed.add('feedback');
    }
  }
  return [...changed];
}

export const deleteWatchRecords = (db) =>
  db.execAsync(
    `DELETE FROM sessions WHERE source = 'watch';
     DELETE FROM waitingFeelings;
     DELETE FROM watchReceipts;
     DELETE FROM watchSetAside;`,
  );
