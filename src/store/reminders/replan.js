import {changeSchedule} from './scheduler';

export const replan = () => (dispatch) =>
  changeSchedule(async () =>
    dispatch((await import('./applyPlan')).applyPlan()),
  );

/**
 * Loads nothing for a user who never switched notifications on. For one who
 * switched them off it still runs, in case that was cut short.
 */
export const replanIfUsed = () => async (dispatch, getState) => {
  const {notificationsOn, notificationsAsked} = getState().settings;
  if (notificationsOn || notificationsAsked) {
    await dispatch(replan());
  }
};
