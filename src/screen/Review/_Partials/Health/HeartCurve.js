import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {gap, themedStyles, useColors} from '../../../../assets/styles';
import {chartSize} from '../../../../assets/styles/charts';

// In the drawing's own units, which stretch to the width on offer.
const WIDTH = 320;

// So that a steady night looks steady.
const NARROWEST_BPM = 20;

const useStyles = themedStyles((colors) => ({
  ground: {
    marginVertical: gap.tight,
    borderRadius: chartSize.corner,
    backgroundColor: colors.background,
  },
}));

function pathOf({lines, lowest, highest}) {
  const perBpm =
    (chartSize.curve - gap.small) / Math.max(highest - lowest, NARROWEST_BPM);
  const place = ({at, value}) =>
    [
      at * WIDTH,
      chartSize.curve / 2 - (value - (lowest + highest) / 2) * perBpm,
    ]
      .map((length) => length.toFixed(1))
      .join(' ');
  // The last stroke makes a dot of a reading that stands alone.
  return lines.map((line) => `M${line.map(place).join('L')}h1`).join('');
}

export default function HeartCurve({curve}) {
  const {t} = useTranslation();
  const {lines, lowest, highest} = curve;
  return (
    <View
      accessible
      role="img"
      testID="heart-curve"
      aria-label={t('health.heartText', {
        first: Math.round(lines[0][0].value),
        last: Math.round(lines.at(-1).at(-1).value),
        lowest,
        highest,
      })}
      style={useStyles().ground}>
      <Svg
        aria-hidden
        width="100%"
        height={chartSize.curve}
        viewBox={`0 0 ${WIDTH} ${chartSize.curve}`}
        preserveAspectRatio="none">
        <Path
          d={pathOf(curve)}
          fill="none"
          stroke={useColors().primary}
          strokeWidth={chartSize.stroke}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
