import {fill, line} from '../shapes';

/** A steaming cup beside a sprig of leaves. */
export default [
  line('paper', 5, 'M84 72h-5a9 9 0 0 0 0 20h7'),
  fill('paper', 'M83 64h42v28q0 14-14 14h-14q-14 0-14-14z'),
  fill('soft', 'M83 74h42v7h-42z'),
  line(
    'main',
    2.5,
    'M97 55c-8-10 8-14 0-25M111 55c-8-10 8-14 0-25M152 82q0-24 6-42',
  ),
  fill(
    'main',
    'M157 43q-5-15 8-23q5 15-8 23zM154 58q3-14 19-14q-3 15-19 14zM153 62q-15-2-16-18q15 2 16 18zM152 74q5-12 19-10q-5 13-19 10z',
  ),
  fill('ink', 'M147 79h10v6c9 5 9 15 4 21h-18c-5-6-5-16 4-21z'),
  line('ink', 3, 'M62 107h116'),
];
