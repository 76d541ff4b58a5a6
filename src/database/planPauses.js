import {putRow} from './rows';

/**
 * @typedef {object} PlanPause
 * @property {string} date the local day whose reminders it silences
 * @property {'time'|'caregiving'|'other'} reason
 * @property {number} updatedAt
 */

export const savePlanPause = (db, {date, reason, updatedAt}) =>
  putRow(db, 'planPauses', {date, reason, updatedAt});

export const deletePlanPause = (db, date) =>
  db.runAsync('DELETE FROM planPauses WHERE date = ?', [date]);

/** @returns {Promise<PlanPause[]>} those on `fromDay` or later, in order; all of them without it */
export const findPlanPauses = (db, fromDay = '') =>
  db.getAllAsync('SELECT * FROM planPauses WHERE date >= ? ORDER BY date', [
    fromDay,
  ]);
