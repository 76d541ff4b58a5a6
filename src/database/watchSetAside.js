const KEPT = 50;

export async function keepAside(db, texts, nowMs) {
  for (const text of texts) {
    await db.runAsync('INSERT OR REPLACE INTO watchSetAside VALUES (?, ?)', [
      text,
      nowMs,
    ]);
    await db.runAsync(
      `DELETE FROM watchSetAside WHERE rowid NOT IN
       (SELECT rowid FROM watchSetAside ORDER BY rowid DESC LIMIT ${KEPT})`,
    );
  }
}

export async function countKeptAside(db, sinceMs) {
  const {messages} = await db.getFirstAsync(
    'SELECT count(*) AS messages FROM watchSetAside WHERE receivedAt >= ?',
    [sinceMs],
  );
  return messages;
}
