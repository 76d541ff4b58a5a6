import {defineAction, from, linger, sides, step} from '../../script.js';

export default defineAction({
  id: 'head-to-hips',
  title: 'Head to hips, slowly',
  kind: 'back',
  contexts: ['desk', 'lateWork'],
  durationsMin: [5, 10, 15],
  premium: true,
  keywords:
    'whole body stiff all over stretch routine mobility chair yoga back neck shoulders long sitting',
  opening: step(
    'Sit on a steady seat. Each move is small and free of pain, and any can be imagined instead.',
    16,
  ),
  middle: [
    from(
      10,
      linger(
        'Before moving, notice how you are sitting. You can compare at the end.',
        35,
      ),
    ),
    step(
      'Begin at the top. Draw a tiny, slow line from side to side with your nose.',
      18,
    ),
    from(
      10,
      sides(
        'Point your nose down toward your left pocket, and bring it back up.',
        'Point it down toward your right pocket, and bring it back up.',
        18,
      ),
    ),
    from(
      15,
      linger('Let your head balance, and give your neck time to be still.', 50),
    ),
    sides(
      'Slide your left shoulder up, then further down than it began. Let it go.',
      'Slide your right shoulder up, then down. Let it go.',
      18,
    ),
    from(
      15,
      sides(
        'Glide your left shoulder forward and back, like a slow drawer.',
        'Glide your right shoulder forward and back.',
        18,
      ),
    ),
    linger('Pause. The rests are as much a part of this as the moves.', 30),
    from(
      10,
      sides(
        'Let your left arm hang, and turn the palm slowly outward and in.',
        'Rest that arm. Let your right arm hang, and turn the palm out and in.',
        18,
      ),
    ),
    from(
      15,
      step(
        'Open both hands wide in your lap, and let them close by themselves.',
        20,
      ),
    ),
    from(10, linger('Leave your arms alone now, and let them be heavy.', 40)),
    step(
      'On to the ribs. Lift your breastbone slightly, chin level, and let it sink.',
      20,
    ),
    sides(
      'Shift your ribs a little to the left, over still hips. Come back.',
      'Shift your ribs a little to the right. Come back.',
      18,
    ),
    from(
      15,
      sides(
        'Shorten the left side of your waist, so that the shoulder dips. Come level.',
        'Shorten the right side of your waist, and come level.',
        18,
      ),
    ),
    from(
      10,
      linger(
        'Lean back and rest. Your ribs will go on moving a little by themselves.',
        45,
      ),
    ),
    step(
      'Sitting upright, tip your hips forward and back, like a bowl that you would not spill.',
      20,
    ),
    from(
      10,
      sides(
        'Holding the seat, ease your left hip forward a touch, and back.',
        'Ease your right hip forward a touch, and back.',
        18,
      ),
    ),
    from(
      15,
      linger('Rest again, and let the seat take all of your weight.', 55),
      step(
        'With your forearms supported, lean forward a little from the hips. Come up slowly.',
        20,
      ),
    ),
    step(
      'Let it all join up: hips, ribs, shoulders and head, swaying like a reed.',
      22,
    ),
    from(
      15,
      step(
        'Go back to whichever move you liked best, and make it half the size.',
        22,
      ),
    ),
    linger(
      'Come to stillness. Is anything different about the way you are sitting?',
      35,
    ),
  ],
  close: step('Take your time over whatever movement comes next.', 10),
});
