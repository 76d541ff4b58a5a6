import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {layout, size} from '../../../assets/styles';
import ChoiceGroup from '../../../components/Common/ChoiceGroup';
import Copy from '../../../components/Common/Copy';
import {selectUnlocked} from '../../../store/billing/slice';
import {selectSession} from '../../../store/session/selectors';
import {chooseSound} from '../../../store/session/thunks';

const CHOICES = [
  {value: 'rain', icon: 'weather-rainy'},
  {value: 'water', icon: 'waves'},
  {value: 'none'},
];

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
      columns={CHOICES.length}
      options={CHOICES.map(({value, icon}) => ({
        value,
        label: t(`sound.names.${value}`),
        icon,
        compact: true,
      }))}
      value={sound}
      onChange={(chosen) => attempt(chooseSound(chosen))}
    />
  );
}
