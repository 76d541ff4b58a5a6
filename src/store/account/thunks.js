import {abandonCall} from './call';
import {questionEdited, selectAccount, signedOut} from './slice';

export const signOut = () => (dispatch) => {
  abandonCall();
  dispatch(signedOut());
};

export const editQuestion = (text) => (dispatch, getState) => {
  if (selectAccount(getState()).sending) {
    abandonCall();
  }
  dispatch(questionEdited(text));
};
