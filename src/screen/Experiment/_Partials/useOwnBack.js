import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import useBack from '../../../hook/useBack';

/** Back, by button or gesture, calls `onBack` instead. The store can still take the user elsewhere. */
export default function useOwnBack(onBack) {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);
  useBack(onBack);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (['GO_BACK', 'POP'].includes(event.data.action.type)) {
          event.preventDefault();
          handleBack();
        }
      }),
    [navigation],
  );
}
