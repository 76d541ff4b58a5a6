import evenBreath from './evenBreath.js';
import longerOutBreath from './longerOutBreath.js';

export default [longerOutBreath, evenBreath];
