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
