import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {momentIn} from '../../rules/calendar';
import {showTime} from '../../services/timeFormat';
import PushButton from '../Common/PushButton';

/** The platform's own picker for a wall-clock time, HH:mm. */
export default function TimePicker({label, value, onChange}) {
  const {t} = useTranslation();
  // In UTC, where no time is skipped and travel changes nothing.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (event, date) =>
      onChange(momentIn(date.getTime(), 'utc').toFormat('HH:mm')),
  };
  return Platform.OS === 'android' ? (
    <PushButton
      kind="outline"
      icon="clock-outline"
      label={showTime(value)}
      aria-label={t('reminders.timeIs', {label, time: showTime(value)})}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker {...picker} display="spinner" accessibilityLabel={label} />
  );
}
