import {localDayOf} from '../../rules/calendar';
import {currentZone} from '../../services/clock';
import {appReturned} from '../events';
import {
  dayNoted,
  selectForeground,
  selectReady,
  visibilityChanged,
} from './slice';

/** Reads the day and zone afresh. Returns `{nowMs, zone, today}`. */
export const noteDay = () => (dispatch) => {
  const nowMs = Date.now();
  const zone = currentZone();
  const today = localDayOf(nowMs, zone);
  dispatch(dayNoted({today, zone}));
  return {nowMs, zone, today};
};

export const setForeground = (foreground) => (dispatch, getState) => {
  if (foreground === selectForeground(getState())) {
    return;
  }
  dispatch(visibilityChanged(foreground));
  if (foreground && selectReady(getState())) {
    dispatch(noteDay());
    dispatch(appReturned());
  }
};
