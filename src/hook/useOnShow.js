import {useFocusEffect} from '@react-navigation/native';
import {addListener} from '@reduxjs/toolkit';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {appReturned} from '../store/events';

/** Calls `refresh` as the screen comes on show and, while it stays, on each action that `predicate` picks. */
export default function useOnShow(refresh, predicate = appReturned.match) {
  const dispatch = useDispatch();
  useFocusEffect(
    useCallback(() => {
      refresh();
      return dispatch(addListener({predicate, effect: () => refresh()}));
    }, [dispatch, refresh, predicate]),
  );
}
