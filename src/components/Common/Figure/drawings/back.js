import {fill, line, profile, profileFace, profileHair} from '../shapes';

/** Someone on a chair, growing taller along the spine. */
export default [
  line('paper', 4, 'M84 62l4 36q1 8 9 8h40M95 106l-3 14M132 106l2 14'),
  line('ink', 17, 'M104 95h37q7 0 8 7l2 18'),
  fill('paper', profile(109, 30, 0.8)),
  fill('main', 'M94 92c3-14-5-28 6-44q7 3 14 3c9 9 9 24 8 36q-12 7-28 5z'),
  line('paper', 7, 'M132 81l9 2'),
  line('main', 9, 'M109 60q3 17 9 18l13 2.5'),
  fill('ink', profileHair(109, 30, 0.8)),
  line('ink', 1.3, profileFace(109, 30, 0.8)),
  line('paper', 1.5, 'M103 54c-7 13 1 21-3 34'),
  line('main', 2.5, 'M150 62v-24m-5 5l5-5l5 5'),
];
