import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {isWindDownLink} from '../rules/links';
import {watchLinks} from '../services/links';
import {selectReady} from '../store/app/slice';
import {openWindDown} from '../store/windDown/thunks';

export default function useWindDownLink() {
  const dispatch = useDispatch();
  const ready = useSelector(selectReady);
  useEffect(() => {
    if (ready) {
      return watchLinks(
        (link) => isWindDownLink(link) && dispatch(openWindDown()),
      );
    }
  }, [dispatch, ready]);
}
