import {nanoid} from '@reduxjs/toolkit';
import {explain} from '../../rules/failure';
import {mayRead, NIGHT_METRICS} from '../../rules/health/access';
import {heartCurve} from '../../rules/health/heartCurve';
import {healthWeek, spanToRead} from '../../rules/health/week';
import {readSamples} from '../../services/health';
import {selectToday} from '../app/slice';
import {checkHealthAccess} from './access';
import {readBegan, readEnded, selectHealth} from './slice';

// Samples live only as long as these calls: what the rules make of them is all that is kept.
const readPermitted = (metrics, span) => async (dispatch) => {
  const access = await dispatch(checkHealthAccess());
  const entries = metrics
    .filter((metric) => access && mayRead(access, metric))
    .map(async (metric) => [metric, await readSamples(metric, span)]);
  return Object.fromEntries(await Promise.all(entries));
};

export const loadHealthWeek = (weekStart) => async (dispatch, getState) => {
  const reading = nanoid();
  const today = selectToday(getState());
  dispatch(readBegan(reading));
  try {
    const samples = await dispatch(
      readPermitted(NIGHT_METRICS, spanToRead(weekStart, today)),
    );
    const week = healthWeek(samples, weekStart, {today, nowMs: Date.now()});
    // Most returns to Review find nothing new, and need not draw every chart again.
    if (
      JSON.stringify(week) !== JSON.stringify(selectHealth(getState()).week)
    ) {
      dispatch(readEnded({reading, week}));
    }
  } catch (error) {
    dispatch(readEnded({reading, failure: explain(error)}));
  }
};

export const readHeartCurve = (span) => async (dispatch) => {
  const {heartRate} = await dispatch(readPermitted(['heartRate'], span));
  return heartCurve(heartRate, span);
};
