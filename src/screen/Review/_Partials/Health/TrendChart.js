import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LineChart} from 'react-native-chart-kit/v2';
import {fonts, LARGE_TEXT, useColors} from '../../../../assets/styles';
import {chartSize} from '../../../../assets/styles/charts';
import {textScale} from '../../../../services/textSize';
import {dateText, isDuration, valueText} from './words';

// Text in a drawing does not follow the system's size by itself. Past this
// size the labels of the two axes collide.
const enlarged = (points) => points * Math.min(textScale(), LARGE_TEXT);

const themeOf = (colors) => ({
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.divider,
  axis: colors.divider,
  text: colors.text,
  mutedText: colors.muted,
  series: [colors.primary],
  typography: {
    fontFamily: fonts.regular,
    axisLabelSize: enlarged(chartSize.label),
  },
});

export default function TrendChart({
  trend: {measure, points, values, usual},
  width,
}) {
  const {t} = useTranslation();
  const colors = useColors();
  // Durations are plotted in hours, so that the axis has round ones.
  // The room above and below keeps a small change looking small.
  const [unit, room] = isDuration(measure) ? [60, 1.5] : [1, 3];
  const spoken = points
    .filter(({value}) => value !== null)
    .map(({date, value}) => `${dateText(date)}, ${valueText(measure, value)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={t('health.trendText', {
        measure: t(`health.measures.${measure}`),
        values: spoken.join('; '),
      })}>
      <View aria-hidden style={{height: enlarged(chartSize.trend)}}>
        {width > 0 && (
          <LineChart
            data={points.map(({date, value}) => ({
              date,
              value: value && value / unit,
            }))}
            xKey="date"
            series={[{yKey: 'value', strokeWidth: chartSize.stroke}]}
            connectNulls={false}
            dots={{radius: chartSize.dot, fill: colors.primary, strokeWidth: 0}}
            yDomain={[
              Math.max(0, Math.min(...values) / unit - room),
              Math.max(...values) / unit + room,
            ]}
            referenceBands={
              usual
                ? [
                    {
                      y1: usual[0] / unit,
                      y2: usual[1] / unit,
                      color: colors.primary,
                      opacity: 0.24,
                    },
                  ]
                : []
            }
            formatXLabel={dateText}
            formatYLabel={(value) =>
              isDuration(measure)
                ? t('health.hours', {hours: value})
                : `${value}`
            }
            yAxisLabelWidth={enlarged(chartSize.labelColumn)}
            showHorizontalGridLines
            legend={false}
            theme={themeOf(colors)}
            width={width}
            height={enlarged(chartSize.trend)}
          />
        )}
      </View>
    </View>
  );
}
