import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import Note from '../../../components/Common/Note';
import RunOutNote from '../../../components/RunOutNote';
import {findAction} from '../../../content/catalogue';
import {formatDay} from '../../../rules/calendar';
import {showTime} from '../../../services/timeFormat';
import {selectReminderAfterToday} from '../../../store/reminders/selectors';
import {selectNotificationsWork} from '../../../store/reminders/slice';

function describeNext(t, next) {
  return next
    ? t('reminders.plan.next', {
        title: findAction(next.actionId).title,
        day: formatDay(next.day, 'ccc d LLL'),
        time: showTime(next.time),
      })
    : t('reminders.plan.noNext');
}

export default function PausedNote() {
  const {t} = useTranslation();
  const working = useSelector(selectNotificationsWork);
  const next = useSelector(selectReminderAfterToday);
  return (
    <>
      <Note
        role="status"
        icon="bell-sleep-outline"
        text={t('reminders.plan.paused')}>
        <Copy variant="caption">
          {next && !working ? t('reminders.main.off') : describeNext(t, next)}
        </Copy>
      </Note>
      <RunOutNote />
    </>
  );
}
