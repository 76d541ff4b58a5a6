import {startTransition, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../../assets/styles';
import Copy from '../../../../components/Common/Copy';
import Panel from '../../../../components/Common/Panel';
import Caption from './Caption';
import Pair from './Pair';
import Ruled from './Ruled';
import TrendChart from './TrendChart';
import {dateText, usualText} from './words';

export default function Trends({trends}) {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const {points} = trends[0];
  const days = t('health.span', {
    from: dateText(points[0].date),
    to: dateText(points.at(-1).date),
  });
  // A tab that is not on show measures 0, which is no reason to draw again.
  const measure = ({nativeEvent: {layout: box}}) =>
    box.width > 0 && startTransition(() => setWidth(box.width));

  return (
    <Panel title={t('health.trends')}>
      <Caption>{t('health.trendsHint', {days})}</Caption>
      <View testID="health-trends" style={layout.stack} onLayout={measure}>
        {trends.map((trend) => (
          <Ruled key={trend.measure}>
            <Pair>
              <Copy strong level={3}>
                {t(`health.measures.${trend.measure}`)}
              </Copy>
              <Caption>
                {trend.values.length > 0
                  ? usualText(trend)
                  : t('health.noData')}
              </Caption>
            </Pair>
            {trend.values.length > 0 && (
              <TrendChart trend={trend} width={width} />
            )}
            <Caption>{t(`health.meanings.${trend.measure}`)}</Caption>
          </Ruled>
        ))}
      </View>
    </Panel>
  );
}
