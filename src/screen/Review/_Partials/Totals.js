import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import Disclosure from '../../../components/Common/Disclosure';
import Panel from '../../../components/Common/Panel';
import {summariseBreaks, tallyOutcomes} from '../../../rules/weekSummary';
import {selectThisWeekStart} from '../../../store/review/selectors';
import BreakLog from './BreakLog';
import Completion from './Completion';
import Tally from './Tally';

function Totals({week: {weekStart, breaks, experiments}}) {
  const {t} = useTranslation();
  const summary = summariseBreaks(breaks);
  const {count} = summary;
  const empty =
    weekStart === useSelector(selectThisWeekStart)
      ? 'review.empty'
      : 'review.emptyThen';
  return (
    <Panel title={t(count > 0 ? 'review.breaks' : empty, {count})}>
      <Completion summary={summary} />
      <Tally
        title={t('review.feelings')}
        counts={summary.feelings}
        names="common.feelings"
      />
      <Tally
        title={t('review.reasons')}
        counts={summary.reasons}
        names="common.earlyReasons"
      />
      <Tally
        title={t('review.outcomes')}
        counts={tallyOutcomes(experiments)}
        names="experiments.outcomes"
      />
      {count > 0 ? (
        <Disclosure label={t('review.log')}>
          <BreakLog breaks={breaks} />
        </Disclosure>
      ) : (
        <Copy tone="muted">{t('review.emptyHint')}</Copy>
      )}
    </Panel>
  );
}

export default memo(Totals);
