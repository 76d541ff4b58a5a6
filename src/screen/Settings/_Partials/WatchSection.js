import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import Note from '../../../components/Common/Note';
import Panel from '../../../components/Common/Panel';
import ToggleRow from '../../../components/Common/ToggleRow';
import {selectSettings} from '../../../store/settings/slice';
import {changeSettings} from '../../../store/settings/thunks';
import {selectWatch} from '../../../store/watch/slice';
import SampleWatch from './SampleWatch';

const SWITCHES = ['syncBreaks', 'syncFeelings', 'syncPlans'];

export default function WatchSection() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const {paired, unreadable} = useSelector(selectWatch);
  return (
    <Panel title={t('watch.title')}>
      <Copy>{t(paired ? 'watch.paired' : 'watch.unpaired')}</Copy>
      {unreadable > 0 && (
        <Note text={t('watch.unreadable', {count: unreadable})} />
      )}
      {SWITCHES.map((name) => (
        <ToggleRow
          key={name}
          label={t(`watch.switches.${name}`)}
          hint={t(`watch.hints.${name}`)}
          value={settings[name]}
          onChange={(on) => dispatch(changeSettings({[name]: on}))}
        />
      ))}
      <Copy variant="caption" tone="muted">
        {t('watch.never')}
      </Copy>
      <SampleWatch />
    </Panel>
  );
}
