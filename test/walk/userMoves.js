import {ACTIONS} from '../../src/content/catalogue';
import {weeksGoverned} from '../../src/rules/decisions';
import {buyUnlock} from '../../src/store/billing/thunks';
import {eraseEverything} from '../../src/store/data/erase';
import {
  beginExperiment,
  removeExperiment,
  resumeExperiment,
} from '../../src/store/experiments/list';
import {selectExperimentOffers} from '../../src/store/experiments/offers';
import {
  editExperiment,
  finishExperiment,
  runExperiment,
  skipReflection,
} from '../../src/store/experiments/steps';
import {allowHealth, switchHealthOff} from '../../src/store/health/access';
import {loadHealthWeek} from '../../src/store/health/nights';
import {removeReminder, setReminder} from '../../src/store/reminders/edit';
import {pausePlan, resumePlan} from '../../src/store/reminders/planPause';
import {switchNotifications} from '../../src/store/reminders/thunks';
import {selectThisWeekStart} from '../../src/store/review/selectors';
import {loadWeek} from '../../src/store/review/thunks';
import {giveFeedback, skipFeedback} from '../../src/store/session/feedback';
import * as player from '../../src/store/session/thunks';
import {finishOnboarding} from '../../src/store/settings/onboarding';
import {changeSettings} from '../../src/store/settings/thunks';
import {decide} from '../../src/store/suggestion/decisions';
import * as windDown from '../../src/store/windDown/thunks';
import * as enums from '../../src/variables/enums';
import {AWKWARD_TEXT} from '../records';
import {exported, importLists} from '../transfer';

const YES_NO = [true, false];
const TEXTS = ['', 'A few words', AWKWARD_TEXT];
const someId = ({pick}) => pick(ACTIONS.slice(0, 3)).id;
const oneOf =
  (...thunks) =>
  ({pick, dispatch}) =>
    dispatch(pick(thunks)());

async function startAnything({pick, dispatch, state}) {
  const {id, premium, durationsMin} = pick(ACTIONS);
  const minutes = pick(durationsMin);
  const allowed = state().billing.unlocked || !(premium || minutes > 5);
  const session = await dispatch(player.startBreak({actionId: id, minutes}));
  expect(Boolean(session)).toBe(allowed);
}

async function draftExperiment({pick, dispatch, confirm, state}) {
  dispatch(beginExperiment());
  const {id} = state().experiments.current;
  const typed = {barrier: 'Messages', concern: pick(TEXTS)};
  await confirm(editExperiment(typed), 'experiments', {id}, typed);
  const [offer] = selectExperimentOffers(state());
  await dispatch(pick([runExperiment, skipReflection])(offer));
}

async function revisitExperiment({pick, dispatch, confirm, stored}) {
  const {id, state} = pick(stored.experiments) ?? {};
  if (state === 'running' && pick(YES_NO)) {
    const seen = {outcome: pick(enums.OUTCOMES), observation: pick(TEXTS)};
    await dispatch(resumeExperiment(id));
    await confirm(editExperiment(seen), 'experiments', {id}, seen);
    await confirm(
      finishExperiment(),
      'experiments',
      {id},
      {...seen, state: 'observed'},
    );
  } else if (id) {
    await confirm(removeExperiment(id), 'experiments', {id}, null);
  }
}

function editReminder(walk) {
  const key = {actionId: someId(walk)};
  const time = walk.pick(['00:00', '02:30', '10:05', '23:59', null]);
  const weekdays = walk.pick([[7], [1, 3, 5], []]);
  return time
    ? walk.confirm(
        setReminder({...key, enabled: true, time, weekdays}),
        'reminders',
        key,
        {time},
      )
    : walk.confirm(removeReminder(key.actionId), 'reminders', key, null);
}

function pauseOrResumePlan({pick, confirm, today}) {
  const reason = pick([...enums.PLAN_PAUSE_REASONS, null]);
  return confirm(
    reason ? pausePlan(reason) : resumePlan(),
    'planPauses',
    {date: today()},
    reason && {reason},
  );
}

function decideOnOne(walk) {
  const actionId = someId(walk);
  const decision = walk.pick(enums.DECISIONS);
  const keys = weeksGoverned(walk.today()).map((weekStart) => ({
    weekStart,
    actionId,
  }));
  return walk.confirm(decide({[actionId]: decision}), 'decisions', keys, {
    decision,
  });
}

async function openReview({dispatch, state}) {
  const weekStart = selectThisWeekStart(state());
  await dispatch(loadWeek(weekStart));
  if (state().settings.healthGranted) {
    await dispatch(loadHealthWeek(weekStart));
  }
}

async function exportAndImport({store, stored}) {
  const file = await exported(store);
  expect(file.sessions).toHaveLength(stored.sessions.length);
  expect((await importLists(store, file)).changed).toBe(0);
}

async function seldomDeleteAll(walk) {
  if (walk.stored.sessions.length > 40) {
    walk.confirmed.clear();
    await walk.dispatch(eraseEverything());
    walk.stored.sessions.forEach(({id}) => walk.note('sessions', {id}, null));
  }
}

/** What a user can do, by the screen that is held open. `null` is the tabs. */
export const USER_MOVES = {
  Onboarding: [
    ({pick, dispatch}) =>
      dispatch(finishOnboarding({notifications: pick(YES_NO)})),
  ],
  Player: [
    oneOf(player.pauseBreak, player.resumeBreak),
    oneOf(player.endBreakEarly, windDown.openWindDown),
    ({pick, dispatch}) =>
      dispatch(
        pick([
          player.chooseGuidance(pick(enums.GUIDANCE_MODES)),
          player.chooseSound(pick(enums.SOUNDS)),
        ]),
      ),
  ],
  Feedback: [
    oneOf(skipFeedback),
    ({pick, confirm, state}) => {
      const given = {feeling: pick(enums.FEELINGS), note: pick(TEXTS)};
      const sessionId = state().session.current.id;
      return confirm(giveFeedback(given), 'feedback', {sessionId}, given);
    },
  ],
  WindDown: [
    oneOf(windDown.leaveWindDown, () => windDown.startWindDown('shift')),
  ],
  null: [
    startAnything,
    draftExperiment,
    revisitExperiment,
    editReminder,
    pauseOrResumePlan,
    decideOnOne,
    exportAndImport,
    seldomDeleteAll,
    oneOf(windDown.openWindDown, buyUnlock, allowHealth, switchHealthOff),
    ({pick, dispatch}) => dispatch(switchNotifications(pick(YES_NO))),
    ({pick, dispatch}) =>
      dispatch(
        changeSettings({
          [pick([
            'seated',
            'silence',
            'syncBreaks',
            'syncFeelings',
            'syncPlans',
          ])]: pick(YES_NO),
        }),
      ),
    openReview,
  ],
};
