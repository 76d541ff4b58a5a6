import armsWide from './armsWide.js';
import headRest from './headRest.js';
import headTurns from './headTurns.js';
import shoulderDrop from './shoulderDrop.js';
import shoulderRub from './shoulderRub.js';
import softJaw from './softJaw.js';

export default [
  shoulderDrop,
  headTurns,
  softJaw,
  armsWide,
  shoulderRub,
  headRest,
];
