import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import useBusyAttempt from '../../../hook/useBusyAttempt';
import {allowHealth} from '../../../store/health/access';
import Copy from '../Copy';
import FailureNote from '../FailureNote';
import Glyph from '../Glyph';
import PushButton from '../PushButton';
import Sheet from '../Sheet';

const POINTS = {
  reads: 'weather-night',
  keeps: 'lock-outline',
  judges: 'eye-outline',
};

/** Says what will be read and why, before the system's own prompt. */
export default function HealthQuestion({onClose}) {
  const {t} = useTranslation();
  const {attempt, busy, failure} = useBusyAttempt();
  const allow = async () => (await attempt(allowHealth())) && onClose();
  return (
    <Sheet title={t('health.question.title')} onClose={onClose}>
      {Object.entries(POINTS).map(([point, icon]) => (
        <View key={point} style={layout.row}>
          <Glyph name={icon} />
          <Copy style={layout.fill}>{t(`health.question.${point}`)}</Copy>
        </View>
      ))}
      <Copy variant="caption" tone="muted">
        {t('health.question.next')}
      </Copy>
      <FailureNote failure={failure} />
      <PushButton
        label={t('health.question.allow')}
        busy={busy}
        onPress={allow}
      />
      <PushButton
        kind="quiet"
        label={t('health.question.decline')}
        onPress={onClose}
      />
    </Sheet>
  );
}
