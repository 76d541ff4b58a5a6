import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import IconButton from '../../../components/Common/IconButton';
import Live from '../../../components/Common/Live';
import {addDays, formatDay} from '../../../rules/calendar';

export default function WeekChoice({weekStart, weeksAgo, onChange}) {
  const {t} = useTranslation();
  const title = t('review.weeksAgo', {count: weeksAgo});
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-left"
        label={t('review.earlier')}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <Live text={title} style={layout.fill}>
        <Copy centred variant="heading" level={2}>
          {title}
        </Copy>
        <Copy centred variant="caption" tone="muted">
          {t('review.range', {
            first: formatDay(weekStart, 'ccc d LLL'),
            last: formatDay(addDays(weekStart, 6), 'ccc d LLL y'),
          })}
        </Copy>
      </Live>
      <IconButton
        icon="chevron-right"
        label={t('review.later')}
        disabled={weeksAgo === 0}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </View>
  );
}
