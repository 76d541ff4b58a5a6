import {spawnSync} from 'node:child_process';
import {RATE} from './signal.js';

const RAW = `-f f32le -ar ${RATE} -ac 2`.split(' ');

function ffmpeg(args, clip) {
  const input =
    clip &&
    new Float32Array(2 * clip[0].length).map(
      (_, at) => clip[at % 2][Math.floor(at / 2)],
    );
  const {error, status, stdout, stderr} = spawnSync(
    'ffmpeg',
    ['-hide_banner', '-nostats', ...(clip ? [...RAW, '-i', '-'] : []), ...args],
    {input, maxBuffer: Infinity},
  );
  if (status !== 0) {
    throw new Error(
      `This needs a working ffmpeg on the PATH: ${stderr ?? error}`,
    );
  }
  return {stdout, log: String(stderr)};
}

export function encode(clip, kbps, path) {
  const options = `-y -c:a aac -b:a ${kbps}k -bitexact -movflags +faststart`;
  ffmpeg([...options.split(' '), path], clip);
}

export function decode(path) {
  const {stdout} = ffmpeg(['-i', path, ...RAW, '-']);
  return [0, 4].map((offset) =>
    new Float32Array(stdout.length / 8).map((_, at) =>
      stdout.readFloatLE(8 * at + offset),
    ),
  );
}

/** By EBU R 128: integrated loudness, its range and the true peak. */
export function loudness(clip) {
  const {log} = ffmpeg('-af ebur128=peak=true -f null -'.split(' '), clip);
  const summary = log.slice(log.lastIndexOf('Summary'));
  const figure = (name) => Number(summary.match(`${name}: +(\\S+)`)[1]);
  return {lufs: figure('I'), rangeLu: figure('LRA'), peakDb: figure('Peak')};
}
