import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {gap} from '../../../assets/styles';
import ChoiceGroup from '../../../components/Common/ChoiceGroup';
import Panel from '../../../components/Common/Panel';
import ToggleRow from '../../../components/Common/ToggleRow';
import {Unlock} from '../../../components/Navigation/screens';
import {minutesAllowed} from '../../../rules/tier';
import {changeSettings} from '../../../store/settings/thunks';
import {selectWish} from '../../../store/suggestion/selectors';
import {contextChosen} from '../../../store/suggestion/slice';
import {ALL_MINUTES, CONTEXTS} from '../../../variables/enums';
import {SCREENS} from '../../../variables/routes';

const styles = StyleSheet.create({
  switches: {gap: 0, paddingVertical: gap.tight},
});

export default function Inputs() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const wish = useSelector(selectWish);

  const minutesOption = (count) => ({
    value: count,
    label: t('common.minutes', {count}),
    ...(!minutesAllowed(count, wish.unlocked) && {
      icon: 'lock-outline',
      compact: true,
      accessibilityHint: t('now.locked'),
      onPressIn: Unlock.preload,
    }),
  });
  const chooseMinutes = (minutes) =>
    minutesAllowed(minutes, wish.unlocked)
      ? dispatch(changeSettings({minutes}))
      : navigation.navigate(SCREENS.unlock);

  return (
    <>
      <ChoiceGroup
        label={t('now.minutes')}
        columns={4}
        options={ALL_MINUTES.map(minutesOption)}
        value={wish.minutes}
        onChange={chooseMinutes}
      />
      <Panel style={styles.switches}>
        {['seated', 'silence'].map((name) => (
          <ToggleRow
            key={name}
            label={t(`now.${name}.label`)}
            hint={t(`now.${name}.hint`)}
            value={wish[name]}
            onChange={(value) => dispatch(changeSettings({[name]: value}))}
          />
        ))}
      </Panel>
      <ChoiceGroup
        label={t('now.context')}
        options={CONTEXTS.map((value) => ({
          value,
          label: t(`common.contexts.${value}`),
          compact: true,
        }))}
        columns={3}
        value={wish.context}
        onChange={(context) =>
          dispatch(contextChosen(context === wish.context ? null : context))
        }
      />
    </>
  );
}
