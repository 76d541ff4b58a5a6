import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'kind-word',
  title: 'A kind word',
  kind: 'attention',
  contexts: ['caregiving', 'conversation', 'shift', 'beforeBed'],
  durationsMin: [1, 2, 3, 5],
  keywords:
    'kindness self criticism guilt guilty mistake not good enough hard day sad low lonely carer parent',
  opening: step(
    'Pause where you are. You can keep your eyes open and an ear out.',
    10,
  ),
  middle: [
    from(
      2,
      linger(
        'You may have been giving a lot of attention away. Some of it can come to you now.',
        22,
      ),
    ),
    linger('If a friend had your day, what might you say to them?', 20),
    from(
      3,
      linger('Keep it short and believable. “This is a lot” would do.', 26),
    ),
    linger('Try those words on yourself, silently. They need not sink in.', 18),
    from(
      2,
      linger(
        'Think them again, in the tone that you would use for that friend.',
        26,
      ),
    ),
    from(
      3,
      linger(
        'If this feels awkward, you can leave the words and just rest.',
        28,
      ),
    ),
    from(
      5,
      linger(
        'Other people are somewhere in the middle of a day like yours. You might wish them well.',
        36,
      ),
      linger(
        'Is there one small thing you did that nobody noticed? You could notice it now.',
        36,
      ),
      linger(
        'And is there a small comfort you could have soon? A seat, a snack, a warmer layer?',
        34,
      ),
    ),
  ],
  close: step('Those words will be there, if you want them later.', 8),
});
