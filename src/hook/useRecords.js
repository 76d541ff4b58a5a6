import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectRevision} from '../store/data';
import useAttempt from './useAttempt';

/**
 * Dispatches `load(argument)` as a screen comes on show, and after each commit
 * while it stays. Returns the props of a FailureNote.
 */
export default function useRecords(load, argument) {
  const focused = useIsFocused();
  const revision = useSelector((state) => focused && selectRevision(state));
  const {attempt, failure} = useAttempt({overlap: true});
  useEffect(() => {
    if (focused) {
      attempt(load(argument));
    }
  }, [attempt, load, argument, focused, revision]);
  return {failure, onRetry: () => attempt(load(argument))};
}
