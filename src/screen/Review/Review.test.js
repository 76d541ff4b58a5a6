import {act, screen} from '@testing-library/react-native';
import {disk} from '../../../test/disk';
import {launchOnboarded} from '../../../test/launch';
import {AWKWARD_TEXT, breakOn, feedbackOn} from '../../../test/records';
import {renderApp, tap, wait} from '../../../test/renderApp';
import {importLists} from '../../../test/transfer';
import {ACTIONS} from '../../content/catalogue';
import {decide} from '../../store/suggestion/decisions';
import {selectDecisions, selectOffers} from '../../store/suggestion/selectors';

const DAY_SEC = 24 * 60 * 60;
const ACTION = ACTIONS.find(
  ({premium, durationsMin}) =>
    !premium && durationsMin.includes(2) && durationsMin.includes(3),
);
const TAKEN = breakOn('2027-01-11', 'taken', {actionId: ACTION.id});

const choose = (decision) => tap(`${decision} “${ACTION.title}”`, 'radio');

async function openReview(lists) {
  const store = await launchOnboarded();
  await importLists(store, lists);
  await renderApp(store);
  await tap('Review', 'tab');
  return store;
}

test('an empty week says so with a dash for its rate, and an earlier one can be read back', async () => {
  const earlier = breakOn('2027-01-10', 'a', {actionId: 'from-the-future'});
  await openReview({
    sessions: [earlier],
    feedback: [feedbackOn(earlier, {note: AWKWARD_TEXT})],
  });
  expect(screen.getByText('No breaks recorded this week.')).toBeVisible();
  expect(screen.getByTestId('completionRate')).toHaveTextContent(/^–/);
  expect(screen.getByRole('button', {name: 'Next week'})).toBeDisabled();

  await tap('Previous week');
  expect(screen.getByText('Mon 4 Jan – Sun 10 Jan 2027')).toBeVisible();
  expect(screen.getByTestId('completionRate')).toHaveTextContent(/^100%/);
  expect(
    screen.getByText(/not in this version \(from-the-future/),
  ).toBeVisible();
  await tap('Read back the breaks');
  expect(screen.getByText(/DROP TABLE/).props.children).toBe(AWKWARD_TEXT);
});

test('Pause, Shorten and Keep each change what is suggested', async () => {
  const store = await openReview({sessions: [TAKEN]});
  const offeredMinutes = () =>
    selectOffers(store.getState()).find(({action}) => action === ACTION)
      ?.minutes;
  await choose('Pause');
  expect(offeredMinutes()).toBeUndefined();
  expect(screen.getByText(/reminders until Sunday 17 January/)).toBeVisible();
  await choose('Shorten');
  expect(offeredMinutes()).toBe(2);
  await choose('Keep');
  expect(offeredMinutes()).toBe(3);
});

test('a choice made on Saturday holds through the next week', async () => {
  jest.setSystemTime(new Date('2027-01-16T10:00+01:00'));
  await openReview({sessions: [TAKEN]});
  await choose('Pause');
  expect(screen.getByText(/reminders until Sunday 24 January/)).toBeVisible();
  await wait(2 * DAY_SEC);
  await wait();
  expect(screen.getByText('Not taken this week')).toBeVisible();
  expect(screen.getByText(/reminders until Sunday 24 January/)).toBeVisible();
  expect(screen.queryByText(/Renew/)).toBeNull();
});

test('a weekday choice ends on Sunday, and one tap renews it', async () => {
  const store = await openReview();
  await act(() => store.dispatch(decide({[ACTION.id]: 'pause'})));
  await wait(5 * DAY_SEC);
  expect(selectDecisions(store.getState())).toEqual({});
  await tap('Renew last week’s choices');
  expect(selectDecisions(store.getState())).toEqual({[ACTION.id]: 'pause'});
  expect(screen.queryByText(/Renew/)).toBeNull();
});

test('in a busy week the least taken actions fold away, but never one with a hint', async () => {
  const times = (count, action, fields) =>
    Array.from({length: count}, (_, index) =>
      breakOn('2027-01-11', action.id + index, {
        actionId: action.id,
        ...fields,
      }),
    );
  await openReview({
    sessions: [
      ...ACTIONS.slice(0, 5).flatMap((action) => times(4, action)),
      ...times(3, ACTIONS[5], {status: 'endedEarly'}),
      ...times(1, ACTIONS[6]),
    ],
  });
  expect(screen.getByTestId('shorten-hint')).toBeVisible();
  expect(screen.queryByText(ACTIONS[6].title)).toBeNull();
  await tap('Show 1 more');
  expect(screen.getByText(ACTIONS[6].title)).toBeVisible();
});

test('a week that cannot be read is not called empty, and can be tried again', async () => {
  await openReview({sessions: [breakOn('2027-01-10', 'a')]});
  disk.failWhen = (sql) => sql.includes('BETWEEN');
  await tap('Previous week');
  expect(screen.queryByText(/No breaks/)).toBeNull();
  disk.failWrites(false);
  await tap('Try again');
  expect(screen.getByText('1 break')).toBeVisible();
});
