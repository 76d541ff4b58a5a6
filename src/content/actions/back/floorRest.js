import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'floor-rest',
  title: 'Lie down and rest your back',
  kind: 'back',
  contexts: ['lateWork', 'beforeBed'],
  durationsMin: [5, 10, 15, 20],
  seated: false,
  silentOk: false,
  premium: true,
  keywords:
    'lie down floor mat bed lower back ache sore tired spine flat home lifting long day',
  opening: step(
    'Choose a rug or a mat. If the floor is hard to get up from, use a bed.',
    16,
  ),
  middle: [
    linger(
      'Lower yourself slowly, with support. Lie on your back, or your side if that is more comfortable.',
      35,
    ),
    linger('Bend your knees, and put something thin under your head.', 30),
    from(
      10,
      linger(
        'Let your knees lean together, so that your legs need no holding.',
        45,
      ),
    ),
    linger(
      'Let your arms lie wherever they have room. Your back can keep its curves.',
      35,
    ),
    from(
      15,
      linger(
        'If you were lying on sand, what shape would you leave? Where would it be deepest?',
        60,
      ),
    ),
    from(10, linger('Let your hips be the heaviest part of you.', 55)),
    from(
      20,
      linger(
        'Think of your spine as a string of beads, laid down with a little slack.',
        70,
      ),
    ),
    sides(
      'If you are on your back, let your knees drift a little to the left, and return.',
      'Let them drift a little to the right, and return. Staying still is fine too.',
      16,
    ),
    from(10, linger('Be still again, and let your shoulders spread.', 55)),
    from(
      15,
      step(
        'Rock your hips very slightly, toward your ribs and away. Then let them stop.',
        22,
      ),
      linger(
        'The room is different from down here. Notice the ceiling, or how the sounds arrive.',
        70,
      ),
    ),
    from(
      20,
      sides(
        'If it is easy, slide your left leg out long, and draw it slowly back.',
        'Slide your right leg out long, and draw it slowly back.',
        20,
      ),
      linger(
        'If you are getting cool or stiff, cover up or change position.',
        80,
      ),
    ),
    from(
      15,
      linger(
        'A long quiet now. The ground does not get tired of holding things.',
        85,
      ),
    ),
    from(
      20,
      linger(
        'You may notice some part of you settling late, after all the rest.',
        80,
      ),
    ),
    from(
      10,
      linger(
        'You do not have to sleep, or to relax. Lying here is enough.',
        70,
      ),
    ),
    linger('Have a last while here, with your back doing nothing.', 40),
    linger(
      'If you are getting up, roll to one side first, and wait there.',
      30,
    ),
  ],
  close: step(
    'Whenever you rise, come to sitting first. Then stand slowly, with support and open eyes.',
    16,
  ),
});
