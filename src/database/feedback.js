import {putRow} from './rows';

/**
 * @typedef {object} Feedback
 * @property {string} id
 * @property {string} sessionId a session has at most one
 * @property {'better'|'same'|'worse'|'unclear'} feeling
 * @property {?('interrupted'|'uncomfortable'|'noTime'|'other')} earlyReason
 * @property {string} note
 * @property {number} createdAt
 * @property {number} updatedAt
 */

export const saveFeedback = (db, feedback) => putRow(db, 'feedback', feedback);

/** How often each action has felt worse since an instant. */
export async function countWorseFeelings(db, sinceMs) {
  const rows = await db.getAllAsync(
    `SELECT actionId, count(*) AS times
     FROM feedback CROSS JOIN sessions ON sessions.id = sessionId
     WHERE feeling = 'worse' AND createdAt >= ? GROUP BY actionId`,
    [sinceMs],
  );
  return Object.fromEntries(rows.map((row) => [row.actionId, row.times]));
}
