import {disc, fill, line, profile, profileHair} from '../shapes';

/** Someone looking out of a window at far hills. */
export default [
  fill('paper', 'M132 94v-40a30 30 0 0 1 60 0v40z', profile(82, 52, 1.15)),
  fill('soft', 'M132 94v-14q15-20 32-4q15-12 28-4v22z'),
  fill(
    'main',
    'M142 94q27-22 50-10v10z',
    disc(172, 49, 8),
    'M56 120c-1-20 4-35 14-44q9 5 19 5c11 9 16 22 17 39z',
  ),
  fill(
    'ink',
    profileHair(82, 52, 1.15),
    disc(62, 33, 8.5),
    disc(93.5, 52, 1.7),
  ),
  line('ink', 3, 'M127 95h70'),
  line(
    'ink',
    1.5,
    'M92 64q3 2.5 6 1.5M90.5 47q3-1.5 5.5 0M70 101q-1 9 0 19M88 103l1 17',
  ),
  line('main', 2.5, 'M110 52h.1m7 0h.1m7 0h.1'),
];
