import {addDays} from '../src/rules/calendar.js';

// Records as they stand in an export, for Jest, the browser flows and the benchmarks.

/** Quotes, emoji, a line break, right-to-left text, markup, SQL and a string template. */
export const AWKWARD_TEXT = `"It's" 👩‍👩‍👧 <b>so</b> &amp;\nمرحبا'); DROP TABLE experiments; -- {{count}} $t(common.save) \\n`;

export const NO_RECORDS = {
  sessions: [],
  feedback: [],
  experiments: [],
  decisions: [],
  planPauses: [],
  reminders: [],
};

export const exportOf = (lists) =>
  JSON.stringify({
    format: 'workday-break',
    formatVersion: 1,
    ...NO_RECORDS,
    ...lists,
  });

export const breakOn = (localDay, id, fields) => ({
  id,
  actionId: 'screen-break',
  startedAt: `${localDay}T08:00:00.000Z`,
  endedAt: `${localDay}T08:01:00.000Z`,
  plannedMin: 1,
  actualSec: 60,
  status: 'completed',
  guidance: 'text',
  sound: 'none',
  source: 'phone',
  experimentId: null,
  localDay,
  updatedAt: `${localDay}T08:01:00.000Z`,
  ...fields,
});

const after = (session, kind) => ({
  id: `${kind}-${session.id}`,
  sessionId: session.id,
  createdAt: session.endedAt,
  updatedAt: session.endedAt,
});

export const feedbackOn = (session, fields) => ({
  ...after(session, 'feedback'),
  feeling: 'better',
  earlyReason: null,
  note: '',
  ...fields,
});

export const experimentOn = (session, fields) => ({
  ...after(session, 'experiment'),
  barrier: 'Unfinished tasks',
  concern: 'I will forget where I was.',
  prediction: null,
  outcome: 'noChange',
  observation: null,
  state: 'observed',
  ...fields,
});

/** Seven breaks a day back from `lastDay`, each with a feeling, and an experiment a week. */
export function historyOf(count, lastDay, actionIds) {
  const sessions = Array.from({length: count}, (_, index) =>
    breakOn(addDays(lastDay, -Math.floor(index / 7)), `break-${index}`, {
      actionId: actionIds[index % actionIds.length],
      ...(index % 4 === 0 && {status: 'endedEarly', actualSec: 25}),
      ...(index % 49 === 0 && {experimentId: `experiment-break-${index}`}),
    }),
  );
  return {
    sessions,
    feedback: sessions.map((session, index) =>
      feedbackOn(session, {
        feeling: ['better', 'same', 'better', 'unclear', 'worse'][index % 5],
        ...(session.status === 'endedEarly' && {
          earlyReason: 'interrupted',
          note: 'A call came in.',
        }),
      }),
    ),
    experiments: sessions
      .filter(({experimentId}) => experimentId)
      .map((session) => experimentOn(session)),
  };
}
