import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import HealthSettingsNote from '../../../../components/Common/HealthSettingsNote';
import {mayRead, withheldMetrics} from '../../../../rules/health/access';
import {selectHealthAccess} from '../../../../store/health/slice';

/** Tells "not shared" apart from "not recorded", where the system reveals it. */
export default function Withheld({week}) {
  const {t} = useTranslation();
  const access = useSelector(selectHealthAccess);
  const metrics = withheldMetrics(access)
    .map((metric) => t(`health.metrics.${metric}`))
    .join(', ');
  const lines = [
    metrics && t('health.withheld', {metrics}),
    week.isPast && !mayRead(access, 'history') && t('health.noHistory'),
  ].filter(Boolean);
  return lines.length > 0 && <HealthSettingsNote text={lines.join(' ')} />;
}
