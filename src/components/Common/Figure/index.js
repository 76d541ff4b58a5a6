import Svg, {Circle} from 'react-native-svg';
import {useColors} from '../../../assets/styles';

/** The drawing for a kind of action, or for `windDown`. */
export default function Figure({height}) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={2 * height} height={height} viewBox="0 0 240 120">
      <Circle cx={120} cy={60} r={30} fill={colors.primary} />
    </Svg>
  );
}
