import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {isDeepStrictEqual} from 'node:util';
import {buildNights} from '../src/rules/health/nights.js';
import {readJson, readRecording, runOnPath} from './nights/files.js';

function differences(built, expected) {
  const dates = new Set([...built, ...expected].map(({date}) => date));
  return [...dates].sort().flatMap((date) => {
    const [ours, theirs] = [built, expected].map(
      (nights) => nights.find((night) => night.date === date) ?? null,
    );
    return isDeepStrictEqual(ours, theirs)
      ? []
      : `  built    ${JSON.stringify(ours)}\n  expected ${JSON.stringify(theirs)}`;
  });
}

// Compares each NAME.json in a folder with its NAME.expected.json.
runOnPath('node scripts/checkNights.js FOLDER', (folder) => {
  const files = readdirSync(folder).filter((file) =>
    /(?<!\.expected)\.json$/.test(file),
  );
  if (files.length === 0) {
    throw new Error(`${folder} holds no recordings.`);
  }
  for (const file of files) {
    const path = join(folder, file);
    const built = buildNights(readRecording(path));
    const found = differences(
      built,
      readJson(path.replace(/json$/, 'expected.json')),
    );
    console.log(
      [
        `${file}: ${built.length} nights, ${found.length} different`,
        ...found,
      ].join('\n'),
    );
    if (found.length > 0) {
      process.exitCode = 1;
    }
  }
});
