import fc from 'fast-check';
import {reports} from '../../../modules/watch-link/examples/index.js';
import {sortInbox} from './report.js';

const FULL = reports.breaksAndFeelings;
const [GOOD, EARLY] = FULL.breaks;
const ALL_ON = {breaks: true, feelings: true};

const text = (change) => JSON.stringify({...FULL, ...change});
const sort = (texts, phone) =>
  sortInbox(texts, {generation: 1, sync: ALL_ON, ...phone});

test.each(Object.entries(reports))(
  'the example %s is accepted',
  (_, report) => {
    const {generation, breaks, feelings} = report;
    expect(sort([JSON.stringify(report)], {generation})).toEqual({
      reports: [report],
      breaks,
      feelings,
      receipts: [...breaks, ...feelings].map(({id}) => id),
      unreadable: new Set(),
    });
  },
);

test.each([
  ['empty', ''],
  ['cut short', text().slice(0, 90)],
  ['not an object', 'null'],
  ['of a later version', text({version: 2})],
  ['of an unknown type', text({type: 'experiment'})],
  ['over a batch', text({breaks: Array(51).fill(GOOD)})],
  ['too long', text({padding: 'x'.repeat(70_000)})],
])('a message that is %s is set aside, and the next is read', (_, bad) => {
  const inbox = sort([bad, text()]);
  expect([...inbox.unreadable]).toEqual([bad.slice(0, 65_536)]);
  expect(inbox.breaks).toEqual(FULL.breaks);
});

test.each([
  ['another action', {actionId: 'neck-release'}],
  ['an inherited name as its action', {actionId: 'constructor'}],
  ['a locked length', {plannedMin: 30}],
  ['more seconds than planned', {actualSec: 181}],
  ['negative seconds', {actualSec: -1}],
  ['a completion that came early', {status: 'completed'}],
  ['no end yet', {status: 'running'}],
  ['an end before its start', {endedAt: 5}],
  ['a day that does not exist', {localDay: '2027-02-30'}],
  ['a time that no export can hold', {updatedAt: 9e15}],
])('a break with %s is set aside alone, and gets a receipt', (_, change) => {
  const inbox = sort([text({breaks: [{...EARLY, ...change}, GOOD]})]);
  expect(inbox.breaks).toEqual([GOOD]);
  expect(inbox.unreadable.size).toBe(1);
  expect(inbox.receipts).toContain(EARLY.id);
});

test('fields that a watch has no business sending are dropped', () => {
  const extras = {experimentId: 'e', note: 'n', source: 'phone', sound: 'rain'};
  const inbox = sort([text({breaks: [{...GOOD, ...extras}]})]);
  expect(inbox.breaks).toEqual([GOOD]);
});

test('an id in capitals is the same record, and its receipt is as it was sent', () => {
  const id = GOOD.id.toUpperCase();
  const inbox = sort([text({breaks: [{...GOOD, id}], feelings: []})]);
  expect(inbox).toMatchObject({breaks: [GOOD], receipts: [id]});
});

test.each([
  ['its switches are off', {sync: {}}],
  ['it is of another generation', {generation: 2}],
])('a report gets no receipt when %s', (_, phone) => {
  expect(sort([text()], phone)).toMatchObject({
    breaks: [],
    feelings: [],
    receipts: [],
  });
});

test('no JSON in place of a record keeps its neighbour out', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (junk) => {
      expect(sort([text({breaks: [junk, GOOD]})]).breaks).toEqual([GOOD]);
    }),
  );
});
