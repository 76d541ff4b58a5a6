export const NIGHT_METRICS = ['sleep', 'restingHeartRate', 'hrv'];
export const METRICS = [...NIGHT_METRICS, 'heartRate'];

/**
 * @typedef {object} Access
 * @property {'ready'|'absent'|'outdated'} store
 * @property {string[]} [granted] metrics, and `history`. iOS never tells.
 */

export const mayRead = ({store, granted}, what) =>
  store === 'ready' && (granted?.includes(what) ?? true);

export const withheldMetrics = (access) =>
  METRICS.filter((metric) => !mayRead(access, metric));

/** @returns {'absent'|'outdated'|'denied'|null} why nothing at all can be read */
export function obstacleOf(access) {
  if (access.store !== 'ready') {
    return access.store;
  }
  return METRICS.some((metric) => mayRead(access, metric)) ? null : 'denied';
}
