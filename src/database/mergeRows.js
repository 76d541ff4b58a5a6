// What makes two records the same one. A break has one feeling, whatever its id.
export const KEYS = {
  sessions: ['id'],
  feedback: ['sessionId'],
  experiments: ['id'],
  decisions: ['weekStart', 'actionId'],
  planPauses: ['date'],
  reminders: ['actionId'],
};

/**
 * Adds rows, and replaces those that are older here. All go in one statement,
 * since each call crosses to another thread. Resolves to how many it changed.
 */
export async function mergeRows(db, table, rows) {
  const described = await db.getAllAsync(`PRAGMA table_info(${table})`);
  const columns = described.map(({name}) => name);
  const updates = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  const {changes} = await db.runAsync(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns.map((name, index) => `value ->> ${index}`)} FROM json_each(?) WHERE true
     ON CONFLICT (${KEYS[table]}) DO UPDATE SET ${updates} WHERE excluded.updatedAt > updatedAt
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(rows.map((row) => columns.map((name) => row[name])))],
  );
  return changes;
}
