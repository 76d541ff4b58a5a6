import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import ChoiceGroup from '../../../components/Common/ChoiceGroup';
import Copy from '../../../components/Common/Copy';
import FailureNote from '../../../components/Common/FailureNote';
import {ACTIONS} from '../../../content/catalogue';
import useAttempt from '../../../hook/useAttempt';
import {shorterOfKind} from '../../../rules/suggestion';
import {
  selectDecision,
  selectHoldsUntil,
} from '../../../store/review/selectors';
import {decide} from '../../../store/suggestion/decisions';
import {selectWish} from '../../../store/suggestion/selectors';
import {DECISIONS} from '../../../variables/enums';
import {nameDay, nameDecision} from './wording';

function Effect({action, decision}) {
  const {t} = useTranslation();
  const until = useSelector((state) => selectHoldsUntil(state, action.id));
  const instead = shorterOfKind(ACTIONS, action, useSelector(selectWish));
  const oneLength = decision === 'shorten' && action.durationsMin.length === 1;
  const substitute = instead ? 'shortenInstead' : 'shortenNothing';
  return (
    <Copy variant="caption" tone="muted" aria-live="polite">
      {t(`review.effects.${oneLength ? substitute : decision}`, {
        day: nameDay(until),
        title: instead?.action.title,
        minutes: instead?.minutes,
      })}
    </Copy>
  );
}

function Decision({action}) {
  const {t} = useTranslation();
  const decision = useSelector((state) => selectDecision(state, action.id));
  const {attempt, failure} = useAttempt({overlap: true});
  return (
    <>
      <ChoiceGroup
        hideLabel
        label={action.title}
        columns={DECISIONS.length}
        options={DECISIONS.map((value) => ({
          value,
          label: t(`review.decisions.${value}`),
          'aria-label': nameDecision(t, action.id, value),
        }))}
        value={decision}
        onChange={(chosen) => attempt(decide({[action.id]: chosen}))}
      />
      {decision && <Effect action={action} decision={decision} />}
      <FailureNote failure={failure} />
    </>
  );
}

export default memo(Decision);
