import attention from './actions/attention/index.js';
import back from './actions/back/index.js';
import breath from './actions/breath/index.js';
import eyes from './actions/eyes/index.js';
import hands from './actions/hands/index.js';
import neck from './actions/neck/index.js';
import senses from './actions/senses/index.js';
import standing from './actions/standing/index.js';
import task from './actions/task/index.js';
import {WIND_DOWNS} from './windDown.js';

const KINDS = [
  neck,
  eyes,
  breath,
  hands,
  senses,
  back,
  attention,
  standing,
  task,
];

// Kinds take turns, so that "Another" offers something different.
const inTurns = KINDS.flatMap((actions, kind) =>
  actions.map((action, turn) => ({action, kind, turn})),
)
  .sort((a, b) => a.turn - b.turn || a.kind - b.kind)
  .map(({action}) => action);

/** Every action, in catalogue order. */
export const ACTIONS = [...inTurns, WIND_DOWNS.dayEnd];

const BY_ID = new Map(ACTIONS.map((action) => [action.id, action]));

export const findAction = (id) => BY_ID.get(id);
