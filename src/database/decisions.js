import {putRow} from './rows';

/**
 * @typedef {object} ActionDecision
 * @property {string} actionId
 * @property {string} weekStart a Monday
 * @property {'keep'|'shorten'|'pause'} decision
 * @property {number} updatedAt
 */

export const saveDecision = (db, decision) => putRow(db, 'decisions', decision);

export const deleteDecision = (db, {weekStart, actionId}) =>
  db.runAsync('DELETE FROM decisions WHERE weekStart = ? AND actionId = ?', [
    weekStart,
    actionId,
  ]);

/** A week's decisions, by action id. */
export async function findDecisions(db, weekStart) {
  const rows = await db.getAllAsync(
    'SELECT actionId, decision FROM decisions WHERE weekStart = ?',
    [weekStart],
  );
  return Object.fromEntries(rows.map((row) => [row.actionId, row.decision]));
}
