import {useCallback, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {explain} from '../rules/failure';

/**
 * `attempt(thunk)` dispatches it and resolves to whether it succeeded, keeping
 * any `failure` for a FailureNote. Calls made while one is `busy` are ignored,
 * unless `overlap` says that the thunks take turns by themselves.
 */
export default function useAttempt({overlap = false} = {}) {
  const dispatch = useDispatch();
  const running = useRef(false);
  const [state, setState] = useState({busy: false, failure: null});
  const attempt = useCallback(
    async (thunk) => {
      if (running.current && !overlap) {
        return false;
      }
      running.current = true;
      setState({busy: true, failure: null});
      let failure = null;
      try {
        await dispatch(thunk);
      } catch (error) {
        failure = explain(error);
      }
      running.current = false;
      setState({busy: false, failure});
      return !failure;
    },
    [dispatch, overlap],
  );
  return {attempt, ...state};
}
