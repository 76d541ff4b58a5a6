import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {layout} from '../../assets/styles';
import ChoiceGroup from '../../components/Common/ChoiceGroup';
import Copy from '../../components/Common/Copy';
import FailureNote from '../../components/Common/FailureNote';
import Page from '../../components/Common/Page';
import Panel from '../../components/Common/Panel';
import PushButton from '../../components/Common/PushButton';
import TickRow from '../../components/Common/TickRow';
import useAttempt from '../../hook/useAttempt';
import useBack from '../../hook/useBack';
import {
  chooseScript,
  leaveWindDown,
  selectVisit,
  startWindDown,
} from '../../store/windDown/thunks';
import {WIND_DOWN_SCRIPTS} from '../../variables/enums';
import Examples from './_Partials/Examples';
import Guidance from './_Partials/Guidance';

/** Step 1 of the wind-down. Step 2 is the player. */
export default function WindDown() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {script} = useSelector(selectVisit);
  const {attempt, failure} = useAttempt();
  const [done, setDone] = useState(false);
  const leave = () => dispatch(leaveWindDown());
  useBack(leave);

  return (
    <Page
      title={t('windDown.title')}
      onBack={leave}
      footer={
        <>
          <FailureNote failure={failure} />
          <PushButton
            icon="play"
            label={t('common.start')}
            onPress={() => attempt(startWindDown(script))}
          />
        </>
      }>
      <View style={layout.stack}>
        <Copy variant="display" level={2}>
          {t('windDown.ask')}
        </Copy>
        <Copy tone="muted">{t('windDown.why')}</Copy>
      </View>
      <Panel>
        <Examples />
        <TickRow
          label={t('windDown.done')}
          hint={t('windDown.doneHint')}
          value={done}
          onChange={setDone}
        />
      </Panel>
      <ChoiceGroup
        label={t('windDown.script')}
        columns={2}
        options={WIND_DOWN_SCRIPTS.map((value) => ({
          value,
          label: t(`windDown.scripts.${value}`),
        }))}
        value={script}
        onChange={(chosen) => dispatch(chooseScript(chosen))}
      />
      <Guidance />
    </Page>
  );
}
