import shortWalk from './shortWalk.js';
import standAndSway from './standAndSway.js';
import walkOutside from './walkOutside.js';

export default [standAndSway, shortWalk, walkOutside];
