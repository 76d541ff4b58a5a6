import {breaths, defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'low-hum',
  title: 'A low hum',
  kind: 'breath',
  contexts: ['conversation', 'lateWork', 'caregiving'],
  durationsMin: [2, 3, 5],
  silentOk: false,
  premium: true,
  keywords:
    'humming hum voice throat sound vibration breathing buzzing tense after talking alone home',
  opening: step(
    'Sit where you can make a little sound. Take an extra breath whenever you need one.',
    14,
  ),
  middle: [
    breaths(
      'Breathe in gently. On the way out, hum one easy note with your lips closed.',
      3,
      4,
      6,
    ),
    breaths(
      'Keep your teeth apart, and the hum soft. It may tickle your lips.',
      3,
      4,
      6,
    ),
    from(
      3,
      linger('Rest your voice, and breathe as you please.', 22),
      breaths(
        'Hum a little lower this time. Where do you feel it now?',
        3,
        4,
        6,
      ),
    ),
    from(
      5,
      breaths(
        'If you like, lay a hand on your chest and feel for the buzz.',
        4,
        4,
        6,
      ),
      breaths(
        'Let the note slide downward as it goes, like a contented “mmm”.',
        4,
        4,
        6,
      ),
      linger('Another rest. Notice how the room sounds without you.', 30),
    ),
    breaths('Two more breaths, with a hum that only you could hear.', 2, 4, 6),
    linger('Let the humming stop, and sit in the quiet that it leaves.', 16),
  ],
  close: step('There is no hurry to use your voice again.', 9),
});
