// A drawing is a list of layers, back to front, in a box of 240 by 120.
// Each layer is one native view, so outlines of one tone are merged.

export const fill = (tone, ...outlines) => ({tone, d: outlines.join('')});

export const line = (tone, width, ...outlines) => ({
  ...fill(tone, ...outlines),
  width,
});

/** Drawn clockwise. An outline that overlaps it in one layer must be too, or it cuts a hole. */
export const disc = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;

/** From its lower left corner. */
export const cloud = (x, y) =>
  `M${x} ${y}a6 6 0 0 1 0-12a10 10 0 0 1 19-2a7 7 0 0 1 3 14z`;

/** For an outline of relative moves and no arcs, in which every number is a length. */
const movable =
  (outline) =>
  (x, y, scale = 1) =>
    `M${x} ${y}${outline.replace(/\d*\.?\d+/g, (length) => (length * scale).toFixed(1))}`;

// A head facing right, in three layers. Each is placed by the middle of the head.
export const profile = movable(
  'm-15 0c0-10 7-17 16-17c8 0 14 6 14 15l3.6 6.5q0.7 1.6-1 2l-2.6 0.7c0 8-3 12-10 12v10h-15v-15c-3-3-5-8-5-14z',
);

export const profileHair = movable(
  'm15-7c-5 1-11 0-14-3c0 5-2 9-5 11c-4-3-7 2-3 5c0 3-1 6-3 8c-6-3-9-10-8-17c1-11 10-18 21-17c8 0 14 6 12 13z',
);

export const profileFace = movable(
  'm5.5-0.5q3 3 6 0.5m-3 10.5q2.5 2.2 5.5 1.3',
);
