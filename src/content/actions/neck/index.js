import headTurns from './headTurns.js';
import shoulderDrop from './shoulderDrop.js';

export default [shoulderDrop, headTurns];
