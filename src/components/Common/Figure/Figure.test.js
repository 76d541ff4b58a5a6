import {render, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';
import Figure from '.';
import {dark, light} from '../../../assets/styles/palettes';
import {ACTION_KINDS} from '../../../variables/enums';
import Palette from '../../Palette';

const KINDS = [...ACTION_KINDS, 'windDown'];

function draw(kind, colors = light) {
  render(
    <Palette colors={colors}>
      <Figure kind={kind} height={120} />
    </Palette>,
  );
  return screen.UNSAFE_getAllByType(Path).map(({props}) => props);
}

it('has a drawing of its own for each kind and for the wind-down', () => {
  const outlines = KINDS.map((kind) =>
    draw(kind)
      .map(({d}) => d)
      .join(),
  );
  expect(new Set(outlines).size).toBe(KINDS.length);
});

it.each(KINDS)(
  'draws %s with few paths, in the colours of the theme',
  (kind) => {
    for (const colors of [light, dark]) {
      const paints = draw(kind, colors).map(({fill, stroke}) => fill ?? stroke);
      expect(paints.length).toBeLessThanOrEqual(12);
      expect(Object.values(colors)).toEqual(expect.arrayContaining(paints));
    }
  },
);
