import afterTalking from './afterTalking.js';
import nothingToDo from './nothingToDo.js';

export default [afterTalking, nothingToDo];
