// A span is any `{fromMs, toMs}`.

const byStart = (a, b) => a.fromMs - b.fromMs;

export const lengthOf = (spans) =>
  spans.reduce((total, {fromMs, toMs}) => total + (toMs - fromMs), 0);

/** The time that the spans cover, in order, with gaps of up to `gapMs` filled. */
export function join(spans, gapMs = 0) {
  const joined = [];
  let last;
  for (const {fromMs, toMs} of [...spans].sort(byStart)) {
    if (last && fromMs - last.toMs <= gapMs) {
      last.toMs = Math.max(last.toMs, toMs);
    } else {
      last = {fromMs, toMs};
      joined.push(last);
    }
  }
  return joined;
}

/** The parts of `spans` outside `taken`. Each list is in order and free of overlaps. */
function outside(spans, taken) {
  const parts = [];
  let next = 0;
  for (const span of spans) {
    let {fromMs} = span;
    while (fromMs < span.toMs) {
      while (taken[next]?.toMs <= fromMs) {
        next++;
      }
      const toMs = Math.min(span.toMs, taken[next]?.fromMs ?? Infinity);
      if (toMs > fromMs) {
        parts.push({...span, fromMs, toMs});
      }
      fromMs = taken[next]?.toMs ?? Infinity;
    }
  }
  return parts;
}

/** What shows from above when each layer hides, under its `cover`, the `spans` of those after it. */
export function flatten(layers) {
  let taken = [];
  return layers
    .flatMap(({spans, cover = spans}) => {
      const shown = outside(spans, taken);
      taken = join([...taken, ...cover]);
      return shown;
    })
    .sort(byStart);
}

/** How far through a span an instant lies, from 0 to 1. */
export const shareOf = ({fromMs, toMs}, atMs) =>
  (atMs - fromMs) / (toMs - fromMs);
