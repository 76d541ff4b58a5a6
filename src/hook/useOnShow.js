import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {selectForeground, selectToday} from '../store/app/slice';

/** Calls `refresh` whenever the screen comes into view, and when the day turns under it. */
export default function useOnShow(refresh) {
  const focused = useIsFocused();
  const shown = useSelector((state) => focused && selectForeground(state));
  const today = useSelector(selectToday);
  useEffect(() => {
    if (shown) {
      refresh();
    }
  }, [shown, today, refresh]);
}
