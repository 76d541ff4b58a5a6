/** The finished breaks of these local days, in order, each with its feedback. */
export const findFinishedBreaks = (db, firstDay, lastDay) =>
  db.getAllAsync(
    `SELECT sessions.id, actionId, localDay, actualSec, status, source, feeling, earlyReason, note
     FROM sessions LEFT JOIN feedback ON sessionId = sessions.id
     WHERE localDay BETWEEN ? AND ? AND status IN ('completed', 'endedEarly')
     ORDER BY localDay, startedAt`,
    [firstDay, lastDay],
  );

/** An observed experiment belongs to the day of its break. */
export const findOutcomes = (db, firstDay, lastDay) =>
  db.getAllAsync(
    `SELECT outcome FROM sessions CROSS JOIN experiments ON sessionId = sessions.id
     WHERE localDay BETWEEN ? AND ? AND state = 'observed'`,
    [firstDay, lastDay],
  );
