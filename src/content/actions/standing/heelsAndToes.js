import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'heels-and-toes',
  title: 'Heels and toes',
  kind: 'standing',
  contexts: ['desk', 'shift'],
  durationsMin: [1, 2, 3],
  seated: false,
  silentOk: false,
  keywords:
    'legs feet ankles calves cold heavy stiff sleepy drowsy sluggish energy wake up sitting too long',
  opening: step(
    'Stand up slowly, holding something that will not roll. Keep every move comfortable.',
    13,
  ),
  middle: [
    step(
      'Lift your heels a little and lower them slowly. One at a time is easier.',
      15,
    ),
    sides(
      'Keeping your heels down, lift and lower the toes of your left foot.',
      'Now lift and lower the toes of your right foot.',
      11,
    ),
    from(
      2,
      sides(
        'Rest the tip of your left foot on the floor, and circle the ankle slowly.',
        'Put that foot down, and circle your right ankle in the same way.',
        16,
      ),
      linger('Stand on both feet, and let your toes spread.', 18),
    ),
    from(
      3,
      step(
        'Still holding on, walk slowly on the spot, lifting your knees only a little.',
        22,
      ),
      sides(
        'Bend your left knee so that the heel lifts behind you. Set it down.',
        'Bend your right knee in the same way, and set the foot down.',
        16,
      ),
    ),
  ],
  close: step('Feel both soles on the floor before you move on.', 8),
});
