import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'loose-arms',
  title: 'Loose arms',
  kind: 'hands',
  contexts: ['desk', 'shift', 'conversation'],
  durationsMin: [1, 2],
  silentOk: false,
  premium: true,
  keywords:
    'arms hands shake out loosen jittery pent up restless energy adrenaline cold fingers after call',
  opening: step(
    'Let your arms hang, clear of the furniture. Keep it small and comfortable.',
    10,
  ),
  middle: [
    step('Waggle your fingers lazily, as if letting water drip off them.', 13),
    step('Let your wrists join in, loose and slow, like empty gloves.', 14),
    from(
      2,
      sides(
        'Swing your left arm a little, forward and back, like a rope.',
        'Let that one settle, and swing your right arm.',
        16,
      ),
      step(
        'Roll both arms inward and outward, all the way from the shoulders.',
        20,
      ),
    ),
    linger('Let the movement die away. Your hands may feel warm or full.', 13),
  ],
  close: step('Gather your hands back into your lap.', 8),
});
