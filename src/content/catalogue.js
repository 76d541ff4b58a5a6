import {breath} from './actions/breath.js';
import {eyes} from './actions/eyes.js';
import {neck} from './actions/neck.js';
import {WIND_DOWNS} from './windDown.js';

const KINDS = [neck, eyes, breath];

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
