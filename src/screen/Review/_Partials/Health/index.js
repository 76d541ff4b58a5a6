import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import deferred from '../../../../components/Common/deferred';
import HealthAccessNote from '../../../../components/Common/HealthAccessNote';
import HealthQuestion from '../../../../components/Common/HealthQuestion';
import PushButton from '../../../../components/Common/PushButton';
import {
  selectHealthGranted,
  selectHealthWanted,
} from '../../../../store/health/slice';

const Reading = deferred(() => import('./Reading'));

export default function Health({weekStart}) {
  const {t} = useTranslation();
  const granted = useSelector(selectHealthGranted);
  const wanted = useSelector(selectHealthWanted);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {granted && <Reading weekStart={weekStart} />}
      {wanted && !granted && <HealthAccessNote />}
      {!wanted && (
        <PushButton
          kind="quiet"
          icon="weather-night"
          label={t('health.invite')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <HealthQuestion onClose={() => setAsking(false)} />}
    </>
  );
}
