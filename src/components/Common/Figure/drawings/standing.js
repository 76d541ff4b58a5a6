import {cloud, disc, fill, line, profile, profileHair} from '../shapes';

/** Someone strolling toward a tree. */
export default [
  fill('soft', 'M148 74c0-16 7-34 16-34s16 18 16 34a16 16 0 0 1-32 0z'),
  line('main', 2.5, 'M164 112v-48m0 18l8-8m-8 0l-6-6'),
  line('paper', 5.5, 'M92 105l7 4M123 109l8-2M95 70l-.5 4M126 66l4 3'),
  line('ink', 10, 'M107 74l-2 15l-9 12M113 74l7 14l3 16'),
  fill('paper', profile(111, 26, 0.68), cloud(58, 62)),
  fill('main', 'M101 75c0-14-2-26 3-34q5 3 11 3c5 8 4 20 4 31z'),
  line('main', 7.5, 'M106 48q-9 6-11 20M114 50q3 10 11 15'),
  fill(
    'ink',
    profileHair(111, 26, 0.68),
    disc(117.5, 26, 1.2),
    'M101 18q1 14-11 18q3-5 2-11q1-8 9-7z',
  ),
  line('ink', 1.2, 'M116.8 33.2q1.7 1.5 3.7 .9'),
  line('ink', 3, 'M66 113h108'),
];
