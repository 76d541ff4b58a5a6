import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import HealthAccessNote from '../../../components/Common/HealthAccessNote';
import HealthQuestion from '../../../components/Common/HealthQuestion';
import Panel from '../../../components/Common/Panel';
import ToggleRow from '../../../components/Common/ToggleRow';
import {switchHealthOff} from '../../../store/health/access';
import {
  selectHealthGranted,
  selectHealthWanted,
} from '../../../store/health/slice';

export default function HealthSection() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const granted = useSelector(selectHealthGranted);
  const wanted = useSelector(selectHealthWanted);
  const [asking, setAsking] = useState(false);
  return (
    <Panel title={t('health.title')}>
      <ToggleRow
        label={t('health.access')}
        hint={t('health.accessHint')}
        value={granted}
        onChange={(on) => (on ? setAsking(true) : dispatch(switchHealthOff()))}
      />
      {wanted && <HealthAccessNote />}
      {asking && <HealthQuestion onClose={() => setAsking(false)} />}
    </Panel>
  );
}
