import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Page from '../../components/Common/Page';
import {addDays} from '../../rules/calendar';
import {selectThisWeekStart} from '../../store/review/selectors';
import Health from './_Partials/Health';
import WatchNote from './_Partials/WatchNote';
import Week from './_Partials/Week';
import WeekChoice from './_Partials/WeekChoice';

export default function Review() {
  const {t} = useTranslation();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const weekStart = addDays(useSelector(selectThisWeekStart), -7 * weeksAgo);
  return (
    <Page title={t('common.tabs.Review')}>
      <WeekChoice {...{weekStart, weeksAgo}} onChange={setWeeksAgo} />
      <WatchNote />
      <Week weekStart={weekStart} />
      <Health weekStart={weekStart} />
    </Page>
  );
}
