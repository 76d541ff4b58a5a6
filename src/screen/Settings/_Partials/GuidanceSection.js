import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import GuidanceChoice from '../../../components/Common/GuidanceChoice';
import Panel from '../../../components/Common/Panel';
import ToggleRow from '../../../components/Common/ToggleRow';
import {selectSettings} from '../../../store/settings/slice';
import {changeSettings} from '../../../store/settings/thunks';

export default function GuidanceSection() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  return (
    <Panel title={t('common.guidance')}>
      <GuidanceChoice
        hideLabel
        value={settings.guidance}
        onChange={(guidance) => dispatch(changeSettings({guidance}))}
      />
      <Copy variant="caption" tone="muted">
        {t(settings.silence ? 'settings.silenceWins' : 'settings.guidanceHint')}
      </Copy>
      <ToggleRow
        label={t('settings.haptics')}
        hint={t('settings.hapticsHint')}
        value={settings.hapticsOn}
        onChange={(hapticsOn) => dispatch(changeSettings({hapticsOn}))}
      />
    </Panel>
  );
}
