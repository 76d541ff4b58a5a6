import {checkReminder, WEEKDAYS} from './limits.js';

const reminder = (fields) => ({
  actionId: 'new',
  enabled: true,
  time: '10:00',
  weekdays: WEEKDAYS,
  ...fields,
});
const daily = (count) =>
  Array.from({length: count}, (_, index) => reminder({actionId: `a${index}`}));

test.each(['', '9:00', '24:00', '10:60', '10:00:30'])(
  'the time "%s" is refused',
  (time) => {
    expect(() => checkReminder(reminder({time}), [])).toThrow('failure.time');
  },
);

test('a reminder needs a day', () => {
  expect(() => checkReminder(reminder({weekdays: []}), [])).toThrow('weekdays');
});

test('the 60th slot is taken and the 61st refused', () => {
  const adding = (weekdays) => () =>
    checkReminder(reminder({weekdays}), daily(8));
  expect(adding([1, 2, 3, 4])).not.toThrow();
  expect(adding([1, 2, 3, 4, 5])).toThrow('tooMany');
});

test('a reminder that is off, or being replaced, takes no slot', () => {
  expect(() => {
    checkReminder(reminder({enabled: false}), daily(8));
    checkReminder(reminder({actionId: 'a0'}), daily(8));
  }).not.toThrow();
});

test('too many from an import can be cut down but not added to', () => {
  const change = (fields) => () => checkReminder(reminder(fields), daily(12));
  expect(change({actionId: 'a0', enabled: false})).not.toThrow();
  expect(change({weekdays: [1]})).toThrow('tooMany');
});
