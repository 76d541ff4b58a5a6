import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import IconButton from '../../../components/Common/IconButton';
import {addDays, formatDay} from '../../../rules/calendar';

export default function WeekChoice({weekStart, weeksAgo, onChange}) {
  const {t} = useTranslation();
  return (
    <View style={layout.row}>
      <IconButton
        icon="chevron-left"
        label={t('review.earlier')}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <View aria-live="polite" style={layout.fill}>
        <Copy centred variant="heading" level={2}>
          {t('review.weeksAgo', {count: weeksAgo})}
        </Copy>
        <Copy centred variant="caption" tone="muted">
          {t('review.range', {
            first: formatDay(weekStart, 'ccc d LLL'),
            last: formatDay(addDays(weekStart, 6), 'ccc d LLL y'),
          })}
        </Copy>
      </View>
      <IconButton
        icon="chevron-right"
        label={t('review.later')}
        disabled={weeksAgo === 0}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </View>
  );
}
