import {useRef} from 'react';
import {Platform, ScrollView, TextInput} from 'react-native';
import {gap} from '../../../assets/styles';

// When the keyboard shrinks the page, Android and browsers scroll to the field. iOS does not.
const revealField = (scroller, room) =>
  TextInput.State.currentlyFocusedInput()?.measureLayout(
    scroller.getInnerViewRef(),
    (x, y, width, height) =>
      scroller.scrollTo({y: Math.max(0, y + height + gap.large - room)}),
  );

export default function Scroller({scrollRef, ...rest}) {
  const ownRef = useRef(null);
  const ref = scrollRef ?? ownRef;
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      onLayout={Platform.select({
        ios: ({nativeEvent}) =>
          revealField(ref.current, nativeEvent.layout.height),
      })}
      {...rest}
    />
  );
}
