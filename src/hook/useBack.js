import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {catchBrowserBack} from '../services/browserBack';

/** Back, by button or gesture, calls `onBack` and does not leave. The store can still take the user elsewhere. */
export default function useBack(onBack) {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => catchBrowserBack(() => handleBack()), []);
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
