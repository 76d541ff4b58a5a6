import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import Disclosure from '../../../components/Common/Disclosure';
import Panel from '../../../components/Common/Panel';
import {addDays} from '../../../rules/calendar';
import {weeksGoverned} from '../../../rules/decisions';
import {needsShortenHint} from '../../../rules/weekSummary';
import {selectToday} from '../../../store/app/slice';
import {selectActionSummaries} from '../../../store/review/selectors';
import ActionSummary from './ActionSummary';
import {nameDay} from './wording';

// Suggestions take turns, so a busy week has many actions that were taken once.
const MOST_TAKEN = 5;
const standsOut = (summary, place) =>
  place < MOST_TAKEN || needsShortenHint(summary);

const render = (summary) => (
  <ActionSummary key={summary.actionId} summary={summary} />
);

function Actions() {
  const {t} = useTranslation();
  const summaries = useSelector(selectActionSummaries);
  const others = summaries.filter(
    (summary, place) => !standsOut(summary, place),
  );
  const lastWeekStart = weeksGoverned(useSelector(selectToday)).at(-1);
  return (
    summaries.length > 0 && (
      <Panel title={t('review.actions')}>
        <Copy tone="muted">
          {t('review.holds', {day: nameDay(addDays(lastWeekStart, 6))})}
        </Copy>
        {summaries.filter(standsOut).map(render)}
        {others.length > 0 && (
          <Disclosure label={t('review.moreActions', {count: others.length})}>
            {others.map(render)}
          </Disclosure>
        )}
      </Panel>
    )
  );
}

export default memo(Actions);
