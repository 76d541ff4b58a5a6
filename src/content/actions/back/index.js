import chairRest from './chairRest.js';
import floorRest from './floorRest.js';
import headToHips from './headToHips.js';
import seatedTurn from './seatedTurn.js';
import sideReach from './sideReach.js';
import slumpAndRise from './slumpAndRise.js';

export default [
  slumpAndRise,
  chairRest,
  seatedTurn,
  sideReach,
  headToHips,
  floorRest,
];
