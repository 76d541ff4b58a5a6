/**
 * Inserts a row, or updates the one that has its key. `table` and the names in
 * `row` become SQL, so they never come from input.
 */
export function putRow(db, table, row) {
  const columns = Object.keys(row);
  return db.runAsync(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})
     ON CONFLICT DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`)}`,
    Object.values(row),
  );
}
