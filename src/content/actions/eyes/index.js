import screenBreak from './screenBreak.js';
import windowTime from './windowTime.js';

export default [screenBreak, windowTime];
