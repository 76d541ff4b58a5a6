import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {layout} from '../../../assets/styles';
import GuidanceChoice from '../../../components/Common/GuidanceChoice';
import Note from '../../../components/Common/Note';
import {selectSession} from '../../../store/session/selectors';
import {chooseGuidance} from '../../../store/session/thunks';
import LockedPhoneNote from './LockedPhoneNote';
import SoundChoice from './SoundChoice';

function Options({attempt}) {
  const {t} = useTranslation();
  const guidance = useSelector((state) => selectSession(state)?.guidance);
  const voiceMissing = useSelector((state) => state.session.voiceMissing);
  return (
    <View style={layout.stack}>
      {voiceMissing && <Note role="status" text={t('player.noVoice')} />}
      <GuidanceChoice
        hideLabel
        value={guidance}
        onChange={(mode) => attempt(chooseGuidance(mode))}
      />
      <SoundChoice attempt={attempt} />
      <LockedPhoneNote />
    </View>
  );
}

export default memo(Options);
