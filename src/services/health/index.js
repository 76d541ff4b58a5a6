import {requireNativeModule} from 'expo';
import {Failure} from '../../rules/failure';

const native = requireNativeModule('HealthReader');

function fail(cause) {
  const code = cause.code === 'ERR_HEALTH_LOCKED' ? 'locked' : 'unreadable';
  throw new Failure('health', code, {cause});
}

export const givesSampleNights = false;

/** @returns {Promise<import('../../rules/health/access').Access>} */
export const readAccess = () => native.readAccess().catch(fail);

/** Shows the system's prompt, and resolves once it has closed. */
export const requestAccess = () => native.requestAccess().catch(fail);

/** The raw samples of one metric that touch a span. */
export const readSamples = (metric, {fromMs, toMs}) =>
  native.readSamples(metric, fromMs, toMs).catch(fail);

export const openSettings = () =>
  native.openSettings().catch((cause) => {
    throw new Failure('health', 'noSettings', {cause});
  });
