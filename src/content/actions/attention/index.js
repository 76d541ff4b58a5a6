import afterTalking from './afterTalking.js';
import beforeTalking from './beforeTalking.js';
import driftingWords from './driftingWords.js';
import earOutRest from './earOutRest.js';
import imaginedWalk from './imaginedWalk.js';
import kindWord from './kindWord.js';
import nothingToDo from './nothingToDo.js';
import passingThoughts from './passingThoughts.js';

export default [
  afterTalking,
  nothingToDo,
  beforeTalking,
  kindWord,
  passingThoughts,
  imaginedWalk,
  earOutRest,
  driftingWords,
];
