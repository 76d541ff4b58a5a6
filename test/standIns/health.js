import {Platform} from 'react-native';

const EVERYTHING = ['sleep', 'restingHeartRate', 'hrv', 'heartRate', 'history'];

const fresh = () => ({
  /** `ready`, `absent` or `outdated`. */
  store: 'ready',
  /** What the user ticks in the system's prompt. */
  answer: EVERYTHING,
  granted: [],
  samples: {},
  /** An error code that every read fails with. */
  failsWith: null,
  answerAfterMs: 0,
});

/** The phone's health store, behind the HealthReader module. */
export const healthStore = fresh();

const failure = (code) => Object.assign(new Error(code), {code});

async function readSamples(metric, fromMs, toMs) {
  const {granted, samples, failsWith, answerAfterMs} = healthStore;
  if (answerAfterMs) {
    await new Promise((resolve) => setTimeout(resolve, answerAfterMs));
  }
  if (failsWith) {
    throw failure(failsWith);
  }
  if (granted.includes(metric)) {
    return (samples[metric] ?? []).filter(
      ({time, start = time, end = time}) =>
        Date.parse(end) >= fromMs && Date.parse(start) <= toMs,
    );
  }
  // HealthKit hides a refusal, and Health Connect throws.
  if (Platform.OS === 'ios') {
    return [];
  }
  throw failure('ERR_UNEXPECTED');
}

export const healthReader = {
  readAccess: jest.fn(async () => ({
    store: healthStore.store,
    ...(Platform.OS === 'android' && {granted: [...healthStore.granted]}),
  })),
  requestAccess: jest.fn(async () => {
    healthStore.granted = healthStore.answer;
  }),
  readSamples: jest.fn(readSamples),
  openSettings: jest.fn(async () => {}),
};

globalThis.expo.modules.HealthReader = healthReader;

beforeEach(() => {
  Object.assign(healthStore, fresh());
});
