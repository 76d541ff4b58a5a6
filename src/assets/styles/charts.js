// No red, amber or green: no part of a night is good or bad.
const ON_LIGHT = {
  deep: '#0E2F63',
  light: '#3F97DE',
  rem: '#7A5BC9',
  unspecified: '#4F7DA3',
  awake: '#7B8791',
};
const ON_DARK = {
  deep: '#4A6FE0',
  light: '#9AD2FA',
  rem: '#B79FF2',
  unspecified: '#7FA3C2',
  awake: '#A9B7C2',
};

export const sleepInks = (colors) => (colors.dark ? ON_DARK : ON_LIGHT);

/** Strokes on a square of `chartSize.tile`: dots, slants and uprights. Deep sleep is solid. */
export const TEXTURES = {
  light: {d: 'M3.5 3.5h.01', strokeWidth: 1.8, opacity: 0.6},
  rem: {d: 'M-1 1l2-2M0 7l7-7M6 8l2-2', strokeWidth: 1.3, opacity: 0.55},
  unspecified: {d: 'M3.5 0v7', strokeWidth: 1, opacity: 0.35},
};

export const chartSize = {
  bar: 14,
  tile: 7,
  corner: 4,
  seam: 2,
  stroke: 2,
  dot: 2.5,
  curve: 72,
  trend: 140,
  label: 12,
  labelColumn: 26,
};
