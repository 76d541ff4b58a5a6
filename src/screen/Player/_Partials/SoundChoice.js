import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {layout, size} from '../../../assets/styles';
import ChoiceGroup from '../../../components/Common/ChoiceGroup';
import Copy from '../../../components/Common/Copy';
import {selectUnlocked} from '../../../store/billing/slice';
import {selectSession} from '../../../store/session/selectors';
import {chooseSound} from '../../../store/session/thunks';
import {SOUNDS} from '../../../variables/enums';

const ICONS = {rain: 'weather-rainy', water: 'waves'};

// As tall as the chips, so that nothing moves under the finger that chose Silent.
const styles = StyleSheet.create({off: {minHeight: size.target}});

export default function SoundChoice({attempt}) {
  const {t} = useTranslation();
  const unlocked = useSelector(selectUnlocked);
  const guidance = useSelector((state) => selectSession(state)?.guidance);
  const sound = useSelector((state) => selectSession(state)?.sound);
  if (!unlocked) {
    return null;
  }
  return guidance === 'silent' ? (
    <View style={[layout.centre, styles.off]}>
      <Copy centred variant="caption">
        {t('sound.offInSilence')}
      </Copy>
    </View>
  ) : (
    <ChoiceGroup
      hideLabel
      label={t('sound.label')}
      columns={SOUNDS.length}
      options={SOUNDS.map((value) => ({
        value,
        label: t(`sound.names.${value}`),
        icon: ICONS[value],
        compact: true,
      }))}
      value={sound}
      onChange={(chosen) => attempt(chooseSound(chosen))}
    />
  );
}
