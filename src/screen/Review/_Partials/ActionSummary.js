import {useTranslation} from 'react-i18next';
import Copy from '../../../components/Common/Copy';
import Note from '../../../components/Common/Note';
import {findAction} from '../../../content/catalogue';
import {needsShortenHint} from '../../../rules/weekSummary';
import Decision from './Decision';
import Part from './Part';
import {listCounts, nameAction} from './wording';

export default function ActionSummary({summary}) {
  const {t} = useTranslation();
  const {actionId, count, completed, endedEarly} = summary;
  const action = findAction(actionId);
  const feelings = listCounts(t, summary.feelings, 'common.feelings');
  const reasons = listCounts(t, summary.reasons, 'common.earlyReasons');
  return (
    <Part title={nameAction(t, actionId)}>
      <Copy>{t('review.taken', {count, completed, endedEarly})}</Copy>
      {feelings ? (
        <Copy variant="caption" tone="muted">
          {t('review.felt', {list: feelings})}
        </Copy>
      ) : null}
      {action && needsShortenHint(summary) && (
        <Note
          testID="shorten-hint"
          icon="lightbulb-outline"
          text={t(reasons ? 'review.hintWithReasons' : 'review.hint', {
            count,
            endedEarly,
            reasons,
          })}
        />
      )}
      {action && <Decision action={action} />}
    </Part>
  );
}
