import {Linking} from 'react-native';

/** Calls back with the link that opened the app, and each later one. Returns how to stop. */
export function watchLinks(onLink) {
  Linking.getInitialURL().then((url) => url && onLink(url));
  const subscription = Linking.addEventListener('url', ({url}) => onLink(url));
  return () => subscription.remove();
}
