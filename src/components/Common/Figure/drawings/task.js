import {disc, fill, line} from '../shapes';

/** A jug and a glass of water. */
export default [
  line('paper', 5, 'M88 44h-6q-9 0-9 10v10q0 10 11 13'),
  fill(
    'paper',
    'M88 30h42q-8 7-8 16c0 12 8 20 8 44q0 16-14 16h-22q-14 0-14-16c0-24 10-32 10-44z',
    'M139 62h30l-3 40q0 4-4 4h-16q-4 0-4-4z',
  ),
  fill(
    'main',
    'M87 70q9-5 18-1t18 0q3 10 3 21q0 12-11 12h-20q-11 0-11-12q0-10 3-20z',
    'M144 76h20l-2 26h-16z',
    'M154 34c4 6 7 9 7 13a7 7 0 0 1-14 0c0-4 3-7 7-13z',
  ),
  fill('paper', disc(97, 88, 2.5), disc(106, 80, 1.5), disc(111, 92, 2)),
  line('ink', 3, 'M62 107h116'),
];
