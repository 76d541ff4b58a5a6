import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {METRICS, NIGHT_METRICS} from '../../src/rules/health/access.js';

export function readJson(path) {
  try {
    return JSON.parse(
      new TextDecoder('utf-8', {fatal: true}).decode(readFileSync(path)),
    );
  } catch (error) {
    throw new Error(`Cannot read ${path} as JSON in UTF-8: ${error.message}`);
  }
}

export function readRecording(path) {
  const samples = readJson(path);
  if (!METRICS.some((metric) => samples?.[metric] !== undefined)) {
    throw new Error(
      `${path} holds no samples. It needs an object with any of the lists ${METRICS.join(', ')}.`,
    );
  }
  const odd = NIGHT_METRICS.find(
    (metric) => !Array.isArray(samples[metric] ?? []),
  );
  if (odd) {
    throw new Error(`In ${path}, "${odd}" must be a list of samples.`);
  }
  return samples;
}

/** Runs a command on the one path that it was given. A failure is one line and exit code 1. */
export function runOnPath(usage, command) {
  const paths = process.argv.slice(2);
  if (paths.length !== 1 || paths[0].startsWith('-')) {
    console.error(`Usage: ${usage}`);
    process.exit(2);
  }
  try {
    // npm moves to the project's root, and notes in INIT_CWD where the user was.
    command(resolve(process.env.INIT_CWD ?? '', paths[0]));
  } catch (error) {
    console.error(error.message.replace(/\s+/g, ' '));
    process.exitCode = 1;
  }
}
