import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {setForeground} from '../store/app/thunks';

/** Tells the store when the app leaves the screen and comes back. */
export default function useForeground() {
  const dispatch = useDispatch();
  useEffect(() => {
    const report = (status) => dispatch(setForeground(status !== 'background'));
    report(AppState.currentState);
    const subscription = AppState.addEventListener('change', report);
    return () => subscription.remove();
  }, [dispatch]);
}
