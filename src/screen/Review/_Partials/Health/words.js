import {addDays, formatDay} from '../../../../rules/calendar';
import {FEWEST_FOR_USUAL} from '../../../../rules/health/trends';
import {showTime} from '../../../../services/timeFormat';
import {t} from '../../../../translations';

export const asPercent = (share) => `${(100 * share).toFixed(3)}%`;

export const joinWords = (...words) => words.filter(Boolean).join(' · ');

export function durationText(total) {
  if (total === null) {
    return null;
  }
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return hours > 0
    ? t('health.hoursMinutes', {hours, minutes})
    : t('common.minutes', {count: minutes});
}

/** A stamp as the clock read there and then. */
export const clockText = ({wallMs}) =>
  showTime(new Date(wallMs).toISOString().slice(11, 16));

export const spanText = ({start, end}) =>
  t('health.span', {from: clockText(start), to: clockText(end)});

export const dateText = (date) => formatDay(date, 'd LLL');

/** "Sun–Mon", or the one day for sleep that lay within it. */
export const nightName = ({date, course, kind}, pattern = 'ccc') =>
  kind === 'napOnly'
    ? formatDay(date, pattern)
    : t(`health.nightName.${course?.timeOfDay ?? 'night'}`, {
        eve: formatDay(addDays(date, -1), 'ccc'),
        day: formatDay(date, pattern),
      });

export const isNamedKind = ({kind}) => kind !== 'whole' && kind !== 'missing';

/** What sets a night apart from a plain one: its kind, and naps beside it. */
export const nightRemark = (night) =>
  joinWords(
    isNamedKind(night) && t(`health.kinds.${night.kind}`),
    night.course &&
      night.napMin > 0 &&
      t('health.napped', {
        count: night.naps.length,
        time: durationText(night.napMin),
      }),
  );

export const isDuration = (measure) =>
  measure === 'sleep' || measure === 'inBed';

export function valueText(measure, value) {
  if (value === null || isDuration(measure)) {
    return durationText(value);
  }
  return t(measure === 'restingHeartRate' ? 'health.bpm' : 'health.ms', {
    value,
  });
}

export function usualText({measure, usual}) {
  if (!usual) {
    return t('health.noUsual', {count: FEWEST_FOR_USUAL});
  }
  const [low, high] = usual;
  const to = valueText(measure, high);
  const from = isDuration(measure) ? durationText(low) : low;
  return t('health.usual', {
    range: low === high ? to : t('health.span', {from, to}),
  });
}

/** A night's resting heart rate and HRV, each with its usual range if `trends` has one. */
export const heartFacts = ({restingHeartRate, hrv}, trends = []) =>
  [
    ['restingHeartRate', restingHeartRate],
    [hrv?.method ?? 'hrv', hrv?.value ?? null],
  ].map(([measure, value]) => {
    const trend = trends.find((each) => each.measure === measure);
    return {
      label: t(`health.measures.${measure}`),
      value: valueText(measure, value),
      note: trend?.usual && usualText(trend),
    };
  });
