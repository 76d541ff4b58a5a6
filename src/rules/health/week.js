import {DAY_MS} from '../../variables/limits.js';
import {kindOf, nightDetail} from './nightDetail.js';
import {buildNights} from './nights.js';
import {barOf, minutesIn} from './parts.js';
import {dateOf} from './stamps.js';
import {trendsOf} from './trends.js';

const TREND_DAYS = 28;
const SHORTEST_SCALE_MIN = 8 * 60;

// A night can start the day before its date, on a clock up to 14 hours from UTC.
const MARGIN_MS = 1.5 * DAY_MS;

const NO_NIGHT = {
  kind: 'missing',
  asleepMin: null,
  napMin: null,
  inBedMin: null,
  stages: null,
  restingHeartRate: null,
  hrv: null,
  course: null,
  naps: [],
  sources: [],
};

const daysFrom = (firstMs, length) =>
  Array.from({length}, (_, index) =>
    dateOf({wallMs: firstMs + index * DAY_MS}),
  );

/** The week's days up to `day`, and its Monday in any case. */
const weekUntil = (weekStart, day) =>
  daysFrom(Date.parse(weekStart), 7).filter(
    (date) => date <= day || date === weekStart,
  );

const trendStartMs = (days) =>
  Date.parse(days.at(-1)) - (TREND_DAYS - 1) * DAY_MS;

/** The instants between which samples can bear on a week and its trends. */
export function spanToRead(weekStart, today) {
  const days = weekUntil(weekStart, today);
  return {
    fromMs: trendStartMs(days) - MARGIN_MS,
    toMs: Date.parse(days.at(-1)) + DAY_MS + MARGIN_MS,
  };
}

/** All that the panel shows for a week: its nights so far, the latest of them, and the four weeks up to there. */
export function healthWeek(samples, weekStart, {today, nowMs}) {
  const built = buildNights(samples, (main, naps, date) =>
    date < weekStart ? {kind: kindOf(main, naps)} : nightDetail(main, naps),
  );
  const recorded = new Map(built.map((night) => [night.date, night]));
  const nightOn = (date) => recorded.get(date) ?? {...NO_NIGHT, date};

  // After a flight west, a night that is over can be dated tomorrow.
  const newest = built.findLast(({course}) => course?.toMs <= nowMs)?.date;
  const days = weekUntil(weekStart, newest > today ? newest : today);
  const trendDays = daysFrom(trendStartMs(days), TREND_DAYS);
  const nights = days.map(nightOn);
  // A nap, or a heart rate from after midnight, does not displace the last real night.
  const latest =
    nights.findLast(({course}) => course)?.date ??
    days.findLast((date) => recorded.has(date));
  return {
    weekStart,
    isPast: days.at(-1) < today,
    nights,
    latest: nightOn(latest ?? days.at(-1)),
    weekIsEmpty: !latest,
    allEmpty: !trendDays.some((date) => recorded.has(date)),
    scaleMin: Math.max(
      SHORTEST_SCALE_MIN,
      ...nights.map((night) => minutesIn(barOf(night))),
    ),
    trends: trendsOf(trendDays.map(nightOn)),
  };
}
