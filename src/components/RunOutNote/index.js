import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {formatDay} from '../../rules/calendar';
import {selectRunOutDay} from '../../store/reminders/selectors';
import Note from '../Common/Note';

/** Says so when the phone cannot hold the coming weeks' reminders. */
export default function RunOutNote() {
  const {t} = useTranslation();
  const day = useSelector(selectRunOutDay);
  return (
    day && (
      <Note
        role="status"
        text={t('reminders.runsOut', {day: formatDay(day, 'ccc d LLL')})}
      />
    )
  );
}
