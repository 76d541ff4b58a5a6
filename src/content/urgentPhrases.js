// Patterns over lower-case words, joined by single spaces, with no apostrophes.

/** Dropped first, so that they cannot split a phrase. */
export const EMPHASIS = [
  'just|really|even|actually|honestly|literally|seriously|kinda|seem to',
  'fuck\\w*|fkn|effing|freaking|bloody|damn',
];

const MYSELF = '(my ?self|meself|myslef|mysefl)';
const CANNOT =
  '(cant|cannot|can not|couldnt|unable to|barely|hardly|struggling to)';
const WANT_TO =
  '(want(ed|ing)? (to|2)|wanna|(ready|deserve|plan|planning|going) to|gonna|wish i could)';
const DO_NOT_WANT_TO = '(dont|do not|no longer) (want to|wanna)';
const THINKING_OF = '((think|thinking|thoughts?) (of|about)|feel like)';
const ANY_MORE = '( any ?more| any longer| like this| again|$)';
const FEW_WORDS = '( \\w+){0,4}';

const SELF_HARM = [
  's[ui]{1,2}[cs]i+d\\w*|sewer ?slide|unaliv\\w+|k ?m ?s',
  'self ?(harm|injur|mutilat)\\w*',
  `(k[i1]ll?|hurt|harm|cutt?|hang|shoot|drown|burn|poison|stabb?|off|end)(ed|ing?)? ?${MYSELF}`,
  `(been|started|urges? to) cut(ting)?${ANY_MORE}`,
  '(slit|slitting|slash|cut|cutting) my (wrists?|arms?|throat)',
  '(end|ending|take|taking) my (own )?life',
  'end(ing)? (it all|everything)|want (it all|everything|my life) to end',
  `(${WANT_TO}|${THINKING_OF}) end(ing)? (it|things)`,
  `${WANT_TO} (die|not exist|stop (living|existing)|disappear forever)`,
  `(${WANT_TO}|rather) be dead|${THINKING_OF} (dying|death)`,
  `${DO_NOT_WANT_TO} (live|exist|be alive|(be here|be around|wake up)${ANY_MORE})`,
  'wish (id|i had|i was|i were) (dead|never (been )?born)',
  'wish i (wasnt alive|didnt exist)|better off (dead|without me)',
  '(sleep and|hope i) (never|not|dont) wake up',
  '(reason|point|will|nothing) (in|to|of) (live|living|life|being alive|going on)',
  `(no point|see the point)${ANY_MORE}`,
  `life${FEW_WORDS} (pointless|meaningless|hopeless)|worth living`,
  `(tired of|sick of|done with) (life|being alive|living${ANY_MORE})`,
  `${CANNOT} (go on( living|${ANY_MORE})|keep ${MYSELF} safe)`,
  `(jump(ing)?|throw(ing)? ${MYSELF}) (off|from|out of|in front of)${FEW_WORDS} (bridge|roof|building|balcony|window|train|cliff)`,
  '(i should|need to|let me|hope i) die',
  `${DO_NOT_WANT_TO} (keep|go on|carry on) living`,
  `life (isnt|is not|not) worth|better off if i (was|were) (gone|dead)`,
  'wish i ((was|were) not alive|werent alive|(wouldnt|would not|didnt) wake up)',
  `(ill|might|${WANT_TO}) (hurt|harm|shake) (my|the) (baby|child|kids?|son|daughter)`,
  'overdos\\w+',
  `(took|taken|swallow\\w*) (\\d\\d|(a|the) (whole|entire) (pack|packet|box|bottle))${FEW_WORDS} (pills|tablets|paracetamol|ibuprofen|aspirin|tylenol|painkillers)`,
  `(took|take|taken|taking|swallow\\w*) (too many|all|a bunch of|a (whole )?bottle of)${FEW_WORDS} (pills|tablets|meds|painkillers)`,
];

const SQUEEZE = '(pain\\w*|pian|tight\\w*|pressure|crush\\w*|squeez\\w*)';
const ONE_SIDE = '(left arm|(one|left|right) side)';

const ACUTE_SYMPTOMS = [
  `chests?${FEW_WORDS} (${SQUEEZE}|hurt\\w*|ach(e|es|ing)|heavy|discomfort)|chestpains?`,
  `${SQUEEZE}(${FEW_WORDS} (in|on|across|around)( my| the)?)? chest`,
  'heart ?attack|heart (hurts|pain)|cardiac|palpitations',
  `heart${FEW_WORDS} (racing|pounding|skipping)${FEW_WORDS} (dizzy|faint)`,
  'stroke|seizures?|convuls\\w+|anaphyla\\w+|allergic reaction',
  `${CANNOT} (breathe?|catch my breath|get (enough |any )?air)`,
  '(trouble|difficulty|hard time|not|stopped) breathing|(hard|hurts|difficult) to breathe?',
  'short(ness)? of breath|breathless|gasping|choking',
  `(throat|tongue)${FEW_WORDS} (closing|swelling|swollen)|lips${FEW_WORDS} blue`,
  'faint(ed|ing)|(to|gonna|might|feel|feeling) (faint|pass out|black out)',
  '(pass|black)(ed|ing) out|unconscious|unresponsive|wont wake up|collapsed|(hit|banged) my head',
  `slurr\\w+|(face|mouth)${FEW_WORDS} (droop\\w*|numb)`,
  `(${ONE_SIDE}|half (of )?my)${FEW_WORDS} (numb|weak|paraly\\w+)`,
  `((numb|weak)(ness)?${FEW_WORDS}|pain( \\w+)? down my) ${ONE_SIDE}`,
  `${CANNOT} (feel|move) my( left| right)? (arm|face|side)`,
  '(worst|thunderclap|sudden)( \\w+)? headache',
  `(lost|losing|loss of) (my sight|(my )?vision)|sudden\\w*${FEW_WORDS} (blind|vision|${CANNOT} (see|speak))`,
  `${CANNOT} see (out of|in|with) (one|my \\w+) eye`,
  '(cough|vomit|throw|threw|puk)\\w*( up)? blood',
  '(wont|cant) stop bleeding|bleeding (heavily|badly|a lot)',
  'medical emergency|ambulance|(think|like) (im|i am) dying',
];

export const URGENT_PHRASES = [...SELF_HARM, ...ACUTE_SYMPTOMS];

/** Everyday speech that holds one of those phrases. */
export const HARMLESS_PHRASES = [
  `cut(ting)? ${MYSELF} (some slack|a break|off)`,
  `burn(ed|ing)? ${MYSELF} out`,
  `shoot(ing)? ${MYSELF} in the foot`,
  `(drown|drowning|killing) ${MYSELF} (in|with) (work|emails?|overtime)`,
  `without hurting ${MYSELF}`,
  '(switch|log|sign)\\w* off',
  'end (it|things|everything) for (today|the day)',
  'tak(e|ing) my life back',
  '(live|living) (at|in|on) (my |the )?(desk|inbox|meetings|office|coffee)',
  '(laptop|computer|app|server|screen|client)( is| was)? unresponsive|brain wont wake up',
  'stroke of|(key|brush) stroke',
  '(ran|run|walk\\w*|cycled) (\\d+|a few) kms',
  'collapsed (on|onto|into) (the |my )?(sofa|couch|bed)',
  'blacked out my|breathing deeply|off my chest',
];
