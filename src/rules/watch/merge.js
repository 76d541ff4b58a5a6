/** Last write wins. A tie keeps what is stored, so a repeat changes nothing. */
export const supersedes = (arriving, stored) =>
  !stored || arriving.updatedAt > stored.updatedAt;

/** @returns {import('../sessionClock.js').BreakSession} */
export const sessionFrom = (watchBreak) => ({
  ...watchBreak,
  source: 'watch',
  guidance: 'silent',
  sound: 'none',
  experimentId: null,
  bankedMs: watchBreak.actualSec * 1000,
  runningSince: null,
});

/** A watch knows only the feeling: a stored reason and note stay. */
export const feedbackFrom = ({sessionId, feeling, updatedAt}, stored, id) => ({
  ...(stored ?? {id, earlyReason: null, note: '', createdAt: updatedAt}),
  sessionId,
  feeling,
  updatedAt,
});
