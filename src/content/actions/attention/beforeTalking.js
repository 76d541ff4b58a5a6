import {defineAction, from, linger, step} from '../../script.js';

export default defineAction({
  id: 'before-talking',
  title: 'Before a conversation',
  kind: 'attention',
  contexts: ['conversation'],
  durationsMin: [1, 2, 3],
  keywords:
    'before meeting call interview presentation difficult talk nervous dread prepare speaking one to one',
  opening: step(
    'The conversation has not started. You can leave off rehearsing for now.',
    9,
  ),
  middle: [
    linger(
      'Find something steady that you can feel, such as the seat or the table.',
      18,
    ),
    from(
      2,
      linger(
        'You can return to that feeling while you talk. Try drifting off, then finding it again.',
        24,
      ),
    ),
    linger(
      'Choose one word for how you would like to be: clear, perhaps, or curious.',
      20,
    ),
    from(
      3,
      linger(
        'How would you sit, if that word were already true? You might try it.',
        28,
      ),
      linger(
        'What the other person says is their part. You need not work it out in advance.',
        28,
      ),
    ),
    from(
      2,
      linger(
        'You could keep a sentence ready in your head: “Let me think about that.”',
        28,
      ),
    ),
  ],
  close: step('Take your word with you. Any nerves can come along too.', 9),
});
