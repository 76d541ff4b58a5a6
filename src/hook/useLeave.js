import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {catchBrowserBack} from '../services/browserBack';

/** How to leave a screen that may simply be left. The browser's Back does the same. */
export default function useLeave() {
  const {goBack} = useNavigation();
  useEffect(() => catchBrowserBack(goBack), [goBack]);
  return goBack;
}
