import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'fingertip-walk',
  title: 'Fingertip to fingertip',
  kind: 'hands',
  contexts: ['conversation', 'caregiving', 'beforeBed'],
  durationsMin: [1, 2, 3],
  keywords:
    'fingers fidget nervous waiting on hold meeting discreet under the table restless jittery',
  opening: step(
    'Rest your hands low. Move only what moves easily, or imagine it.',
    10,
  ),
  middle: [
    sides(
      'Touch your left thumb to each fingertip in turn, slowly.',
      'Now your right thumb, from first finger to last, and back.',
      15,
    ),
    from(
      2,
      step(
        'Both hands together now, so lightly that the tips barely meet.',
        22,
      ),
    ),
    from(
      3,
      step(
        'Each time they meet, make a tiny circle. You may feel the ridges of the skin.',
        24,
      ),
      step(
        'Try starting the two hands from opposite ends. Muddling it is part of the game.',
        24,
      ),
    ),
    from(
      2,
      step(
        'Go slower still, noticing the gap between one touch and the next.',
        22,
      ),
    ),
    linger('Stop on any finger, and rest there.', 11),
  ],
  close: step('Let go. This one works under any table.', 8),
});
