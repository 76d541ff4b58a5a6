import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../assets/styles';
import Copy from '../../components/Common/Copy';
import FailureNote from '../../components/Common/FailureNote';
import Glyph from '../../components/Common/Glyph';
import Page from '../../components/Common/Page';
import Panel from '../../components/Common/Panel';
import Picture from '../../components/Common/Picture';
import PushButton from '../../components/Common/PushButton';
import RowLabel from '../../components/Common/RowLabel';
import ToggleRow from '../../components/Common/ToggleRow';
import useAttempt from '../../hook/useAttempt';
import {finishOnboarding} from '../../store/settings/onboarding';

const POINTS = {
  selfHelp: 'sprout-outline',
  stop: 'hand-back-right-outline',
  privacy: 'cellphone-lock',
};

export default function Onboarding() {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt();
  const [notifications, setNotifications] = useState(false);
  return (
    <Page
      title={t('common.appName')}
      footer={
        <>
          <FailureNote failure={failure} />
          <PushButton
            label={t('onboarding.accept')}
            onPress={() => attempt(finishOnboarding({notifications}))}
          />
        </>
      }>
      <Picture kind="eyes" rounded />
      <Copy variant="display">{t('onboarding.promise')}</Copy>
      <View style={layout.stack}>
        {Object.entries(POINTS).map(([point, icon]) => (
          <View key={point} style={layout.row}>
            <Glyph name={icon} />
            <RowLabel
              strong
              label={t(`onboarding.${point}.title`)}
              hint={t(`onboarding.${point}.text`)}
            />
          </View>
        ))}
      </View>
      <Panel>
        <ToggleRow
          label={t('onboarding.notifications')}
          hint={t('onboarding.notificationsHint')}
          value={notifications}
          onChange={setNotifications}
        />
      </Panel>
    </Page>
  );
}
