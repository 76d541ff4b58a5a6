import {putRow} from './rows';

// A mark is a named string of bookkeeping that must commit together with records.

export const setMark = (db, name, value) => putRow(db, 'marks', {name, value});

export const clearMark = (db, name) =>
  db.runAsync('DELETE FROM marks WHERE name = ?', [name]);

export async function findMark(db, name) {
  const row = await db.getFirstAsync('SELECT value FROM marks WHERE name = ?', [
    name,
  ]);
  return row?.value ?? null;
}
