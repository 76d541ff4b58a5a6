import {scalable, textScale} from '../../services/textSize';

export const gap = {tight: 5, small: 10, medium: 20, large: 30};

export const size = {
  corner: 8,
  hairline: 1,
  target: 44,
  button: 50,
  iconSmall: 18,
  icon: 24,
  iconLarge: 48,
  // Content stops growing here on tablets and in a wide browser.
  column: 560,
};

/** From this text scale up, things that sit side by side stack instead. */
export const LARGE_TEXT = 1.5;
export const hasLargeText = () => textScale() >= LARGE_TEXT;

export const fonts = {regular: 'Figtree-Regular', bold: 'Figtree-Bold'};

const face = (fontFamily, points, linePoints) => ({
  fontFamily,
  fontSize: scalable(points),
  lineHeight: scalable(linePoints),
});

export const type = {
  caption: face(fonts.regular, 14, 19),
  body: face(fonts.regular, 16, 22),
  lead: face(fonts.regular, 18, 25),
  heading: face(fonts.bold, 18, 24),
  title: face(fonts.bold, 20, 26),
  display: face(fonts.regular, 24, 31),
};
