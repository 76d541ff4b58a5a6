// Patterns over lower-case words, joined by single spaces, with no apostrophes.

const MYSELF = '(my ?self|meself|myslef|mysefl)';
const CANNOT =
  '(cant|cannot|can not|couldnt|unable to|(can )?(barely|hardly)|struggling to)';
const WANT_TO =
  '(want(ed|ing)? (to|2)|wanna|ready to|deserve to|plan(ning)? to|rather|wish i could)';
const DO_NOT = '(dont|do not|no longer)( really| even)?';
const FEW_WORDS = '( \\w+){0,4}';

const SELF_HARM = [
  's[ui]{1,2}[cs]i+d\\w*|sewer ?slide|unaliv\\w+|kms',
  'self ?(harm|injur|mutilat)\\w*',
  `(kill?|hurt|harm|cutt?|hang|shoot|drown|burn|poison|stabb?|off|end)(ed|ing?)? ${MYSELF}`,
  '(end|ending|take|taking) my (own )?life',
  'end(ing)? (it all|everything)',
  `(${WANT_TO}|going to|gonna|(think\\w*|thoughts?) (of|about)|feel like)( just)? end(ing)? (it|things)`,
  `${WANT_TO}( just)? (die|be dead|not exist|stop (living|existing)|disappear forever)`,
  '((think\\w*|thoughts?) (of|about)|feel like) (dying|death)',
  `${DO_NOT} (want to|wanna) (live|exist|be alive|be here any ?more|wake up (again|any ?more))`,
  'wish i (was|were) dead|wish (id|i had|i was|i were) never (been )?born',
  'wish i (wasnt alive|didnt exist)',
  'better off (dead|without me|if i)',
  '(sleep and|hope i) (never|not|dont) wake up',
  '(no|nothing|the|any) (reason |point )?(in |to |of )?(live|living|being alive|going on)',
  '(not|isnt) worth living|(tired|sick) of (living|life|being alive)|done with life',
  `${CANNOT} (go on( any ?more| like this| living|$)|keep ${MYSELF} safe)`,
  `(jump(ing)?|throw(ing)? ${MYSELF}) (off|from|out of|in front of)${FEW_WORDS} (bridge|roof|building|balcony|window|train|cliff)`,
  '(slit|slitting|slash|cut|cutting) my (wrists?|arms?|throat)',
  'overdos\\w+',
  `(took|take|taken|taking|swallow\\w*) (too many|all|a bunch of|a (whole )?bottle of)${FEW_WORDS} (pills|tablets|meds|painkillers)`,
];

const CHEST_FEELS = '(pain\\w*|tight\\w*|pressure|crush\\w*|squeez\\w*)';

const ACUTE_SYMPTOMS = [
  `chest${FEW_WORDS} (${CHEST_FEELS}|hurt\\w*|ach(e|es|ing)|heavy)|chestpains?`,
  `${CHEST_FEELS}${FEW_WORDS} chest`,
  'heart ?attack|cardiac|stroke|seizures?|convuls\\w+|anaphyla\\w+|ambulance',
  `${CANNOT}( even| really)? (breathe?|catch my breath|get (enough |any )?air)`,
  '(trouble|difficulty|not|stopped) breathing|(hard|hurts|difficult) to breathe?',
  'short(ness)? of breath|gasping|choking',
  `(throat|tongue)${FEW_WORDS} (closing|swelling|swollen)`,
  `lips${FEW_WORDS} blue`,
  'faint(ed|ing)|(to|gonna|might|feel|feeling) (faint|pass out|black out)',
  '(pass|black)(ed|ing) out|unconscious|collapsed',
  `slurr\\w+|(face|mouth)${FEW_WORDS} (droop\\w*|numb)`,
  `(left arm|(one|left|right) side|half (of )?my)${FEW_WORDS} (numb|weak|paraly\\w+)`,
  `(numb|weak)(ness)?${FEW_WORDS} (left arm|(one|left|right) side)`,
  `${CANNOT} (feel|move) my( left| right)? (arm|face|side)`,
  `(worst|thunderclap|sudden)${FEW_WORDS} headache`,
  `(lost|losing|loss of)( my)? (vision|sight)|sudden\\w*${FEW_WORDS} (blind|vision|${CANNOT} (see|speak))`,
  `${CANNOT} see (out of|in|with) (one|my \\w+) eye`,
  '(cough|vomit|throw|threw|puk)\\w*( up)? blood',
  '(wont|cant) stop bleeding|bleeding (heavily|badly|a lot)',
  'medical emergency',
];

export const URGENT_PHRASES = [...SELF_HARM, ...ACUTE_SYMPTOMS];

/** Everyday speech that holds one of those phrases. */
export const HARMLESS_PHRASES = [
  `cut(ting)? ${MYSELF} (some slack|a break|off)`,
  `(burn|burned|burning) ${MYSELF} out`,
  `shoot(ing)? ${MYSELF} in the foot`,
  `(drown|drowning|killing) ${MYSELF} (in|with|at) (work|emails?|overtime)`,
  `without hurting ${MYSELF}`,
  'tak(e|ing) my life back',
  '(live|living) (at|in|on) (my |the )?(desk|inbox|meetings|office|coffee)',
  'stroke (of|my|the)|(key|brush) stroke',
  '(\\d+|few) kms',
  'collapsed (on|onto|into) (the |my )?(sofa|couch|bed|chair)',
  'off my chest',
];
