import {statSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {CHIME_MS, LOOP_SEC} from '../src/variables/sounds.js';
import {bed} from './sounds/bed.js';
import {seeded} from './sounds/chance.js';
import {kurtosis, trebleShare} from './sounds/character.js';
import {chime} from './sounds/chime.js';
import {decode, encode, loudness} from './sounds/ffmpeg.js';
import {playLooped, withLoopFade} from './sounds/loop.js';
import {rain} from './sounds/rain.js';
import {clickDb, seamDb, wanderDb} from './sounds/seam.js';
import {shaped} from './sounds/signal.js';
import {water} from './sounds/water.js';

// Synthesises every sound into src/assets/sounds, then measures the files.

const SOUNDS = {
  rain: {make: rain, lufs: -25, kbps: 96},
  water: {make: water, lufs: -25, kbps: 96},
  bed: {make: bed, lufs: -42, kbps: 32},
  chime: {make: chime, lufs: -23, kbps: 64},
};
const POOR_PLAYERS = {stallSec: 0.5, skewSec: 2};

function write(name, path) {
  const {make, lufs, kbps} = SOUNDS[name];
  const clip = LOOP_SEC[name]
    ? withLoopFade(make(LOOP_SEC[name], seeded(name)))
    : make(CHIME_MS / 1000);
  const gain = 10 ** ((lufs - loudness(asHeard(name, clip)).lufs) / 20);
  encode(
    clip.map((side) => shaped(side, () => gain)),
    kbps,
    path,
  );
}

function asHeard(name, clip) {
  return LOOP_SEC[name] ? playLooped(clip, 1) : clip;
}

function measure(name, path) {
  const clip = decode(path);
  const heard = asHeard(name, clip);
  return {
    kB: Math.round(statSync(path).size / 1000),
    ...loudness(heard),
    treblePercent: Math.round(100 * trebleShare(heard)),
    clickDb: clickDb(clip),
    ...(LOOP_SEC[name] && {
      kurtosis: Number(kurtosis(heard).toFixed(1)),
      seamDb: seamDb(clip),
      poorSeamDb: seamDb(clip, POOR_PLAYERS),
      wanderDb: wanderDb(clip),
    }),
  };
}

const figures = {};
for (const name of Object.keys(SOUNDS)) {
  const path = fileURLToPath(
    new URL(`../src/assets/sounds/${name}.m4a`, import.meta.url),
  );
  write(name, path);
  figures[name] = measure(name, path);
}
console.table(figures);
