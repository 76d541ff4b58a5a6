export const light = {
  dark: false,
  background: '#F2F4F4',
  surface: '#FFFFFF',
  text: '#1D2429',
  muted: '#525D66',
  primary: '#0077C8',
  onPrimary: '#FFFFFF',
  accent: '#00609F',
  tint: '#E1EFF9',
  divider: '#DCE2E6',
  outline: '#7B8791',
  danger: '#B3261E',
  dangerTint: '#FCEBEA',
  scrim: 'rgba(5, 12, 18, 0.6)',
};

export const dark = {
  ...light,
  dark: true,
  background: '#0F161C',
  surface: '#1A242D',
  text: '#EAF0F4',
  muted: '#A9B7C2',
  primary: '#62B6F2',
  onPrimary: '#06202F',
  accent: '#8ACAF7',
  tint: '#173347',
  divider: '#2C3944',
  outline: '#71818E',
  danger: '#FFB4AB',
  dangerTint: '#43201E',
};

/** A player's palette: one field of colour, and one ink for the ring, text and button. */
const field = (ground, tint, muted, ink) => ({
  ...dark,
  background: ground,
  surface: ground,
  text: ink,
  muted,
  primary: ink,
  onPrimary: ground,
  accent: ink,
  tint,
  divider: ground,
  outline: muted,
});

const night = field('#1C110B', '#3D2819', '#BD9B78', '#E9C69C');

/** By the system's theme, then by mood: an ordinary break, before bed, or a wind-down phase. */
export const players = {
  light: {
    day: field('#006DB8', '#005794', '#E4F1FB', '#FFFFFF'),
    night,
    close: field('#0B4F86', '#083B65', '#C9DFF1', '#FFFFFF'),
    release: field('#303763', '#474E7E', '#D0CEE6', '#F5EEF0'),
    breathe: field('#3A2538', '#573B51', '#D2B7B6', '#F2DCC9'),
    turn: night,
  },
  dark: {
    day: field('#0A2F4D', '#164A72', '#B4CFE4', '#EAF4FC'),
    night,
    close: field('#0A2F4D', '#164A72', '#B4CFE4', '#EAF4FC'),
    release: field('#1F2342', '#383D63', '#BDB9D3', '#E8E0E4'),
    breathe: field('#291A27', '#473042', '#C4A8A6', '#EAD2BE'),
    turn: night,
  },
};
