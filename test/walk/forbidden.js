import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {isActive} from '../../src/rules/sessionClock';
import {appStore} from '../standIns/billing';
import {notificationCentre} from '../standIns/notificationCentre';

export const matches = (row, fields) =>
  Object.entries(fields).every(([name, value]) => row?.[name] === value);

const lastCall = ({mock}) => mock.invocationCallOrder.at(-1) ?? 0;
const scheduledDays = () =>
  [...notificationCentre.pending.values()]
    .map(({notification}) => notification.data)
    .filter(({actionId}) => actionId)
    .map(({day}) => day);

/** States that must never be reached, each told from the tables and the store's state. */
export const FORBIDDEN = {
  'a break is under way that the player does not show': ({sessions}, state) =>
    sessions.some(
      (row) => isActive(row) && row.id !== state.session.current?.id,
    ),
  'the screen shows a break as it is not stored': ({sessions}, {session}) =>
    session.current && !sessions.some((row) => matches(row, session.current)),
  'a break has an impossible length': ({sessions}) =>
    sessions.some(
      ({status, actualSec, plannedMin, startedAt, endedAt}) =>
        (status === 'completed') !== (actualSec === plannedMin * 60) ||
        (endedAt ?? Infinity) < startedAt + actualSec * 1000,
    ),
  'a break runs before the disclaimer is accepted': (tables, state) =>
    state.session.current && !state.settings.disclaimerAccepted,
  'the voice speaks out of turn': (tables, {session}) =>
    session.speaking &&
    !matches(session.current, {status: 'running', guidance: 'voice'}),
  'the screen is kept awake with no break running': (tables, {session}) =>
    lastCall(activateKeepAwakeAsync) > lastCall(deactivateKeepAwake) &&
    session.current?.status !== 'running',
  'an experiment has lost its break or its outcome': ({
    experiments,
    sessions,
  }) =>
    experiments.some(
      ({id, state, sessionId, outcome}) =>
        (state === 'observed' && !outcome) ||
        (state !== 'draft' &&
          !sessions.some((row) =>
            matches(row, {id: sessionId, experimentId: id}),
          )),
    ),
  // A notice has told the user of a schedule that could not be changed.
  'a reminder is due on a paused day, or with notifications off': (
    {planPauses},
    {app, settings},
  ) =>
    !app.notice &&
    scheduledDays().some(
      (day) =>
        !settings.notificationsOn || planPauses.some(({date}) => date === day),
    ),
  'health data is held with access off': (tables, {health, settings}) =>
    health.week && !settings.healthGranted,
  'the unlock differs from the purchase': (tables, {billing}) =>
    billing.unlocked !== (appStore.standing === 'owned'),
  'a failure has no explanation': (tables, {app}) =>
    app.notice?.key === 'common.failure.unexpected',
};
