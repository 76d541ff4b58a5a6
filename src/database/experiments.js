import {setMark} from './marks';
import {putRow} from './rows';

const DELETED = 'deletedExperiment:';

export const saveExperiment = (db, experiment) =>
  putRow(db, 'experiments', experiment);

export const findExperiment = (db, id) =>
  db.getFirstAsync('SELECT * FROM experiments WHERE id = ?', [id]);

export const findNewestExperiments = (db, count) =>
  db.getAllAsync(
    'SELECT * FROM experiments ORDER BY createdAt DESC, rowid DESC LIMIT ?',
    [count],
  );

/** Its session stays, unlinked. Only the id is kept, so that an import cannot bring the text back. */
export async function deleteExperiment(db, id) {
  await db.runAsync('DELETE FROM experiments WHERE id = ?', [id]);
  await setMark(db, DELETED + id, id);
}

export async function findDeletedExperimentIds(db) {
  const rows = await db.getAllAsync(
    `SELECT value FROM marks WHERE name GLOB '${DELETED}*'`,
  );
  return new Set(rows.map(({value}) => value));
}
