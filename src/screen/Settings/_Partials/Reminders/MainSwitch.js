import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import FailureNote from '../../../../components/Common/FailureNote';
import Note from '../../../../components/Common/Note';
import PushButton from '../../../../components/Common/PushButton';
import ToggleRow from '../../../../components/Common/ToggleRow';
import useAttempt from '../../../../hook/useAttempt';
import {
  selectDenied,
  selectNotificationsWork,
} from '../../../../store/reminders/slice';
import {
  askForExactAlarms,
  readAccess,
  switchNotifications,
} from '../../../../store/reminders/thunks';

export default function MainSwitch() {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt();
  const working = useSelector(selectNotificationsWork);
  const denied = useSelector(selectDenied);
  const exact = useSelector((state) => state.reminders.exact);
  useEffect(() => {
    attempt(readAccess());
  }, [attempt]);

  return (
    <>
      <ToggleRow
        label={t('reminders.main.label')}
        hint={t(denied ? 'reminders.main.denied' : 'reminders.main.hint')}
        value={working}
        onChange={(on) => attempt(switchNotifications(on))}
      />
      {denied && (
        <PushButton
          kind="outline"
          icon="open-in-new"
          label={t('reminders.main.open')}
          onPress={() => attempt(switchNotifications(true))}
        />
      )}
      {working && !exact && (
        <Note icon="clock-alert-outline" text={t('reminders.exact.text')}>
          <PushButton
            kind="outline"
            label={t('reminders.exact.allow')}
            onPress={() => attempt(askForExactAlarms())}
          />
        </Note>
      )}
      <FailureNote failure={failure} />
    </>
  );
}
