import fingerShapes from './fingerShapes.js';
import handMassage from './handMassage.js';
import wristTurns from './wristTurns.js';

export default [fingerShapes, wristTurns, handMassage];
