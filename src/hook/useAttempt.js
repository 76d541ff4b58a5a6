import {useCallback, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {explain} from '../rules/failure';

/**
 * `attempt(thunk)` dispatches it and resolves to whether it succeeded, keeping
 * any `failure` for a FailureNote. Calls made while one runs are ignored,
 * unless `overlap` says that the thunks take turns by themselves.
 */
export default function useAttempt({overlap = false} = {}) {
  const dispatch = useDispatch();
  const running = useRef(false);
  const begun = useRef(0);
  const [failure, setFailure] = useState(null);
  const attempt = useCallback(
    async (thunk) => {
      if (running.current && !overlap) {
        return false;
      }
      const turn = ++begun.current;
      running.current = true;
      setFailure(null);
      try {
        await dispatch(thunk);
        // A success makes up for an earlier failure, but not for a later one.
        if (turn === begun.current) {
          setFailure(null);
        }
        return true;
      } catch (error) {
        setFailure(explain(error));
        return false;
      } finally {
        running.current = false;
      }
    },
    [dispatch, overlap],
  );
  return {attempt, failure};
}
