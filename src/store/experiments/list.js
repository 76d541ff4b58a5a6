import {read} from '../../database/connection';
import {
  deleteExperiment,
  findExperiment,
  findNewestExperiments,
} from '../../database/experiments';
import {blankExperiment, isUnfinished} from '../../rules/experiment';
import {discardExport} from '../../services/exportFile';
import {newId} from '../../services/ids';
import {SCREENS} from '../../variables/routes';
import {screenRequested} from '../app/slice';
import {recordsChanged} from '../events';
import {experimentDeleted, experimentShown, experimentsListed} from './slice';

export const listExperiments = (count) => async (dispatch) =>
  dispatch(
    experimentsListed(await read((db) => findNewestExperiments(db, count))),
  );

const show = (experiment) => (dispatch) => {
  dispatch(experimentShown(experiment));
  dispatch(screenRequested({name: SCREENS.experiment}));
};

/** Nothing is stored until something is chosen or typed. */
export const beginExperiment = () => show(blankExperiment(newId(), Date.now()));

export const resumeExperiment = (id) => async (dispatch) => {
  const experiment = await read((db) => findExperiment(db, id));
  if (isUnfinished(experiment)) {
    dispatch(show(experiment));
  }
};

export const removeExperiment = (id) => async (dispatch) => {
  // First, so that the experiment never looks gone while a copy is still here.
  await discardExport();
  await deleteExperiment(id);
  dispatch(experimentDeleted(id));
  dispatch(recordsChanged(['experiments', 'sessions']));
};
