import {loadTracks} from './rack';

const FADE_STEP_MS = 50;

const players = new Set();
let wanted = {levels: {}, fadeMs: 0};
let timer;

const goalOf = (player) => wanted.levels[player.track] ?? 0;

function setLevel(player, level) {
  player.controls.setLevel(level);
  if (level > 0 && player.level === 0) {
    player.controls.play();
  } else if (level === 0 && player.level > 0) {
    player.controls.pause();
  }
  player.level = level;
}

/** A track that is no longer wanted keeps its players until it has faded out. */
function tracksInUse() {
  const sounding = [...players].filter(({level}) => level > 0);
  const names = [
    ...Object.keys(wanted.levels),
    ...sounding.map(({track}) => track),
  ];
  // In a fixed order: on iOS, a player that React moves loses its sound.
  return [...new Set(names)].sort();
}

function fade() {
  const startMs = Date.now();
  const starts = new Map([...players].map((player) => [player, player.level]));

  function step() {
    const {fadeMs} = wanted;
    const spentMs = Math.abs(Date.now() - startMs);
    const left = spentMs < fadeMs ? 1 - spentMs / fadeMs : 0;
    for (const player of players) {
      const goal = goalOf(player);
      if (goal > 0 || player.level > 0) {
        setLevel(player, goal + (starts.get(player) - goal) * left);
      }
    }
    if ([...players].some((player) => player.level !== goalOf(player))) {
      timer = setTimeout(step, FADE_STEP_MS);
    }
    loadTracks(tracksInUse());
  }

  clearTimeout(timer);
  step();
}

/** Fades from whatever is playing to a Soundscape. */
export function fadeTo(soundscape) {
  wanted = soundscape;
  fade();
}

/** Takes a loaded, paused player into use. Returns the function that takes it out again. */
export function lendPlayer(track, controls) {
  const player = {track, controls, level: 0};
  players.add(player);
  fade();
  return () => {
    players.delete(player);
  };
}
