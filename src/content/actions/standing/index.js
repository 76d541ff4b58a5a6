import heelsAndToes from './heelsAndToes.js';
import shortWalk from './shortWalk.js';
import slowSteps from './slowSteps.js';
import standAndSway from './standAndSway.js';
import unfoldHips from './unfoldHips.js';
import walkOutside from './walkOutside.js';
import wallLean from './wallLean.js';

export default [
  standAndSway,
  shortWalk,
  wallLean,
  heelsAndToes,
  walkOutside,
  slowSteps,
  unfoldHips,
];
