import breathAsItIs from './breathAsItIs.js';
import countingDown from './countingDown.js';
import evenBreath from './evenBreath.js';
import longerOutBreath from './longerOutBreath.js';
import lowHum from './lowHum.js';
import softSigh from './softSigh.js';

export default [
  longerOutBreath,
  evenBreath,
  breathAsItIs,
  softSigh,
  lowHum,
  countingDown,
];
