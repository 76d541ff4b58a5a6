import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'room-sounds',
  title: 'Listen to the room',
  kind: 'senses',
  contexts: ['caregiving', 'desk', 'shift', 'conversation', 'lateWork'],
  durationsMin: [1, 2, 3, 5, 10, 15, 20, 30],
  keywords:
    'listening sounds noise noisy hearing office overwhelmed overstimulated mindfulness meditation',
  opening: step(
    'Settle with your eyes open. If hearing is hard, feel for vibration and moving air.',
    11,
  ),
  middle: [
    from(
      10,
      step(
        'There will be long gaps between these words. If a sound needs you, go to it.',
        14,
      ),
    ),
    from(
      2,
      linger(
        'Notice the nearest sound. It may be one that you are making.',
        22,
      ),
    ),
    linger('Find a steady sound, such as a fan, a fridge or a road.', 19),
    from(
      10,
      linger(
        'Stay with that steady sound. It may have a pulse in it, or more than one note.',
        45,
      ),
    ),
    from(
      20,
      linger(
        'Let it slip into the background again, and notice what steps forward.',
        55,
      ),
    ),
    from(
      5,
      linger('What can you hear in front of you? And what is behind?', 30),
    ),
    from(
      15,
      linger(
        'Listen to either side of you. One may be busier than the other.',
        50,
      ),
    ),
    from(
      30,
      linger(
        'Now above and below: a roof, a pipe, another floor, the ground.',
        60,
      ),
    ),
    from(
      15,
      linger(
        'The way sounds echo tells you the size of a place. How big does this one sound?',
        50,
      ),
    ),
    from(
      10,
      linger(
        'Move your listening past the walls, to whatever is just outside.',
        45,
      ),
    ),
    from(3, linger('Now listen for the farthest sound you can find.', 28)),
    from(
      20,
      linger(
        'Stay out at that edge. Faint things may come in and out of reach.',
        60,
      ),
    ),
    from(
      15,
      linger(
        'Take a rest from listening. Change position, or have a sip of something.',
        40,
      ),
    ),
    linger(
      'Wait for a sound that comes and goes. Follow it until it has quite ended.',
      21,
    ),
    from(
      10,
      linger(
        'Try catching the very start of the next one, before you know what it is.',
        45,
      ),
    ),
    from(
      5,
      linger('Pick out the highest sound here, and then the lowest.', 30),
    ),
    from(
      20,
      linger(
        'Some sounds are smooth and some are rough. Sort a few by their grain.',
        55,
      ),
    ),
    from(
      30,
      linger(
        'Is there a rhythm anywhere? Footsteps, a clock, something that keeps returning.',
        60,
      ),
      linger(
        'Which sounds come from people, which from machines, and which from neither?',
        60,
      ),
    ),
    from(
      5,
      linger(
        'If one sound is annoying, you need not like it. Notice what else is there beside it.',
        30,
      ),
    ),
    from(
      3,
      linger('Notice any quiet between the sounds, or underneath them.', 26),
    ),
    from(
      30,
      linger(
        'If you have drifted into thought, the next sound can bring you back.',
        70,
      ),
    ),
    from(
      2,
      linger(
        'Let all the sounds arrive together, with none of them to sort out.',
        26,
      ),
    ),
    from(
      15,
      linger(
        'You might hear it as a slow piece of music that nobody planned.',
        65,
      ),
    ),
    from(
      20,
      linger(
        'One more long quiet. Hearing goes on without any effort from you.',
        70,
      ),
    ),
    from(
      10,
      linger(
        'Gather your listening back in, to this room and your own seat. Move a little.',
        35,
      ),
    ),
  ],
  close: step('Let the sounds go back to being background.', 8),
});
