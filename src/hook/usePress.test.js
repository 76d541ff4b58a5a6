import {renderHook} from '@testing-library/react-native';
import usePress from './usePress';

const tapAt = (timeStamp, pageY) => ({
  timeStamp,
  nativeEvent: {pageX: 100, pageY},
});

test.each([
  [
    'another control at the same spot at once',
    'second',
    tapAt(1200, 505),
    ['first'],
  ],
  ['the same control', 'first', tapAt(1200, 505), ['first', 'first']],
  [
    'another control a moment later',
    'second',
    tapAt(1500, 505),
    ['first', 'second'],
  ],
  [
    'another control elsewhere',
    'second',
    tapAt(1200, 560),
    ['first', 'second'],
  ],
])('a second tap on %s', (_, target, tap, expected) => {
  const pressed = [];
  const {result} = renderHook(() => ({
    first: usePress(() => pressed.push('first')),
    second: usePress(() => pressed.push('second')),
    byKeyboard: usePress(() => {}),
  }));
  result.current.byKeyboard();
  result.current.first(tapAt(1000, 500));
  result.current[target](tap);
  expect(pressed).toEqual(expected);
});
