import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {gap} from '../../../../assets/styles';
import Chip from '../../../../components/Common/Chip';
import {WEEKDAYS} from '../../../../rules/reminders/limits';

const styles = StyleSheet.create({
  days: {flexDirection: 'row', flexWrap: 'wrap', gap: gap.tight},
});

export default function WeekdayChoice({value, onChange}) {
  const {t} = useTranslation();
  const toggle = (day) =>
    onChange(
      WEEKDAYS.filter((each) => value.includes(each) !== (each === day)),
    );
  return (
    <View role="group" aria-label={t('reminders.days')} style={styles.days}>
      {WEEKDAYS.map((day) => (
        <Chip
          key={day}
          compact
          role="checkbox"
          label={t(`reminders.weekdays.${day}.short`)}
          aria-label={t(`reminders.weekdays.${day}.long`)}
          chosen={value.includes(day)}
          onPress={() => toggle(day)}
        />
      ))}
    </View>
  );
}
