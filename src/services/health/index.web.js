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

// A real store answers in a later turn, which lets the tap be drawn first. A message
// and not a timer, since tests can hold the page's clock still.
const nextTurn = () =>
  new Promise((resolve) => {
    const {port1, port2} = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

export async function readSamples(metric, span) {
  await nextTurn();
  const {samples} = standIn();
  if (!samples) {
    return fixedNights(metric, span);
  }
  // One whose time cannot be read here is passed on, for the rule to judge.
  const isOutside = (sample) => {
    const startMs = Date.parse(sample?.start ?? sample?.time);
    const endMs = sample?.end ? Date.parse(sample.end) : startMs;
    return endMs < span.fromMs || startMs > span.toMs;
  };
  return (samples[metric] ?? []).filter((sample) => !isOutside(sample));
}

export async function openSettings() {
  throw new Failure('health', 'noSettings');
}
