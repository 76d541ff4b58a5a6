import {memo} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../../../assets/styles';
import DRAWINGS from './drawings';
import {disc, fill} from './shapes';

const HALO = fill('wash', disc(120, 78, 70));

// Paper stays light and ink stays dark in both themes, or faces would turn into negatives.
const tonesOf = (colors) => ({
  wash: {color: colors.primary, opacity: 0.2},
  soft: {color: colors.primary, opacity: 0.45},
  main: {color: colors.primary},
  paper: {color: colors.dark ? colors.text : colors.surface},
  ink: {color: colors.dark ? colors.onPrimary : colors.text},
});

const paint = ({color, opacity}, width) =>
  width
    ? {stroke: color, strokeOpacity: opacity, strokeWidth: width}
    : {fill: color, fillOpacity: opacity};

/** The drawing for a kind of action, or for `windDown`. */
function Figure({kind, height}) {
  const tones = tonesOf(useColors());
  return (
    <Svg
      aria-hidden
      width={2 * height}
      height={height}
      viewBox="0 0 240 120"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      {[HALO, ...DRAWINGS[kind]].map(({tone, width, d}) => (
        <Path key={d} d={d} {...paint(tones[tone], width)} />
      ))}
    </Svg>
  );
}

export default memo(Figure);
