import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {themedStyles, useColors} from '../../../../assets/styles';
import {chartSize, sleepInks} from '../../../../assets/styles/charts';
import Caption from './Caption';
import Pair from './Pair';
import {asPercent, clockText, durationText, joinWords} from './words';

// Half a minute awake would otherwise be too thin to see.
const THINNEST_SHARE = 0.004;

const useStyles = themedStyles((colors) => ({
  track: {
    marginTop: chartSize.seam,
    borderRadius: chartSize.corner,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));

export default function Lane({lane}) {
  const {t} = useTranslation();
  const {part, minutes, percent, runs} = lane;
  const ink = sleepInks(useColors())[part];
  const name = t(`health.parts.${part}`);
  return (
    <View>
      <Pair>
        <Caption strong tone="text">
          {name}
        </Caption>
        <Caption tone="text">
          {joinWords(
            durationText(minutes),
            percent && t('health.percent', {percent}),
          )}
        </Caption>
      </Pair>
      <View
        accessible
        role="img"
        aria-label={t('health.laneText', {
          part: name,
          count: runs.length,
          first: clockText(lane.start),
          last: clockText(lane.end),
          longest: durationText(lane.longestMin),
        })}
        style={useStyles().track}>
        <Svg aria-hidden width="100%" height={chartSize.bar}>
          {runs.map(([from, to]) => (
            <Rect
              key={from}
              x={asPercent(from)}
              width={asPercent(Math.max(to - from, THINNEST_SHARE))}
              height={chartSize.bar}
              rx={chartSize.seam}
              fill={ink}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
