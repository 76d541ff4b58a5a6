import {fill, line} from '../shapes';

/** Someone tilting their head, with their shoulders dropping. */
export default [
  fill(
    'ink',
    'M100 43c3-19 18-27 32-24c16 4 21 18 17 34c-2 9-3 15-8 22q-25 0-44-11c0-8 2-14 3-21z',
  ),
  fill('main', 'M74 120c1-22 8-33 23-38l14-5h18l14 5c15 5 22 16 23 38z'),
  fill(
    'paper',
    'M108 43c9 0 17-4 22-9c2 7 6 13 12 16c-2 10-7 16-13 19v8a9 8 0 0 1-18 0l1-13c-4-5-6-13-4-21z',
  ),
  line(
    'ink',
    1.5,
    'M113 50q2.5 3.5 6.5 1.5M128 53.5q2.5 3.5 6.5 1.5M118 61q3 3 7.5 1.7M93 106v14M147 106v14',
  ),
  line('main', 2.5, 'M76 58v18m-5-5l5 5l5-5M164 58v18m-5-5l5 5l5-5'),
];
