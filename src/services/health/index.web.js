import {Failure} from '../../rules/failure';
import {METRICS} from '../../rules/health/access';
import {currentZone} from '../clock';

const standIn = () => globalThis.standIns?.health ?? {};

export const givesSampleNights = true;

export async function readAccess() {
  const {permission, samples} = standIn();
  if (permission === 'denied') {
    return {store: 'ready', granted: []};
  }
  return samples?.platform === 'ios'
    ? {store: 'ready'}
    : {store: 'ready', granted: [...METRICS, 'history']};
}

export async function requestAccess() {}

async function fixedNights(metric, span) {
  const {sampleNights} = await import('../../rules/health/sampleNights');
  const nowMs = Date.now();
  return sampleNights(metric, span, currentZone()).filter(
    ({time, end = time}) => Date.parse(end) <= nowMs,
  );
}

export async function readSamples(metric, span) {
  const {samples} = standIn();
  if (!samples) {
    return fixedNights(metric, span);
  }
  // One whose time cannot be read here is passed on, for the rule to judge.
  const isOutside = (sample) =>
    Date.parse(sample?.end ?? sample?.time) < span.fromMs ||
    Date.parse(sample?.start ?? sample?.time) > span.toMs;
  return (samples[metric] ?? []).filter((sample) => !isOutside(sample));
}

export async function openSettings() {
  throw new Failure('health', 'noSettings');
}
