// What a question is matched against, besides each action's own title and keywords.

export const KIND_WORDS = {
  eyes: 'eyes eyestrain eyesight vision blurry squinting staring screen monitor',
  neck: 'neck shoulders',
  hands:
    'hands wrists fingers thumbs forearms typing keyboard mouse rsi carpal',
  back: 'back backache spine posture slouching lumbar',
  standing: 'stand move legs sitting sat sedentary exercise energy',
  breath: 'breathing anxious anxiety panic panicky stressed nervous calm',
  senses: 'senses grounding overwhelmed overstimulated concentrate distracted',
  attention: 'mind brain thoughts overthinking',
  task: 'practical useful',
};

export const CONTEXT_WORDS = {
  desk: 'desk office computer laptop',
  conversation:
    'conversation meeting call boss manager colleague coworker client',
  lateWork: 'late overtime deadline evening',
  shift: 'shift ward',
  caregiving: 'caregiving carer baby toddler kids children mum mom dad',
  beforeBed: 'bed bedtime sleep asleep awake insomnia night',
};

/** They tell "before a call" from "after a call", and say little alone. */
export const SMALL_WORDS =
  'after before between up down off out over away through';

export const FILLER_WORDS = `
  a about again all also am an and any anything are as at be because been being bit
  break but by can cannot cant could day did didnt do does doing dont even ever feel
  feeling feels few for from get getting give go going good got had has have having he
  help her here hey hi him his hour hours how i id if ill im in into is it its ive just
  keep keeps killing kind kinda know let like little lol long lot make me might min mins
  minute minutes more much my myself need no not now of on one or our please pls quick
  really right she should since so some something still suggest take than thanks that
  the their them then there they thing things this time to today too try us very want
  was we were what whats when where which while who why will with would you your`;
