import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Note from '../../../components/Common/Note';
import Panel from '../../../components/Common/Panel';
import PushButton from '../../../components/Common/PushButton';
import RunOutNote from '../../../components/RunOutNote';
import {selectReminders} from '../../../store/reminders/selectors';
import {selectNotificationsWork} from '../../../store/reminders/slice';
import MainSwitch from './Reminders/MainSwitch';
import ReminderRow from './Reminders/ReminderRow';
import ReminderSheet from './Reminders/ReminderSheet';

export default function RemindersSection() {
  const {t} = useTranslation();
  const reminders = useSelector(selectReminders);
  const working = useSelector(selectNotificationsWork);
  const [editing, setEditing] = useState(null);
  // A tapped reminder leads to Now, which the sheet would cover.
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', () => setEditing(null)),
    [navigation],
  );
  return (
    <Panel title={t('reminders.title')}>
      <MainSwitch />
      {reminders.map((reminder) => (
        <ReminderRow
          key={reminder.actionId}
          reminder={reminder}
          onEdit={setEditing}
        />
      ))}
      {!working && reminders.some(({enabled}) => enabled) && (
        <Note icon="bell-off-outline" text={t('reminders.main.off')} />
      )}
      <RunOutNote />
      <PushButton
        kind="outline"
        icon="plus"
        label={t('reminders.add')}
        onPress={() => setEditing({})}
      />
      {editing && (
        <ReminderSheet stored={editing} onClose={() => setEditing(null)} />
      )}
    </Panel>
  );
}
