import {courseOf, sourcesOf, timesOf} from './course.js';
import {roundParts} from './lists.js';
import {lengthOf} from './spans.js';
import {toMinutes} from './stamps.js';

export function kindOf(main, naps) {
  if (!main) {
    return naps.length > 0 ? 'napOnly' : 'missing';
  }
  if (main.sleepMs === 0) {
    return 'inBedOnly';
  }
  return lengthOf(main.timeline) < main.inBedMs / 2 ? 'partial' : 'whole';
}

/** What the panel shows of a night beyond its totals. Pass it to `buildNights`. */
export function nightDetail(main, naps) {
  const napMinutes = roundParts(
    naps.map(({sleepMs}) => sleepMs),
    toMinutes,
  );
  return {
    kind: kindOf(main, naps),
    course: main ? courseOf(main) : null,
    naps: naps.map((nap, index) => ({
      ...timesOf(nap),
      minutes: napMinutes[index],
    })),
    sources: [...new Set([main ?? [], naps].flat().flatMap(sourcesOf))],
  };
}
