import {useEffect} from 'react';
import {View} from 'react-native';
import {announce} from '../../../services/screenReader';

/** Has a screen reader say `text`, which its children show, when it appears or changes. */
export default function Live({text, ...rest}) {
  useEffect(() => {
    if (text) {
      announce(text);
    }
  }, [text]);
  // Without `accessible`, Android flattens the view away, and its live region with it.
  return <View accessible aria-live="polite" {...rest} />;
}
