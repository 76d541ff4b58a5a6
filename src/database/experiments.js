import {read, write} from './connection';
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
 */
async function rewriteWithout(db, id) {
  const others = await db.getAllAsync(
    'SELECT * FROM experiments WHERE id != ? ORDER BY rowid',
    [id],
  );
  await db.runAsync('DELETE FROM experiments');
  await mergeRows(db, 'experiments', others);
  await db.runAsync(
    'UPDATE sessions SET experimentId = NULL WHERE experimentId = ?',
    [id],
  );
  // Only the id is kept, so that an import cannot bring the text back.
  await setMark(db, DELETED + id, id);
}

const switchForeignKeys = (position) =>
  read((db) => db.execAsync(`PRAGMA foreign_keys = ${position}`));

/**
 * Commits by itself. With foreign keys on, the rewrite would unlink every
 * session. The three turns queue together, so no other work comes between them.
 */
export const deleteExperiment = (id) =>
  Promise.all([
    switchForeignKeys('OFF'),
    write((db) => rewriteWithout(db, id)),
    switchForeignKeys('ON'),
  ]);

export async function findDeletedExperimentIds(db) {
  const rows = await db.getAllAsync(
    `SELECT value FROM marks WHERE name GLOB '${DELETED}*'`,
  );
  return new Set(rows.map(({value}) => value));
}
