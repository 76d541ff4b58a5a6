import {write} from '../../database/connection';
import {deletePlanPause, savePlanPause} from '../../database/planPauses';
import {noteDay} from '../app/thunks';
import {recordsChanged} from '../events';
import {changeSchedule, scheduler} from './scheduler';
import {pauseStored} from './slice';

/** Resolves once today is silent. The replan that follows sees to the later days. */
export const pausePlan = (reason) => async (dispatch) => {
  const {today, nowMs} = dispatch(noteDay());
  await write((db) =>
    savePlanPause(db, {date: today, reason, updatedAt: nowMs}),
  );
  dispatch(pauseStored({day: today, paused: true}));
  dispatch(recordsChanged(['planPauses']));
  await changeSchedule(() => scheduler.cancelForDay(today));
};

export const resumePlan = () => async (dispatch) => {
  const {today} = dispatch(noteDay());
  await write((db) => deletePlanPause(db, today));
  dispatch(pauseStored({day: today, paused: false}));
  dispatch(recordsChanged(['planPauses']));
};
