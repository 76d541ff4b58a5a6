import {cloud, disc, fill, line} from '../shapes';

/** Someone at rest while clouds go by. */
export default [
  fill(
    'ink',
    disc(120, 48, 22),
    disc(120, 30, 10),
    disc(107, 34, 10),
    disc(133, 34, 10),
    disc(101, 46, 9),
    disc(139, 46, 9),
    disc(103, 57, 7),
    disc(137, 57, 7),
  ),
  fill('main', 'M76 120c1-20 8-30 22-34l13-4h18l13 4c14 4 21 14 22 34z'),
  fill(
    'paper',
    'M103 55c0-9 7-14 17-14s17 5 17 14c0 9-3 16-9 19l1 8l-9 11l-9-11l1-8c-6-3-9-10-9-19z',
    cloud(58, 70),
    cloud(162, 52),
  ),
  line(
    'ink',
    1.5,
    'M109 56q3.5 3 7 0M124 56q3.5 3 7 0M116 66q4 2.5 8 0M96 107v13M144 107v13',
  ),
  line('main', 2.5, 'M46 77h4m7 0h18M158 59h4m7 0h14'),
];
