import {impactAsync, ImpactFeedbackStyle} from 'expo-haptics';

const {Heavy, Light, Medium, Rigid, Soft} = ImpactFeedbackStyle;

// Told apart by rhythm as well as strength, since many motors have one strength.
const PATTERNS = {
  step: {style: Rigid, beats: 3, gapMs: 80},
  in: {style: Light, beats: 2, gapMs: 170},
  out: {style: Soft, beats: 1, gapMs: 0},
  phase1: {style: Heavy, beats: 1, gapMs: 450},
  phase2: {style: Heavy, beats: 2, gapMs: 450},
  phase3: {style: Heavy, beats: 3, gapMs: 450},
  phase4: {style: Heavy, beats: 4, gapMs: 450},
  end: {style: Medium, beats: 10, gapMs: 120},
};
const BETWEEN_PATTERNS_MS = 400;

let pending = [];

// A phone with no motor, or with it switched off, just stays still.
const beat = (style) => impactAsync(style).catch(() => {});

/** Plays the named patterns one after another, in place of any still playing. */
export function pulse(names) {
  pending.forEach(clearTimeout);
  pending = [];
  let atMs = 0;
  for (const {style, beats, gapMs} of names.map((name) => PATTERNS[name])) {
    for (let count = 0; count < beats; count++) {
      pending.push(setTimeout(() => beat(style), atMs));
      atMs += gapMs;
    }
    atMs += BETWEEN_PATTERNS_MS;
  }
}
