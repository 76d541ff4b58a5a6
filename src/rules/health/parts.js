import {roundParts, sum} from './lists.js';

const DEEPEST_FIRST = ['deep', 'light', 'rem', 'unspecified'];

/** The kinds of sleep in a night, each with its minutes and its share. */
export function sleepParts({stages, asleepMin}) {
  const minutesOf = stages ?? {unspecified: asleepMin};
  const parts = DEEPEST_FIRST.filter((part) => minutesOf[part] > 0);
  const percents = roundParts(
    parts.map((part) => (100 * minutesOf[part]) / asleepMin),
    Math.round,
  );
  return parts.map((part, index) => ({
    part,
    minutes: minutesOf[part],
    percent: percents[index],
  }));
}

/** A night's bar from left to right. Time in bed shows only where sleep went mostly unrecorded. */
export function barOf(night) {
  const {kind, inBedMin, asleepMin, napMin} = night;
  return [
    ...sleepParts(night),
    {part: 'inBed', minutes: kind === 'whole' ? 0 : inBedMin - asleepMin},
    {part: 'nap', minutes: napMin},
  ].filter(({minutes}) => minutes > 0);
}

export const minutesIn = (parts) => sum(parts.map(({minutes}) => minutes));

/** The parts that any of these nights' bars has, in the bars' order. */
export function partsAmong(nights) {
  const drawn = nights.flatMap(barOf).map(({part}) => part);
  return [...DEEPEST_FIRST, 'inBed', 'nap'].filter((part) =>
    drawn.includes(part),
  );
}

/** A night's lanes from awake down to deep. Sleep has its share of the total, and awake has none. */
export function lanesOf(night) {
  const {lanes} = night.course;
  const sleep = sleepParts(night);
  return ['awake', 'unspecified', 'rem', 'light', 'deep'].flatMap((part) => {
    const figures =
      part === 'awake' ? {part} : sleep.find((each) => each.part === part);
    return figures && lanes[part] ? {...lanes[part], ...figures} : [];
  });
}
