import {getAvailableVoicesAsync, speak, stop} from 'expo-speech';
import {getLocales} from 'react-native-localize';
import {chooseVoice} from '../../rules/voice';

// A little under the engines' usual pace, and above the 140 words a minute that steps allow.
const RATE = 0.9;
// iOS reports no errors and a browser may never list its voices, so silence is the signal.
const START_DEADLINE_MS = 4000;

let voice = null;
let current = null;

async function findVoice() {
  // On Android this also waits for the engine, which `stop` cannot reach while it starts.
  voice ??= chooseVoice(
    await getAvailableVoicesAsync(),
    getLocales()[0].languageTag,
  );
  return voice;
}

function forget() {
  clearTimeout(current?.deadline);
  current = null;
}

/** Stops at once. A line that was still waiting to start is dropped. */
export function hush() {
  if (current) {
    forget();
    stop().catch(() => {});
  }
}

/**
 * Speaks one line in place of any other. Unless it is hushed or replaced
 * first, exactly one of the callbacks runs.
 */
export async function say(text, {onDone, onUnavailable}) {
  forget();
  const line = {};
  const endWith = (callback) => () => {
    if (current === line) {
      hush();
      callback();
    }
  };
  const fail = endWith(onUnavailable);
  current = line;
  line.deadline = setTimeout(fail, START_DEADLINE_MS);
  try {
    const chosen = await findVoice();
    if (current === line) {
      await stop();
    }
    if (!chosen) {
      fail();
    } else if (current === line) {
      speak(text, {
        voice: chosen.identifier,
        language: chosen.language,
        rate: RATE,
        onStart: () => clearTimeout(line.deadline),
        onDone: endWith(onDone),
        onStopped: endWith(onDone),
        onError: fail,
      });
    }
  } catch {
    fail();
  }
}
