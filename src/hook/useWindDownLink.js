import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {isWindDownLink} from '../rules/links';
import {watchLinks} from '../services/links';
import {openWindDown} from '../store/windDown/thunks';

export default function useWindDownLink() {
  const dispatch = useDispatch();
  useEffect(
    () =>
      watchLinks((link) => isWindDownLink(link) && dispatch(openWindDown())),
    [dispatch],
  );
}
