import {explain} from '../../rules/failure';
import {loadPreferences, savePreferences} from '../../services/preferences';
import {noticeRaised} from '../app/slice';
import {selectSettings, settingsChanged, settingsLoaded} from './slice';

export const loadSettings = () => async (dispatch) =>
  dispatch(settingsLoaded(await loadPreferences()));

/** Applies at once, and resolves when stored. A failed write raises a notice. */
export const changeSettings = (change) => (dispatch, getState) => {
  dispatch(settingsChanged(change));
  return savePreferences(selectSettings(getState())).catch((error) =>
    dispatch(noticeRaised(explain(error))),
  );
};
