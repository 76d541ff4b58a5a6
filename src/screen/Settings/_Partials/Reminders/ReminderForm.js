import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Copy from '../../../../components/Common/Copy';
import FailureNote from '../../../../components/Common/FailureNote';
import PushButton from '../../../../components/Common/PushButton';
import TimePicker from '../../../../components/TimePicker';
import useAttempt from '../../../../hook/useAttempt';
import {removeReminder, setReminder} from '../../../../store/reminders/edit';
import WeekdayChoice from './WeekdayChoice';

export default function ReminderForm({draft, removable, onChange, onDone}) {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt();
  const [tried, setTried] = useState(null);

  async function finish(thunk) {
    setTried(draft);
    if (await attempt(thunk)) {
      onDone();
    }
  }

  return (
    <>
      <Copy strong>{t('reminders.time')}</Copy>
      <TimePicker
        label={t('reminders.time')}
        value={draft.time}
        onChange={(time) => onChange({time})}
      />
      <Copy strong>{t('reminders.days')}</Copy>
      <WeekdayChoice
        value={draft.weekdays}
        onChange={(weekdays) => onChange({weekdays})}
      />
      <FailureNote failure={tried === draft && failure} />
      <PushButton
        label={t('common.save')}
        onPress={() => finish(setReminder(draft))}
      />
      {removable && (
        <PushButton
          kind="danger"
          label={t('reminders.remove')}
          onPress={() => finish(removeReminder(draft.actionId))}
        />
      )}
    </>
  );
}
