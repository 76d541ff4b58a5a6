import {memo, useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {Circle, G} from 'react-native-svg';
import {useStore} from 'react-redux';
import {useColors} from '../../../assets/styles';
import {selectProgress} from '../../../store/session/selectors';
import {WIND_DOWN_PHASES} from '../../../variables/enums';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const GAP_DEGREES = 5;

function Arc({index, count, progress, diameter}) {
  const {primary} = useColors();
  const centre = diameter / 2;
  const strokeWidth = diameter * 0.06;
  const circle = {cx: centre, cy: centre, r: centre - strokeWidth / 2};
  const around = 2 * Math.PI * circle.r;
  const gapDegrees = count > 1 ? GAP_DEGREES : 0;
  const length = around * (1 / count - gapDegrees / 360);
  const played = useAnimatedProps(
    () => ({
      strokeDashoffset:
        length * (1 - Math.min(1, Math.max(0, progress.value * count - index))),
    }),
    [progress, length, count, index],
  );
  return (
    <G
      fill="none"
      stroke={primary}
      strokeWidth={strokeWidth}
      transform={`rotate(${(360 * index) / count - 90 + gapDegrees / 2} ${centre} ${centre})`}>
      <Circle
        {...circle}
        strokeDasharray={[length, around]}
        strokeOpacity={0.22}
      />
      <AnimatedCircle
        {...circle}
        testID="ring-arc"
        strokeDasharray={[length, around]}
        animatedProps={played}
      />
    </G>
  );
}

/** Fills as the break goes, a step a second: redrawing each frame would cost ten times the power. */
function Ring({diameter, phased}) {
  const store = useStore();
  const progress = useSharedValue(selectProgress(store.getState()));
  useEffect(
    () => store.subscribe(() => progress.set(selectProgress(store.getState()))),
    [store, progress],
  );
  const count = phased ? WIND_DOWN_PHASES.length : 1;
  return (
    <Svg
      aria-hidden
      width={diameter}
      height={diameter}
      style={StyleSheet.absoluteFill}>
      {Array.from({length: count}, (_, index) => (
        <Arc key={index} {...{index, count, progress, diameter}} />
      ))}
    </Svg>
  );
}

export default memo(Ring);
