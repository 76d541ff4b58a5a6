import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'passing-thoughts',
  title: 'Let thoughts go by',
  kind: 'attention',
  contexts: ['lateWork', 'beforeBed', 'desk'],
  durationsMin: [2, 3, 5, 10],
  keywords:
    'thoughts racing overthinking worry worrying rumination cannot switch off busy mind to do list looping',
  opening: step(
    'Settle, and choose somewhere to come back to: your hands, the seat or a steady sound.',
    14,
  ),
  middle: [
    linger('Rest there until a thought turns up. It will not take long.', 24),
    linger(
      'When one comes, you might name its kind: “planning”, “remembering”, “wondering”.',
      28,
    ),
    linger(
      'Then go back to the place you chose. The thought can stay unfinished.',
      28,
    ),
    from(
      3,
      linger(
        'Thoughts can be like buses at a stop. One pulls in, waits, and need not be boarded.',
        28,
      ),
      linger(
        'If you find that you have ridden one a long way, just step off wherever you are.',
        26,
      ),
    ),
    from(
      10,
      linger(
        'Some thoughts come as words, some as pictures. Which sort are passing now?',
        55,
      ),
    ),
    from(
      5,
      linger(
        'A thought may insist that it is urgent. You could think “I have heard you”, and stay.',
        38,
      ),
    ),
    from(
      10,
      linger(
        'Take a rest from thoughts. Move a little, and notice the temperature of the room.',
        50,
      ),
    ),
    from(
      5,
      linger(
        'If the same thought keeps coming round, you might greet it: “you again”.',
        38,
      ),
    ),
    from(
      10,
      linger(
        'Try putting “I am having the thought that” in front of one. Does it sit any differently?',
        55,
      ),
      linger(
        'There may be small gaps between them. There is no need to make the gaps longer.',
        55,
      ),
      linger('Now leave off naming, and let the traffic go by on its own.', 60),
    ),
    from(5, linger('Spend this last part back at the place you chose.', 34)),
  ],
  close: step(
    'Your mind may still be busy. You can leave it running and go gently.',
    10,
  ),
});
