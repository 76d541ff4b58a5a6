import chairRest from './chairRest.js';
import slumpAndRise from './slumpAndRise.js';

export default [slumpAndRise, chairRest];
