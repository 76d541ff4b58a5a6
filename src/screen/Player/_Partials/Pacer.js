import {useState} from 'react';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'react-redux';
import {size, themedStyles} from '../../../assets/styles';
import {selectElapsedSec} from '../../../store/session/selectors';

const EMPTY = {transform: [{scale: 0.62}]};
const FULL = {transform: [{scale: 1}]};
const BREATHS = {in: {from: EMPTY, to: FULL}, out: {from: FULL, to: EMPTY}};

const useStyles = themedStyles((colors) => ({
  disc: {
    position: 'absolute',
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.tint,
  },
}));

/** A disc for half a breath: it swells in and shrinks out. With reduced motion it is simply large or small. */
export default function Pacer({cue, diameter}) {
  const store = useStore();
  const still = useReducedMotion();
  // After a resume the breath is already under way.
  const [lateSec] = useState(
    () => selectElapsedSec(store.getState()) - cue.startSec,
  );
  const breath = BREATHS[cue.breath];
  const motion = {
    animationName: breath,
    animationDuration: `${cue.endSec - cue.startSec}s`,
    animationDelay: `${-lateSec}s`,
    animationTimingFunction: 'ease-in-out',
  };
  return (
    <Animated.View
      testID="pacer"
      style={[
        useStyles().disc,
        {width: diameter, height: diameter, borderRadius: diameter / 2},
        breath.to,
        !still && motion,
      ]}
    />
  );
}
