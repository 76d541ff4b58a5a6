import Color from 'color';
import {WIND_DOWN_PHASES} from '../../variables/enums';
import {dark, light, players} from './palettes';

const TEXT = 4.5;
const SHAPE = 3;
const PAIRS = [
  ...['text', 'muted', 'accent'].flatMap((ink) =>
    ['background', 'surface', 'tint'].map((ground) => [ink, ground, TEXT]),
  ),
  ['onPrimary', 'primary', TEXT],
  ['text', 'dangerTint', TEXT],
  ['danger', 'dangerTint', TEXT],
  ['primary', 'surface', SHAPE],
  ['outline', 'surface', SHAPE],
  ['outline', 'background', SHAPE],
];
const contrast = (ink, ground) => Color(ink).contrast(Color(ground));

test.each([
  ['light', light],
  ['dark', dark],
  ...Object.entries(players).flatMap(([theme, moods]) =>
    Object.entries(moods).map(([mood, colors]) => [`${theme} ${mood}`, colors]),
  ),
])('the %s palette meets WCAG AA', (_, colors) => {
  expect(
    PAIRS.filter(
      ([ink, ground, least]) => contrast(colors[ink], colors[ground]) < least,
    ),
  ).toEqual([]);
});

describe.each(Object.entries(players))('the %s wind-down', (_, moods) => {
  const changes = WIND_DOWN_PHASES.slice(1).map((phase, index) => [
    phase,
    moods[WIND_DOWN_PHASES[index]],
    moods[phase],
  ]);
  const brightness = ({background}) => Color(background).luminosity();
  const warmth = ({background}) =>
    Color(background).red() / Color(background).blue();

  test.each(changes)('is dimmer and warmer at "%s"', (phase, before, after) => {
    expect(brightness(after)).toBeLessThan(brightness(before));
    expect(warmth(after)).toBeGreaterThan(warmth(before));
  });

  test.each(changes)(
    'stays readable while it fades into "%s"',
    (phase, before, after) => {
      expect(contrast(after.muted, before.background)).toBeGreaterThan(TEXT);
    },
  );
});
