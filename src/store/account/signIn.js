import {readCredentials, signInReply} from '../../rules/credentials';
import {post} from '../../services/api';
import {API_PATHS} from '../../variables/ai';
import {makeCall} from './call';
import {signedIn} from './slice';

/** @param {{email: string, accessCode: string}} typed */
export const signIn = (typed) => async (dispatch) => {
  const request = {
    area: 'account',
    path: API_PATHS.signIn,
    body: readCredentials(typed),
    reply: signInReply,
  };
  const user = await makeCall((call) => post(request, call));
  if (user) {
    dispatch(signedIn(user));
  }
};
