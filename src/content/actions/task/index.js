import aimlessDoodle from './aimlessDoodle.js';
import clearOnePatch from './clearOnePatch.js';
import fitTheDesk from './fitTheDesk.js';
import lowerTheLights from './lowerTheLights.js';
import needsCheck from './needsCheck.js';
import phoneOutOfReach from './phoneOutOfReach.js';
import properMeal from './properMeal.js';
import readyForWaking from './readyForWaking.js';
import refillWater from './refillWater.js';

export default [
  refillWater,
  phoneOutOfReach,
  needsCheck,
  clearOnePatch,
  lowerTheLights,
  properMeal,
  aimlessDoodle,
  fitTheDesk,
  readyForWaking,
];
