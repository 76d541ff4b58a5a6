import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'side-reach',
  title: 'Reach and lean',
  kind: 'back',
  contexts: ['desk', 'lateWork'],
  durationsMin: [1, 2, 3],
  silentOk: false,
  keywords:
    'back sides waist ribs stretch reach overhead cramped compressed sluggish sleepy afternoon slump',
  opening: step(
    'Sit on a steady seat. Reach only as high as is free of pain.',
    10,
  ),
  middle: [
    sides(
      'Float your left arm up, lengthen that side a little, and lower it.',
      'Float your right arm up, lengthen, and lower it.',
      15,
    ),
    from(
      2,
      linger(
        'Rest both arms. For the next part, hold the seat with your free hand.',
        16,
      ),
      sides(
        'Raise your left arm and lean slightly away from it. Come upright, and lower it.',
        'Raise your right arm and lean slightly away. Come upright, and lower it.',
        19,
      ),
    ),
    from(
      3,
      step(
        'Reach up with each hand in turn, as if picking low apples. Then bring both down.',
        20,
      ),
      sides(
        'With both arms hanging, let your left hand sink toward the floor. Come back up.',
        'Let your right hand sink toward the floor, and come back up.',
        16,
      ),
    ),
    linger('Rest, with a little more room between ribs and hips.', 11),
  ],
  close: step('Let your back find its usual shape again.', 8),
});
