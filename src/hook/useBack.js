import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useStore} from 'react-redux';
import {catchBrowserBack} from '../services/browserBack';
import {selectFlowScreen} from '../store/app/flow';

/** For a screen that the store holds open: back, by button or gesture, calls `onBack` and does not leave. */
export default function useBack(onBack) {
  const navigation = useNavigation();
  const {name} = useRoute();
  const store = useStore();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => catchBrowserBack(() => handleBack()), []);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (selectFlowScreen(store.getState()) === name) {
          event.preventDefault();
          handleBack();
        }
      }),
    [navigation, name, store],
  );
}
