import {getTimeZone} from 'react-native-localize';
import {setVisible} from '../launchNotified';
import {appStore} from '../standIns/billing';
import {healthStore} from '../standIns/health';
import {notificationCentre} from '../standIns/notificationCentre';
import {watch} from '../standIns/watch';

const ZONES = ['Europe/Berlin', 'America/Havana', 'Pacific/Chatham'];
const HOUR_SEC = 3600;

const moveClock = ({pick}) =>
  jest.setSystemTime(
    Date.now() +
      1000 * pick([-30 * HOUR_SEC, -45, 100, 5 * HOUR_SEC, 80 * HOUR_SEC]),
  );

/** Something that the user does in the system's settings, and so outside the app. */
const whileAway = (change) => async (walk) => {
  await setVisible(walk.store, false);
  await change(walk);
  await setVisible(walk.store, true);
};

const wait = ({pick}) => notificationCentre.run(pick([1, 4]));

/** What happens to the app, on any screen. */
export const WORLD_MOVES = [
  wait,
  moveClock,
  (walk) => walk.restart(walk.pick([0, 50, 9 * HOUR_SEC])),
  whileAway(wait),
  whileAway(moveClock),
  whileAway(({pick}) => getTimeZone.mockReturnValue(pick(ZONES))),
  whileAway(({pick}) => {
    notificationCentre.permission = pick(['granted', 'granted', 'denied']);
    notificationCentre.exactAllowed = pick([true, false]);
    healthStore.granted = pick([[], ['sleep']]);
  }),
  ({pick}) => appStore.announce(pick(['owned', 'none'])),
  ({pick}) => {
    watch.inReach = pick([true, true, false]);
    watch.finishBreak({feeling: pick(['better', null])});
  },
];
