import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';

export default function Completion({summary}) {
  const {t} = useTranslation();
  const figures = {
    completed: summary.completed,
    endedEarly: summary.endedEarly,
    completionRate:
      summary.completionRate === null
        ? t('review.noRate')
        : t('review.percent', {
            value: Math.round(100 * summary.completionRate),
          }),
  };
  return (
    <View style={layout.wrap}>
      {Object.entries(figures).map(([name, value]) => (
        <View key={name} accessible testID={name} style={layout.grow}>
          <Copy strong variant="display" tone="accent">
            {value}
          </Copy>
          <Copy variant="caption" tone="muted">
            {t(`review.${name}`)}
          </Copy>
        </View>
      ))}
    </View>
  );
}
