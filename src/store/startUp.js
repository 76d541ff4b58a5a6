import pLimit from 'p-limit';
import {explain} from '../rules/failure';
import {noticeRaised, startFailed, started} from './app/slice';
import {DOMAINS} from './domains';

const inTurn = pLimit(1);

const thunksFor = (stage) =>
  Object.values(DOMAINS).flatMap((domain) => domain[stage] ?? []);

/**
 * Readies the store, for the app and for work in the background alike. Once it
 * has succeeded, further calls do nothing.
 */
export const startUp = () => async (dispatch, getState) => {
  const justStarted = await inTurn(async () => {
    if (getState().app.ready) {
      return false;
    }
    try {
      for (const restore of thunksFor('restore')) {
        await dispatch(restore());
      }
      dispatch(started());
    } catch (error) {
      dispatch(startFailed(explain(error)));
    }
    return getState().app.ready;
  });
  if (justStarted) {
    await Promise.all(
      thunksFor('resume').map((resume) => dispatch(resume())),
    ).catch((error) => dispatch(noticeRaised(explain(error))));
  }
};
