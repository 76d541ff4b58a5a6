import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';

/** A `scrollRef` for a page that ends in a text field. iOS does not scroll a multiline one into view. */
export default function useEndAboveKeyboard() {
  const scroller = useRef(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scroller.current.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);
  return scroller;
}
