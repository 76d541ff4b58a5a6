import {cloud, disc, fill, line} from '../shapes';

/** A laptop that has gone to sleep. */
export default [
  fill('main', 'M80 99v-50q0-5 5-5h70q5 0 5 5v50z'),
  fill('ink', 'M85 49h70v45h-70z'),
  fill(
    'paper',
    'M70 98h40l2 3h16l2-3h40v3q0 5-5 5h-90q-5 0-5-5z',
    'M118 58a14 14 0 1 0 15 18a12 12 0 0 1-15-18z',
    disc(132, 62, 1.5),
    disc(143, 70, 1),
    disc(97, 64, 1),
    cloud(150, 36),
  ),
  line('main', 2.5, 'M66 52v10m-5-5h10M175 66v7m-3.5-3.5h7'),
  line('ink', 3, 'M62 107h116'),
];
