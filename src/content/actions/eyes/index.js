import cuppedEyes from './cuppedEyes.js';
import nearAndFar from './nearAndFar.js';
import screenBreak from './screenBreak.js';
import traceOutlines from './traceOutlines.js';
import wideView from './wideView.js';
import windowTime from './windowTime.js';

export default [
  screenBreak,
  windowTime,
  nearAndFar,
  cuppedEyes,
  wideView,
  traceOutlines,
];
