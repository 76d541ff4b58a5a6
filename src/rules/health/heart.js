import {byName, groupBy, sum} from './lists.js';
import {HRV_METHODS} from './samples.js';

/** A date's resting heart rate: its latest reading, and the lower on a tie. */
export function restingRateOf(readings) {
  const [latest] = [...readings].sort(
    (a, b) => b.atMs - a.atMs || a.value - b.value,
  );
  return latest ? Math.round(latest.value) : null;
}

function countBefore(inOrder, atMs) {
  let [low, high] = [0, inOrder.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (inOrder[middle].atMs < atMs) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

const withoutRepeats = (inOrder) =>
  inOrder.filter(
    ({atMs, value}, index) =>
      index === 0 ||
      atMs !== inOrder[index - 1].atMs ||
      value !== inOrder[index - 1].value,
  );

const byWeight = (a, b) =>
  b.length - a.length ||
  HRV_METHODS.indexOf(a[0].method) - HRV_METHODS.indexOf(b[0].method) ||
  byName(a[0].source, b[0].source);

// In binary, a mean that is exactly a half can come out just under it.
const toOneDecimal = (value) => Math.round((value * 10).toPrecision(12)) / 10;

/** Gives a function from a span to its HRV, which never mixes methods or devices. */
export function hrvFinder(readings) {
  const inOrder = [...readings].sort(
    (a, b) => a.atMs - b.atMs || a.value - b.value,
  );
  return ({fromMs, toMs}) => {
    const groups = groupBy(
      inOrder.slice(
        countBefore(inOrder, fromMs),
        countBefore(inOrder, toMs + 1),
      ),
      ({method, source}) => `${method} ${source}`,
    );
    const [group] = [...groups.values()].map(withoutRepeats).sort(byWeight);
    if (!group) {
      return null;
    }
    const mean = sum(group.map(({value}) => value)) / group.length;
    return {value: toOneDecimal(mean), method: group[0].method};
  };
}
