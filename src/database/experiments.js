import {setMark} from './marks';
import {mergeRows} from './mergeRows';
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

/**
 * Empties the table and puts the others back. `secure_delete` alone would miss
 * the stray copies that SQLite leaves as it moves a row between pages.
 * Only the id is kept, so that an import cannot bring the text back.
 */
export async function deleteExperiment(db, id) {
  const others = await db.getAllAsync(
    'SELECT * FROM experiments WHERE id != ? ORDER BY rowid',
    [id],
  );
  const {links} = await db.getFirstAsync(
    `SELECT json_group_object(id, experimentId) AS links FROM sessions
     INDEXED BY sessionsByExperiment WHERE experimentId IS NOT NULL AND experimentId != ?`,
    [id],
  );
  await db.runAsync('DELETE FROM experiments');
  await mergeRows(db, 'experiments', others);
  await db.runAsync(
    'UPDATE sessions SET experimentId = value FROM json_each(?) WHERE sessions.id = key',
    [links],
  );
  await setMark(db, DELETED + id, id);
}

export async function findDeletedExperimentIds(db) {
  const rows = await db.getAllAsync(
    `SELECT value FROM marks WHERE name GLOB '${DELETED}*'`,
  );
  return new Set(rows.map(({value}) => value));
}
