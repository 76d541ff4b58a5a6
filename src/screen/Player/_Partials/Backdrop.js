import Animated, {useReducedMotion} from 'react-native-reanimated';
import {layout, useColors} from '../../../assets/styles';

const FADE = {transitionProperty: 'backgroundColor', transitionDuration: 4000};

/** The player's field of colour. It fades when a wind-down phase changes the palette. */
export default function Backdrop({children}) {
  const {background} = useColors();
  const still = useReducedMotion();
  return (
    <Animated.View
      testID="backdrop"
      style={[layout.fill, {backgroundColor: background}, !still && FADE]}>
      {children}
    </Animated.View>
  );
}
