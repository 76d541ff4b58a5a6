import {clearMark, findMark, setMark} from './marks';

const OWED = 'erasureOwed';

/** Empties every table that exists, and resolves to their names. */
export async function emptyTables(db) {
  const tables = await db.getAllAsync(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
  const names = tables.map(({name}) => name);
  // Lasts until the commit, so the order of the tables does not matter.
  await db.execAsync('PRAGMA defer_foreign_keys = ON');
  await db.execAsync(names.map((name) => `DELETE FROM "${name}";`).join(''));
  return names;
}

/** Notes which domains have yet to do their part of "Delete all data". */
export const saveErasureOwed = (db, names) =>
  names.length > 0 ? setMark(db, OWED, names.join()) : clearMark(db, OWED);

export const findErasureOwed = async (db) =>
  (await findMark(db, OWED))?.split(',') ?? [];
