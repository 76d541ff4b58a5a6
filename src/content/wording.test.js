import {
  BREAKS,
  expectAll,
  expectNoneSay,
  saying,
  STEPS,
} from '../../test/library.js';

const MOVING_KINDS = ['neck', 'hands', 'back', 'standing'];
const CLOSED_EYES =
  /(close|shut|cover|over) your eyes|eyes[^.]* (closed?|shut)\b|\blids\b/i;
const A_CHOICE = /\bor\b|if you like/i;

const where = (fits, items = STEPS) => items.filter(({action}) => fits(action));
const inContext = (context) =>
  where(({contexts}) => contexts.includes(context));
const expectEachSays = (pattern, breaks) =>
  expectAll(breaks, ({words}) => pattern.test(words));

describe('every step', () => {
  it('is whole sentences that fit the player', () => {
    expectAll(
      STEPS,
      ({text}) => /^[A-Z].*[.?]”?$/.test(text) && text.length <= 100,
    );
  });

  it.each([
    [
      'a medical claim',
      /\b(cures?|heals?|treats?|therap\w+|relie[fv]\w*|prevents?|symptoms?|anxiety|insomnia|blood|cortisol|nervous system|detox)\b/i,
    ],
    [
      'a promise',
      /will (help|feel|make|calm|relax|sleep|pass)|melt|guarantee|fall asleep/i,
    ],
    [
      'blame or an order',
      /\byou (should|must|ought|have to|failed)\b|stop thinking|clear your mind|don't/i,
    ],
    [
      'false comfort',
      /calm down|you are safe|(nobody|no one) needs|do not worry/i,
    ],
    [
      'reliving an event',
      /\b(relive|replay|recall|think back|what happened)\b/i,
    ],
    [
      'a held or forced breath',
      /hold (your|the|that|each) breath|deep breath|breathe (deep|fast|hard)/i,
    ],
    [
      'a hard or fast movement',
      /\b(quickly|briskly|vigorous\w*|bounce|push through|as (far|hard|high) as you can)\b/i,
    ],
    [
      'a risky neck movement',
      /(circle|pull) your (head|neck)|(tip|tilt|drop|lean) your head back|look up/i,
    ],
    [
      'American spelling',
      /\b(color|center|gray|favorite|neighbor|cozy)|[a-z]{3}iz(e|ing)/i,
    ],
  ])('is free of %s', (_, pattern) => {
    expectNoneSay(pattern);
  });

  it('leaves closing the eyes as a choice', () => {
    expectAll(saying(CLOSED_EYES), ({text}) => A_CHOICE.test(text));
  });

  it('puts the phone away only when it is the last', () => {
    expectAll(
      saying(/phone (away|down|aside|face down)/i),
      ({isLast}) => isLast,
    );
  });
});

describe('at every duration', () => {
  it('movement stays within comfort', () => {
    expectEachSays(
      /pain|hurt|comfortabl|eas(y|ier|ily)/i,
      where(({kind}) => MOVING_KINDS.includes(kind), BREAKS),
    );
  });

  it('paced breathing offers a way out', () => {
    expectEachSays(
      /your own|any pace|optional|whenever you (prefer|need)/i,
      BREAKS.filter(({plan}) => plan.some(({breath}) => breath)),
    );
  });

  it('leaving the seat is slow and supported', () => {
    expectEachSays(
      /slowly[^.]*(support|steady|hold)/i,
      where(({seated}) => !seated, BREAKS),
    );
  });

  it('an action written for a shift says "before you set off"', () => {
    expectEachSays(
      /before you set off/i,
      where(({contexts}) => contexts[0] === 'shift', BREAKS),
    );
  });
});

describe('what an action claims to fit', () => {
  const seatedSteps = where(({seated}) => seated);

  it('seated: never gets up', () => {
    expectNoneSay(/(^|\. )(stand|rise|get up|walk)\b/i, seatedSteps);
  });

  it('seated: offers something else wherever legs or sight come in', () => {
    expectAll(
      saying(
        /\b(legs?|knees?|ankles?|foot|feet|toes|look|watch|gaze|blink|peek|can see)\b/i,
        seatedSteps,
      ),
      ({text}) => /\bor\b/i.test(text),
    );
  });

  it('out of the seat: keeps the eyes open', () => {
    expectNoneSay(
      CLOSED_EYES,
      where(({seated}) => !seated),
    );
  });

  it('silent: makes no sound and no large gesture', () => {
    expectNoneSay(
      /\b(hum|sigh|aloud|out loud|whisper|sing|overhead|arms? up)\b/i,
      where(({silentOk}) => silentOk),
    );
  });

  it('caregiving: keeps the eyes open and stays within earshot', () => {
    expectNoneSay(CLOSED_EYES, inContext('caregiving'));
    expectNoneSay(
      /lie down|(get|go|step) outside|headphones|cover your ears/i,
      inContext('caregiving'),
    );
  });

  it('before bed: does not rouse', () => {
    expectNoneSay(
      /\b(shake|march|energy|daylight|cold water|wake up|back to work)\b/i,
      inContext('beforeBed'),
    );
  });
});
