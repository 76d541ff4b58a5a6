import {obstacleOf} from '../../rules/health/access';
import {openSettings, readAccess, requestAccess} from '../../services/health';
import {changeSettings} from '../settings/thunks';
import {accessNoted, selectHealthWanted} from './slice';

const adopt = (access) => async (dispatch, getState) => {
  const healthGranted = !obstacleOf(access);
  const {settings} = getState();
  dispatch(accessNoted(access));
  if (!settings.healthAsked || settings.healthGranted !== healthGranted) {
    await dispatch(changeSettings({healthAsked: true, healthGranted}));
  }
};

/** Follows what the system allows now, and returns it. Null while the user has not switched access on. */
export const checkHealthAccess = () => async (dispatch, getState) => {
  const access = selectHealthWanted(getState()) && (await readAccess());
  if (!access || !selectHealthWanted(getState())) {
    return null;
  }
  await dispatch(adopt(access));
  return access;
};

export const allowHealth = () => async (dispatch) => {
  if ((await readAccess()).store === 'ready') {
    await requestAccess();
  }
  await dispatch(adopt(await readAccess()));
};

export const switchHealthOff = () =>
  changeSettings({healthAsked: false, healthGranted: false});

export const openHealthSettings = () => () => openSettings();
