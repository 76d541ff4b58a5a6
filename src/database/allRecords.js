import {findPlanPauses} from './planPauses';
import {findReminders} from './reminders';

/** Every record of the user's, by table, oldest first. */
export async function findAllRecords(db) {
  const all = (table, order) =>
    db.getAllAsync(`SELECT * FROM ${table} ORDER BY ${order}`);
  return {
    sessions: await all('sessions', 'startedAt, id'),
    feedback: await all('feedback', 'createdAt, id'),
    experiments: await all('experiments', 'createdAt, id'),
    decisions: await all('decisions', 'weekStart, actionId'),
    planPauses: await findPlanPauses(db),
    reminders: await findReminders(db),
  };
}
