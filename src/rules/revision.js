/** A changed record. It is always newer than before, even if the clock was set back. */
export const revised = (record, change, nowMs) => ({
  ...record,
  ...change,
  updatedAt: Math.max(nowMs, record.updatedAt + 1),
});
