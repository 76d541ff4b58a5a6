import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Page from '../../components/Common/Page';
import {weekStartOf} from '../../rules/calendar';
import {selectToday} from '../../store/app/slice';
import Health from './_Partials/Health';
import WatchNote from './_Partials/WatchNote';

export default function Review() {
  const {t} = useTranslation();
  const weekStart = weekStartOf(useSelector(selectToday));
  return (
    <Page title={t('common.tabs.Review')}>
      <WatchNote />
      <Health weekStart={weekStart} />
    </Page>
  );
}
