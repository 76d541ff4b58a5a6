import fc from 'fast-check';
import sample from '../../test/fixtures/export-v1.json';
import {readExport, writeExport} from './exportFormat.js';
import {Failure} from './failure.js';
import {storable} from './text.js';

const TEXT = JSON.stringify(sample, null, 2);
const withFields = (fields) => JSON.stringify({...sample, ...fields});

test('a version 1 file is read, and written again as it was', () => {
  const again = writeExport(readExport(TEXT), Date.parse(sample.exportedAt));
  expect(again).toBe(TEXT);
});

test('any note comes back exactly', () =>
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), (note) => {
      const records = readExport(TEXT);
      records.feedback[0].note = storable(note);
      const saved = Buffer.from(writeExport(records, 0)).toString();
      expect(readExport(saved)).toEqual(records);
    }),
    {examples: [['\ufffd\0\ud83d'], ['👩‍👩‍👧'.repeat(280)]]},
  ));

test('half an emoji in a file cannot get into the database', () => {
  const feedback = [{...sample.feedback[0], note: 'Cut \ud83d'}];
  expect(readExport(withFields({feedback})).feedback[0].note).toBe(
    'Cut \ufffd',
  );
});

test.each([
  ['a byte order mark', `\ufeff${TEXT}`],
  ['Windows line ends', TEXT.replaceAll('\n', '\r\n')],
  ['times with an offset', TEXT.replace('09:30:00.000Z', '10:30:00+01:00')],
  ['fields that it does not know', TEXT.replace('"id"', '"extra": 1, "id"')],
])('a file with %s reads the same', (_, text) => {
  expect(readExport(text)).toEqual(readExport(TEXT));
});

test.each([
  ['empty', ' \n'],
  ['notJson', TEXT.slice(0, 400)],
  ['notJson', 'id,actionId\n1,2'],
  ['encoding', Buffer.from(TEXT, 'utf16le').toString()],
  ['encoding', Buffer.from(TEXT, 'latin1').toString()],
  ['notAnExport', 'null'],
  ['notAnExport', '[]'],
  ['notAnExport', withFields({format: 'other', formatVersion: 2})],
  ['newer', withFields({formatVersion: 2, sessions: {}})],
  ['badPart', withFields({formatVersion: null})],
  ['badPart', withFields({feedback: undefined})],
  ['damaged', withFields({feedback: [null]})],
])('a file is refused as %s (%#)', (code, text) => {
  expect(() => readExport(text)).toThrow(`data.failure.${code}`);
});

test.each([
  ['sessions', 'actualSec', 61],
  ['sessions', 'plannedMin', 0],
  ['sessions', 'status', 'done'],
  ['sessions', 'startedAt', '2027-01-11T09:30:00'],
  ['sessions', 'localDay', '2027-02-30'],
  ['feedback', 'note', 'x'.repeat(281)],
  ['feedback', 'id', undefined],
  ['experiments', 'outcome', null],
  ['decisions', 'weekStart', '2027-01-12'],
  ['planPauses', 'date', '12/01/2027'],
  ['reminders', 'time', '24:00'],
  ['reminders', 'weekdays', [0]],
  ['reminders', 'weekdays', [1, 1]],
])('a fault in %s.%s is named with its record', (list, field, value) => {
  const [good] = sample[list];
  const text = withFields({[list]: [good, {...good, [field]: value}]});
  expect(() => readExport(text)).toThrow(
    expect.objectContaining({values: {list, number: 2, field}}),
  );
});

test('whatever a field holds, the file is either refused by name or can be exported again', () => {
  const places = Object.entries(readExport(TEXT)).flatMap(([list, [record]]) =>
    Object.keys(record).map((field) => [list, field]),
  );
  const outcomeOf = (text) => {
    try {
      return writeExport(readExport(text), 0);
    } catch (error) {
      return error;
    }
  };
  fc.assert(
    fc.property(
      fc.constantFrom(...places),
      fc.jsonValue(),
      ([list, field], value) => {
        const text = withFields({
          [list]: [{...sample[list][0], [field]: value}],
        });
        expect([String, Failure]).toContain(outcomeOf(text).constructor);
      },
    ),
    {
      numRuns: 500,
      examples: [[['sessions', 'updatedAt'], '9999-12-31T23:59:59-10:00']],
    },
  );
});
