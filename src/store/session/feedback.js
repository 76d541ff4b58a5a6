import {write} from '../../database/connection';
import {saveFeedback} from '../../database/feedback';
import {markFeedbackOffered} from '../../database/sessions';
import {Failure} from '../../rules/failure';
import {fitsLimit} from '../../rules/text';
import {newId} from '../../services/ids';
import {TEXT_LIMITS} from '../../variables/limits';
import {feedbackClosed, recordsChanged} from '../events';
import {selectSession} from './selectors';

// If this cannot be stored, the only cost is being asked again at the next launch.
const stopOffering = (session) =>
  write((db) => markFeedbackOffered(db, session.id)).catch(() => {});

/** After a relaunch, Feedback is offered once, whether or not it is answered. */
export const noteFeedbackShown = () => async (dispatch, getState) => {
  if (getState().session.endedBeforeLaunch) {
    await stopOffering(selectSession(getState()));
  }
};

export const skipFeedback = () => async (dispatch, getState) => {
  const session = selectSession(getState());
  await stopOffering(session);
  dispatch(feedbackClosed(session));
};

export const giveFeedback =
  ({feeling, earlyReason = null, note = ''}) =>
  async (dispatch, getState) => {
    if (!feeling) {
      throw new Failure('feedback', 'empty');
    }
    if (!fitsLimit(note, TEXT_LIMITS.note)) {
      throw new Failure('feedback', 'tooLong', {
        values: {limit: TEXT_LIMITS.note},
      });
    }
    const session = selectSession(getState());
    const nowMs = Date.now();
    await write(async (db) => {
      await saveFeedback(db, {
        id: newId(),
        sessionId: session.id,
        feeling,
        earlyReason,
        note,
        createdAt: nowMs,
        updatedAt: nowMs,
      });
      await markFeedbackOffered(db, session.id);
    });
    dispatch(feedbackClosed(session));
    dispatch(recordsChanged(['feedback']));
  };
