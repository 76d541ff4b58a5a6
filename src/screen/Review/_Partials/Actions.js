import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import Panel from '../../../components/Common/Panel';
import {addDays} from '../../../rules/calendar';
import {weeksGoverned} from '../../../rules/decisions';
import {selectToday} from '../../../store/app/slice';
import {selectActionSummaries} from '../../../store/review/selectors';
import ActionSummary from './ActionSummary';
import {nameDay} from './wording';

function Actions() {
  const {t} = useTranslation();
  const summaries = useSelector(selectActionSummaries);
  const lastWeekStart = weeksGoverned(useSelector(selectToday)).at(-1);
  return (
    summaries.length > 0 && (
      <Panel title={t('review.actions')}>
        <Copy tone="muted">
          {t('review.holds', {day: nameDay(addDays(lastWeekStart, 6))})}
        </Copy>
        {summaries.map((summary) => (
          <ActionSummary key={summary.actionId} summary={summary} />
        ))}
      </Panel>
    )
  );
}

export default memo(Actions);
