import {useTranslation} from 'react-i18next';
import useAttempt from '../../../hook/useAttempt';
import {openHealthSettings} from '../../../store/health/access';
import FailureNote from '../FailureNote';
import Note from '../Note';
import PushButton from '../PushButton';

/** A line over the link to the system's health settings. */
export default function HealthSettingsNote({text}) {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt();
  return (
    <Note text={text}>
      <PushButton
        kind="quiet"
        label={t('health.openSettings')}
        onPress={() => attempt(openHealthSettings())}
      />
      <FailureNote failure={failure} />
    </Note>
  );
}
