import {findMark, setMark} from './marks';
import {putRow} from './rows';

export const saveSession = (db, session) => putRow(db, 'sessions', session);

export async function saveStartedSession(db, session) {
  await saveSession(db, session);
  // A mark and not the latest start time, which the device clock can falsify.
  await setMark(db, 'lastStarted', session.id);
}

/** The break last started on this phone, or null. */
export const findLastStarted = (db) =>
  db.getFirstAsync(
    `SELECT * FROM sessions WHERE id = (SELECT value FROM marks WHERE name = 'lastStarted')`,
  );

export const markFeedbackOffered = (db, sessionId) =>
  setMark(db, 'feedbackOffered', sessionId);

/** The break that is running, paused or still owed its Feedback, or null. */
export async function findOpenSession(db) {
  const [session, offeredId] = await Promise.all([
    findLastStarted(db),
    findMark(db, 'feedbackOffered'),
  ]);
  return session?.id === offeredId ? null : session;
}
