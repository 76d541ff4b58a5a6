import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'wrist-turns',
  title: 'Easy wrists',
  kind: 'hands',
  contexts: ['desk', 'shift', 'caregiving'],
  durationsMin: [1, 2, 3],
  keywords:
    'wrists wrist forearms elbow sore stiff ache typing mouse trackpad scrolling lifting repetitive',
  opening: step(
    'Tuck your elbows in, hands free. Stay well short of any pain.',
    10,
  ),
  middle: [
    step('Turn your palms up, then down, like slowly turning a page.', 12),
    sides(
      'Circle your left wrist slowly. Rest the forearm if that is easier.',
      'Now circle your right wrist, just as slowly.',
      14,
    ),
    from(
      2,
      sides(
        'Let your left hand droop from the wrist, then float it up a little.',
        'Let your right hand droop, and float it up in the same way.',
        18,
      ),
      linger('Put both forearms down, and let your wrists lie straight.', 16),
    ),
    from(
      3,
      sides(
        'With the palm down, sweep your left hand a little from side to side.',
        'Now your right hand, as if brushing crumbs off a table.',
        16,
      ),
      step(
        'Straighten your elbows so that your hands hang low. Then bring them back to your lap.',
        18,
      ),
    ),
  ],
  close: step('Whatever you pick up next, try a lighter grip.', 8),
});
