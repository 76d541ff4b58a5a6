import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import Live from '../../../components/Common/Live';
import {ACTIONS} from '../../../content/catalogue';
import {shorterOfKind} from '../../../rules/suggestion';
import {selectHoldsUntil} from '../../../store/review/selectors';
import {selectWish} from '../../../store/suggestion/selectors';
import {nameDay} from './wording';

/** What a decision does, and until when. A screen reader says it only once `spoken`. */
export default function Effect({action, decision, spoken}) {
  const {t} = useTranslation();
  const until = useSelector((state) => selectHoldsUntil(state, action.id));
  const instead = shorterOfKind(ACTIONS, action, useSelector(selectWish));
  const oneLength = decision === 'shorten' && action.durationsMin.length === 1;
  const substitute = instead ? 'shortenInstead' : 'shortenNothing';
  const text = t(`review.effects.${oneLength ? substitute : decision}`, {
    day: nameDay(until),
    title: instead?.action.title,
    minutes: instead?.minutes,
  });
  return (
    <Live text={spoken && text}>
      <Copy variant="caption" tone="muted">
        {text}
      </Copy>
    </Live>
  );
}
