import {useCallback} from 'react';
import {recordsChanged} from '../store/events';
import useAttempt from './useAttempt';
import useOnShow from './useOnShow';

/**
 * Dispatches `load(argument)` as a screen comes on show, and after each commit
 * while it stays. Returns the props of a FailureNote.
 */
export default function useRecords(load, argument) {
  const {attempt, failure} = useAttempt({overlap: true});
  const onRetry = useCallback(
    () => attempt(load(argument)),
    [attempt, load, argument],
  );
  useOnShow(onRetry, recordsChanged.match);
  return {failure, onRetry};
}
