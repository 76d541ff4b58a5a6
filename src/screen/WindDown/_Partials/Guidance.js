import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {layout} from '../../../assets/styles';
import GuidanceChoice from '../../../components/Common/GuidanceChoice';
import Note from '../../../components/Common/Note';
import PushButton from '../../../components/Common/PushButton';
import {givePulses} from '../../../store/session/guide';
import {
  selectOpeningGuidance,
  selectSettings,
} from '../../../store/settings/slice';
import {changeSettings} from '../../../store/settings/thunks';

const TRIAL = ['phase2'];

/** Gives a pulse before the eyes close, since some phones give none. */
function TrialPulse() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(givePulses(TRIAL));
  }, [dispatch]);
  return (
    <Note icon="vibrate" text={t('windDown.pulses')}>
      <PushButton
        kind="quiet"
        label={t('windDown.tryPulse')}
        onPress={() => dispatch(givePulses(TRIAL))}
      />
    </Note>
  );
}

export default function Guidance() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {silence, hapticsOn} = useSelector(selectSettings);
  const mode = useSelector(selectOpeningGuidance);
  return (
    <View style={layout.stack}>
      {!silence && (
        <GuidanceChoice
          value={mode}
          onChange={(guidance) => dispatch(changeSettings({guidance}))}
        />
      )}
      {mode === 'silent' && hapticsOn && <TrialPulse />}
      {mode === 'silent' && !hapticsOn && (
        <Note icon="vibrate-off" text={t('windDown.pulsesOff')}>
          <PushButton
            kind="quiet"
            label={t('windDown.pulsesOn')}
            onPress={() => dispatch(changeSettings({hapticsOn: true}))}
          />
        </Note>
      )}
    </View>
  );
}
