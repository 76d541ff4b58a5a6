import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'fit-the-desk',
  title: 'Make the desk fit you',
  kind: 'task',
  contexts: ['desk'],
  durationsMin: [3, 5],
  premium: true,
  keywords:
    'desk setup ergonomics chair height monitor keyboard mouse glare uncomfortable posture workstation reaching',
  opening: step(
    'Sit as you usually do. The idea is to move the things, so that you need not strain.',
    14,
  ),
  middle: [
    linger(
      'Shuffle back until the chair supports you. Then bring the work closer.',
      32,
    ),
    linger(
      'Let your elbows hang. Slide the keyboard to where your hands fall.',
      34,
    ),
    linger(
      'Bring the mouse, or whatever you reach for most, in close beside it.',
      28,
    ),
    linger(
      'If you look at a screen, set it straight ahead, about an arm away. Or just rest.',
      36,
    ),
    from(
      5,
      linger(
        'Tilt it away from any glare, or turn down any sound that is louder than you need.',
        36,
      ),
      linger(
        'Give your feet something to rest on, or check whatever supports you lower down.',
        38,
      ),
      linger(
        'Is a hard edge pressing on you anywhere? You could pad it, or shift away.',
        34,
      ),
    ),
    linger('Sit in the new arrangement, without starting work yet.', 22),
  ],
  close: step('Keep what feels better, and put back what does not.', 10),
});
