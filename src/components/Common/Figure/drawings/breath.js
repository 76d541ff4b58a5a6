import {fill, line, profile, profileFace, profileHair} from '../shapes';

/** Someone letting out a long, slow breath. */
export default [
  fill('paper', profile(98, 50, 1.15)),
  fill('main', 'M71 120c-1-21 5-37 15-46q9 5 19 5c11 9 17 23 18 41z'),
  fill('ink', profileHair(98, 50, 1.15)),
  line('ink', 1.5, profileFace(98, 50, 1.15), 'M86 99q-1 10 0 21M104 101l1 19'),
  line('main', 2.5, 'M134 54q7-5 14 0t14 0M134 74q7-5 14 0t14 0'),
  line('paper', 2.5, 'M126 66q4 0 8-2q7-5 14 0t14 0t14 0'),
];
