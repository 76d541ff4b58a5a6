import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'body-tour',
  title: 'A slow tour of the body',
  kind: 'senses',
  contexts: ['beforeBed', 'lateWork', 'shift'],
  durationsMin: [5, 10, 15, 20, 30],
  premium: true,
  keywords:
    'body scan lying down bed relax deep rest tense all over cannot sleep awake wired meditation',
  opening: step(
    'Sit back or lie down, somewhere you can stay. Eyes can be open or closed.',
    14,
  ),
  middle: [
    step(
      'We will visit the body a part at a time. Skip any part, or listen to the room instead.',
      16,
    ),
    from(
      10,
      linger(
        'Begin with the places where your weight rests. Which is pressing most?',
        40,
      ),
    ),
    linger(
      'Bring your attention to your face. There may be warmth, tightness or nothing much.',
      30,
    ),
    from(
      15,
      linger(
        'The forehead, the temples, and the small muscles around the eyes.',
        45,
      ),
    ),
    from(
      20,
      linger('The jaw, the lips, and the tongue lying in the mouth.', 45),
    ),
    from(
      30,
      linger('Round to the ears, the scalp, and the back of the head.', 55),
    ),
    from(
      10,
      linger(
        'Down to the neck, where a collar or the air may be touching it.',
        40,
      ),
    ),
    linger('Out along your shoulders. They can be just as they are.', 30),
    from(
      15,
      linger(
        'Down the upper arms to the elbows, and on through the forearms.',
        45,
      ),
    ),
    linger(
      'Into your hands. Can you tell where they are without moving them?',
      30,
    ),
    from(
      20,
      linger('Visit the fingers one by one, and the spaces between them.', 50),
    ),
    from(
      30,
      linger(
        'Rest from the tour for a while. Change position, and let your mind go where it likes.',
        60,
      ),
    ),
    from(
      10,
      linger('Now the upper back, and the broad, flat shoulder blades.', 40),
    ),
    linger('Travel slowly down the length of your back.', 30),
    from(
      20,
      linger(
        'Stay at the small of the back. If it is uncomfortable, you can shift, or move on.',
        50,
      ),
    ),
    from(
      30,
      linger(
        'Round to the sides of the ribs, where cloth may be moving a little.',
        55,
      ),
    ),
    from(15, linger('The belly, getting on with its own quiet work.', 45)),
    from(
      10,
      linger(
        'The hips, and whatever is beneath them. If you drifted off somewhere, join in here.',
        40,
      ),
    ),
    linger(
      'On down through your legs, or stay with any place that is easier to feel.',
      30,
    ),
    from(
      20,
      linger(
        'The knees, front and back, or the place that you chose instead.',
        50,
      ),
    ),
    from(
      30,
      linger(
        'The calves and the ankles, or just the weight of cloth lying over you.',
        55,
      ),
    ),
    from(
      10,
      linger(
        'All the way to your feet, or to the farthest point that you can sense.',
        40,
      ),
    ),
    from(
      15,
      linger(
        'Go back to whichever place was most comfortable, and stay there.',
        55,
      ),
    ),
    from(
      30,
      linger(
        'Let your attention spread outward from there, as slowly as warmth through a blanket.',
        65,
      ),
    ),
    linger('Now the whole body at once, resting here.', 40),
    from(
      20,
      linger(
        'The tour is over, and some quiet follows. There is no need to sleep, or to stay alert.',
        70,
      ),
    ),
  ],
  close: step(
    'Stay as long as you like. If you get up, do it slowly, with support.',
    14,
  ),
});
