import {isActive} from '../rules/sessionClock';
import {findDeletedExperimentIds} from './experiments';
import {KEYS, mergeRows} from './mergeRows';
import {findLastStarted} from './sessions';

// Which of a file's records may come in. Feedback is judged once the sessions are in.
const ADMIT = {
  async sessions(db, sessions) {
    const last = await findLastStarted(db);
    const underWayId = isActive(last) && last.id;
    return sessions
      .filter((session) => !isActive(session) && session.id !== underWayId)
      .map((session) => ({...session, bankedMs: session.actualSec * 1000}));
  },
  async feedback(db, feedback) {
    const strays = await db.getAllAsync(
      `SELECT key FROM json_each(?) WHERE NOT EXISTS
       (SELECT 1 FROM sessions WHERE sessions.id = value AND status IN ('completed', 'endedEarly'))`,
      [JSON.stringify(feedback.map(({sessionId}) => sessionId))],
    );
    const places = new Set(strays.map(({key}) => key));
    return feedback.filter((record, place) => !places.has(place));
  },
  async experiments(db, experiments) {
    const deleted = await findDeletedExperimentIds(db);
    return experiments.filter(({id}) => !deleted.has(id));
  },
};

/**
 * Merges an export's records, by table, into those stored. The newer of two wins.
 *
 * @returns {Promise<{changed: number, leftOut: Object<string, number>}>}
 */
export async function mergeRecords(db, records) {
  const outcome = {changed: 0, leftOut: {}};
  // With up to 64 MB of cache, each changed page is written once, at the commit.
  await db.execAsync('PRAGMA cache_size = -64000');
  for (const table of Object.keys(KEYS)) {
    const offered = records[table];
    const admitted = (await ADMIT[table]?.(db, offered)) ?? offered;
    outcome.changed += await mergeRows(db, table, admitted);
    if (admitted.length < offered.length) {
      outcome.leftOut[table] = offered.length - admitted.length;
    }
  }
  await db.execAsync(
    `UPDATE sessions SET experimentId = NULL
     WHERE experimentId IS NOT NULL AND experimentId NOT IN (SELECT id FROM experiments);
     UPDATE experiments SET sessionId = NULL
     WHERE sessionId IS NOT NULL AND sessionId NOT IN (SELECT id FROM sessions);`,
  );
  return outcome;
}
