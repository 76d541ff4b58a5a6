import {findAction} from '../../../content/catalogue';
import {formatDay} from '../../../rules/calendar';
import {given} from '../../../rules/weekSummary';

export const nameDay = (day) => formatDay(day, 'cccc d LLLL');

/** An import can bring an action that this version does not have. */
export const nameAction = (t, id) =>
  findAction(id)?.title ?? t('review.unknownAction', {id});

export const nameDecision = (t, actionId, decision) =>
  t('review.decisionOn', {
    decision: t(`review.decisions.${decision}`),
    title: nameAction(t, actionId),
  });

/** Such as "Better (2), Same (1)". `names` is the key that holds each value's name. */
export const listCounts = (t, counts, names) =>
  given(counts)
    .map(({value, count}) =>
      t('review.tallied', {label: t(`${names}.${value}`), count}),
    )
    .join(', ');
