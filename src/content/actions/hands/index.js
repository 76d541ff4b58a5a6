import fingerShapes from './fingerShapes.js';
import fingertipWalk from './fingertipWalk.js';
import handMassage from './handMassage.js';
import looseArms from './looseArms.js';
import restingHands from './restingHands.js';
import wristTurns from './wristTurns.js';

export default [
  fingerShapes,
  wristTurns,
  restingHands,
  fingertipWalk,
  handMassage,
  looseArms,
];
