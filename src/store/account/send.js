import {actionsTitled, suggestReply} from '../../rules/aiRequest';
import {Failure} from '../../rules/failure';
import {post} from '../../services/api';
import {API_PATHS} from '../../variables/ai';
import {makeCall} from './call';
import {answered, selectAccount, sendFailed, sent} from './slice';

/** Sends the very object that the preview showed. */
export const sendPayload = (payload) => async (dispatch, getState) => {
  const {user, sending} = selectAccount(getState());
  if (!user || sending) {
    return;
  }
  const request = {
    area: 'askAi',
    path: API_PATHS.suggest,
    body: payload,
    token: user.identityToken,
    reply: suggestReply(actionsTitled(payload.candidates)),
  };
  dispatch(sent());
  const outcome = await makeCall((call) =>
    post(request, call).then(answered, (error) =>
      sendFailed(error instanceof Failure ? error.code : 'unreachable'),
    ),
  );
  // "Delete all data" empties the state a moment before it abandons the call.
  if (outcome && selectAccount(getState()).sending) {
    dispatch(outcome);
  }
};
