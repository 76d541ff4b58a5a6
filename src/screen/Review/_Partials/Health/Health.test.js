import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {Circle} from 'react-native-svg';
import {disk} from '../../../../../test/disk';
import {MESSY_WEEK} from '../../../../../test/healthSamples';
import {launchOnboarded} from '../../../../../test/launch';
import {renderApp, tap, wait} from '../../../../../test/renderApp';
import {healthReader, healthStore} from '../../../../../test/standIns/health';
import {setForeground} from '../../../../store/app/thunks';

const panel = () => screen.queryByTestId('health-panel');
const latest = () => screen.getByTestId('latest-night');
const metricsRead = () =>
  healthReader.readSamples.mock.calls.map(([metric]) => metric);
const REFUSED = Platform.select({
  ios: /No sleep or heart data in these four weeks/,
  android: /not allowed to read/,
});

async function openReview(phone) {
  Object.assign(healthStore, {samples: MESSY_WEEK}, phone);
  const store = await renderApp(await launchOnboarded());
  await tap('Review', 'tab');
  return store;
}

async function allow() {
  await tap('Show sleep and heart data');
  await tap('Allow');
  await wait();
}

async function openAllowed(phone) {
  const store = await openReview(phone);
  await allow();
  return store;
}

async function leaveAndReturn(store, meanwhile) {
  act(() => store.dispatch(setForeground(false)));
  Object.assign(healthStore, meanwhile);
  act(() => store.dispatch(setForeground(true)));
  await wait();
  await wait();
}

test('the health store is left alone until the explanation is accepted', async () => {
  await openReview();
  await tap('Show sleep and heart data');
  expect(screen.getByText(/never saved, exported or sent/)).toBeVisible();
  await tap('Not now');
  expect(panel()).toBeNull();
  Object.values(healthReader).forEach((call) =>
    expect(call).not.toHaveBeenCalled(),
  );
});

test('the panel shows the latest night, and names the others', async () => {
  await openAllowed();
  expect(latest()).toHaveTextContent(
    /Tue–Wed 13 Jan23:00 to 06:34.*Asleep7 h 17 min.*Deep1 h 13 min.*53 bpmHRV \(RMSSD\)41.7 ms/,
  );
  expect(
    screen.getByRole('button', {name: 'Sun–Mon, 7 h 30 min, In bed only'}),
  ).toBeVisible();
  expect(screen.getByTestId('night-2027-01-12')).toHaveTextContent(
    'Mon–TueNo data',
  );
  expect(panel()).not.toHaveTextContent(/Sample nights/);
});

test('trends draw a dot for each value and none for a gap, and say the same in words', async () => {
  await openAllowed();
  const trends = screen.getByTestId('health-trends');
  fireEvent(trends, 'layout', {nativeEvent: {layout: {width: 320}}});
  await wait();
  expect(trends.findAllByType(Circle)).toHaveLength(4);
  expect(
    screen.getByLabelText('HRV (SDNN) by date: 11 Jan, 88.4 ms'),
  ).toBeVisible();
});

test('heart rate is read only when a night is opened', async () => {
  await openAllowed();
  expect(metricsRead()).toEqual(['sleep', 'restingHeartRate', 'hrv']);
  await tap(/^Tue–Wed/);
  expect(screen.getByTestId('night-2027-01-13')).toHaveTextContent(
    /Fell asleep23:00Woke06:34.*Awake17 minREM1 h 30 min · 21%.*Lowest 50, highest 66 bpm.*Sleep source: Wristband/,
  );
  expect(
    screen.getByLabelText(
      'Light: 2 stretches between 23:00 and 06:34, the longest 2 h 34 min',
    ),
  ).toBeVisible();
});

test('the panel follows the week on show', async () => {
  await openAllowed({
    samples: {
      restingHeartRate: [
        {time: '2026-12-30T08:00Z', value: 61, source: 'Ring'},
      ],
    },
  });
  expect(panel()).toHaveTextContent(/Nothing was recorded in this week/);
  expect(latest()).toHaveTextContent(
    'AsleepNo dataStagesNo dataResting heart rateNo dataHRVNo data',
  );
  await tap('Previous week');
  await tap('Previous week');
  expect(latest()).toHaveTextContent(/Tue–Wed 30 Dec.*61 bpm/);
});

test('a refusal leaves a link to settings, and a grant made there brings the panel', async () => {
  const store = await openAllowed({answer: []});
  expect(panel()).toBeNull();
  expect(screen.getByText(REFUSED)).toBeVisible();
  await tap('Open health settings');
  expect(healthReader.openSettings).toHaveBeenCalled();
  await leaveAndReturn(store, {granted: ['sleep']});
  expect(latest()).toHaveTextContent(/7 h 17 min/);
});

test('with sleep alone granted, each heart figure says "No data", and Android says why', async () => {
  await openAllowed({answer: ['sleep']});
  expect(latest()).toHaveTextContent(
    /7 h 17 min.*Resting heart rateNo dataHRVNo data/,
  );
  expect(
    screen.queryAllByText(
      'Not shared with this app: resting heart rate, HRV, heart rate.',
    ),
  ).toHaveLength(Platform.select({ios: 0, android: 1}));
});

test('access revoked later takes the panel away', async () => {
  await leaveAndReturn(await openAllowed(), {granted: []});
  expect(panel()).toBeNull();
  expect(screen.getByText(REFUSED)).toBeVisible();
});

test.each([
  ['absent', /no health store/],
  ['outdated', /update Health Connect/],
])(
  'a health store that is %s is explained, with no prompt',
  async (store, line) => {
    await openAllowed({store});
    expect(screen.getByText(line)).toBeVisible();
    expect(healthReader.requestAccess).not.toHaveBeenCalled();
  },
);

test('a locked store is read again on return', async () => {
  const store = await openAllowed({failsWith: 'ERR_HEALTH_LOCKED'});
  expect(screen.getByText(/while the phone is locked/)).toBeVisible();
  await leaveAndReturn(store, {failsWith: null});
  expect(panel()).toBeVisible();
});

test('a failed read is tried again only on request', async () => {
  await openAllowed({failsWith: 'ERR_UNEXPECTED'});
  healthStore.failsWith = null;
  await wait(60);
  expect(screen.getByText('Your health data could not be read.')).toBeVisible();
  await tap('Try again');
  expect(panel()).toBeVisible();
});

test('a slow read holds up nothing else in Review', async () => {
  await openAllowed({answerAfterMs: 30_000});
  expect(screen.getByText('Reading your nights…')).toBeVisible();
  expect(screen.getByText('No breaks recorded this week.')).toBeVisible();
  await wait(30);
  expect(panel()).toBeVisible();
});

test('looking at nights changes nothing on disk but the two switches', async () => {
  const stored = async () =>
    JSON.stringify(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    );
  await openReview();
  const before = [disk.bytes(), await stored()];
  await allow();
  await tap(/^Tue–Wed/);
  const after = (await stored()).replace(
    /(health(Granted|Asked)\W+)true/g,
    '$1false',
  );
  expect(disk.bytes().equals(before[0])).toBe(true);
  expect(after).toBe(before[1]);
});
