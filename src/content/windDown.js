import {WIND_DOWN_ID, WIND_DOWN_PHASES} from '../variables/enums.js';
import {defineAction} from './script.js';
import caregiving from './windDownScripts/caregiving.js';
import dayEnd from './windDownScripts/dayEnd.js';
import lateWork from './windDownScripts/lateWork.js';
import shift from './windDownScripts/shift.js';

// Each phase lasts 45 seconds, a quarter of the ring.
const SCRIPTS = {dayEnd, lateWork, shift, caregiving};

function windDownWith(phases) {
  const [opening, ...middle] = WIND_DOWN_PHASES.flatMap((phase) =>
    phases[phase].map((block) => ({
      ...block,
      steps: block.steps.map((each) => ({...each, phase})),
    })),
  );
  const close = middle.pop();
  return defineAction({
    id: WIND_DOWN_ID,
    title: 'Work wind-down',
    kind: 'attention',
    contexts: ['lateWork', 'shift'],
    durationsMin: [3],
    keywords:
      'stop working finish end day switch off log off leave work evening unwind',
    opening,
    middle,
    close,
  });
}

/** One action in four wordings, by script name. */
export const WIND_DOWNS = Object.fromEntries(
  Object.entries(SCRIPTS).map(([name, phases]) => [name, windDownWith(phases)]),
);
