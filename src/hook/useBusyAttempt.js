import {useState} from 'react';
import useAttempt from './useAttempt';

/** As `useAttempt`, for work that takes long enough to show as `busy`. That costs two more renders. */
export default function useBusyAttempt(options) {
  const {attempt, failure} = useAttempt(options);
  const [busy, setBusy] = useState(false);
  const watched = (thunk) => async (dispatch) => {
    setBusy(true);
    try {
      await dispatch(thunk);
    } finally {
      setBusy(false);
    }
  };
  return {attempt: (thunk) => attempt(watched(thunk)), busy, failure};
}
