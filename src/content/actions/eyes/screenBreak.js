import {SCREEN_BREAK_ID} from '../../../variables/enums.js';
import {defineAction, step, timed} from '../../script.js';

export default defineAction({
  id: SCREEN_BREAK_ID,
  title: 'One-minute screen break',
  kind: 'eyes',
  contexts: ['desk', 'lateWork', 'shift'],
  durationsMin: [1],
  keywords: 'eyes screen monitor computer quick tired dry strain staring blink',
  opening: step('Turn away from the screen and let your hands rest.', 9),
  middle: [
    timed(
      'For twenty seconds, look at something far away, or listen for a distant sound.',
      20,
    ),
    step('Blink slowly, or just let the skin around your eyes go soft.', 20),
  ],
  close: step('Turn back when you are ready, without hurrying.', 9),
});
