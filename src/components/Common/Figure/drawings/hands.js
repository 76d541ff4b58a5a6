import {fill, line} from '../shapes';

/** A hand with its fingers easing apart. */
export default [
  line(
    'paper',
    10.5,
    'M109 66q-5-12-7-29M119 62q-2-16-1-33M129 64q3-14 5-29M136 73q7-10 12-22M111 88q-14-4-22-18',
  ),
  fill(
    'paper',
    'M104 64q15-8 30 0l7 10c-1 10-5 17-8 22v10h-25v-10c-6-3-9-6-12-12q10-2 8-20z',
  ),
  fill('main', 'M102 120l2-14q0-3 3-3h27q3 0 3 3l2 14z'),
  line('ink', 1.5, 'M104.5 111h32'),
  line('soft', 1.5, 'M111 76q8 5 7 15M116 70q9 4 17 3'),
  line(
    'main',
    2.5,
    'M88 39q-8 6-12 16m-2-7l2 7l7-2M161 53q4 10 1 20m-3-6l3 6l6-4',
  ),
];
