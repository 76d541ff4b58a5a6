import pLimit from 'p-limit';
import {write} from '../../database/connection';
import {findExperiment, saveExperiment} from '../../database/experiments';
import {fittingPart, isWritten, overlongFields} from '../../rules/experiment';
import {Failure} from '../../rules/failure';
import {revised} from '../../rules/revision';
import {TEXT_LIMITS} from '../../variables/limits';
import {SCREENS, TABS} from '../../variables/routes';
import {screenRequested} from '../app/slice';
import {recordsChanged} from '../events';
import {startBreak} from '../session/thunks';
import {
  experimentEdited,
  experimentShown,
  experimentStored,
  selectExperiment,
} from './slice';

// Each turn stores the latest text, so fast typing makes few writes and a late one undoes nothing.
const inTurn = pLimit(1);

function withinLimits(experiment) {
  const [field] = overlongFields(experiment);
  if (field) {
    throw new Failure('experiments', `tooLong.${field}`, {
      values: {limit: TEXT_LIMITS[field]},
    });
  }
  return experiment;
}

const storeTyped = () => (dispatch, getState) =>
  inTurn(async () => {
    const {current, unsaved} = getState().experiments;
    if (unsaved) {
      await write(async (db) =>
        saveExperiment(
          db,
          fittingPart(current, await findExperiment(db, current.id)),
        ),
      );
      dispatch(experimentStored(current));
      dispatch(recordsChanged(['experiments']));
    }
  });

/** Shows a change at once and stores it. Text past its limit waits, flagged by its field. */
export const editExperiment = (change) => async (dispatch, getState) => {
  const edited = revised(selectExperiment(getState()), change, Date.now());
  dispatch(experimentEdited(edited));
  await dispatch(storeTyped());
};

/** Throws unless a step's own text is fit to go on with. */
export const checkStep = (step) => (dispatch, getState) => {
  const text = selectExperiment(getState())[step];
  withinLimits({[step]: text});
  if (step !== 'prediction' && !isWritten(text)) {
    throw new Failure('experiments', `missing.${step}`);
  }
};

export const showList = () =>
  screenRequested({name: SCREENS.tabs, params: {screen: TABS.experiments}});

/** Rejects, and stays, while something typed cannot be stored. */
export const leaveExperiment = () => async (dispatch, getState) => {
  await dispatch(storeTyped());
  withinLimits(selectExperiment(getState()));
  dispatch(showList());
};

/** The experiment's new state commits together with its break. */
const startAs = (state) => (offer) => (dispatch, getState) =>
  inTurn(async () => {
    const draft = withinLimits(selectExperiment(getState()));
    if (!offer) {
      throw new Failure('experiments', 'nothingFits');
    }
    const started = ({id, startedAt}) =>
      revised(draft, {state, sessionId: id}, startedAt);
    const session = await dispatch(
      startBreak({
        actionId: offer.action.id,
        minutes: offer.minutes,
        experimentId: draft.id,
        alsoWrite: (db, begun) => saveExperiment(db, started(begun)),
      }),
    );
    if (session) {
      dispatch(experimentShown(started(session)));
      dispatch(recordsChanged(['experiments']));
    }
  });

export const runExperiment = startAs('running');
export const skipReflection = startAs('skippedReflection');

export const finishExperiment = () => (dispatch, getState) =>
  inTurn(async () => {
    const running = withinLimits(selectExperiment(getState()));
    if (!running.outcome) {
      throw new Failure('experiments', 'noOutcome');
    }
    const observed = revised(running, {state: 'observed'}, Date.now());
    await write((db) => saveExperiment(db, observed));
    dispatch(experimentShown(observed));
    dispatch(recordsChanged(['experiments']));
    dispatch(showList());
  });
