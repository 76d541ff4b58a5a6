import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import FailureNote from '../../../components/Common/FailureNote';
import PushButton from '../../../components/Common/PushButton';
import useAttempt from '../../../hook/useAttempt';
import {
  selectDenied,
  selectNotificationsWork,
} from '../../../store/reminders/slice';
import {switchNotifications} from '../../../store/reminders/thunks';
import {changeSettings} from '../../../store/settings/thunks';

/** Shown through the first break that is taken with notifications off, and never again. */
export default function LockedPhoneNote() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {attempt, failure} = useAttempt();
  const working = useSelector(selectNotificationsWork);
  const denied = useSelector(selectDenied);
  const [seenBefore] = useState(
    useSelector((state) => state.settings.lockedPhoneNoteSeen),
  );
  const shown = !working && !seenBefore;

  useEffect(() => {
    if (shown) {
      dispatch(changeSettings({lockedPhoneNoteSeen: true}));
    }
  }, [dispatch, shown]);

  return (
    shown && (
      <View>
        <Copy centred variant="caption" tone="muted">
          {t('reminders.lockedPhone.text')}
        </Copy>
        <PushButton
          kind="quiet"
          icon="bell-outline"
          label={t(
            denied ? 'reminders.main.denied' : 'reminders.lockedPhone.turnOn',
          )}
          onPress={() => attempt(switchNotifications(true))}
        />
        <FailureNote failure={failure} />
      </View>
    )
  );
}
