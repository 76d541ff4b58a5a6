import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import {DateTime} from 'luxon';
import {Platform} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import {disk} from '../../../test/disk';
import {kill} from '../../../test/launch';
import {
  launchNotified,
  perform,
  quit,
  setVisible,
} from '../../../test/launchNotified';
import {notificationCentre as centre} from '../../../test/standIns/notificationCentre';
import {ACTIONS} from '../../content/catalogue';
import {WEEKDAYS} from '../../rules/reminders/limits';
import {startUp} from '../startUp';
import {decide} from '../suggestion/decisions';
import {removeReminder, setReminder} from './edit';
import {pausePlan, resumePlan} from './planPause';
import {switchNotifications} from './thunks';

const HALF_HOUR_SEC = 1800;
const FOUR_WEEKS = 28 * 48;
const wallClock = (moment) => moment.toISO().slice(0, 16);

// A day on which the clocks change: by an hour, at midnight, by half an hour, or not at all.
const aPlace = fc.constantFrom(
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['America/New_York', '2027-11-07'],
  ['America/Santiago', '2027-04-03'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Asia/Kolkata', '2027-12-31'],
);
const anAction = fc.constantFrom(
  ...ACTIONS.filter(({premium}) => !premium)
    .slice(-3)
    .map(({id}) => id),
);
const mostlyTrue = fc.constantFrom(true, true, true, false);

const aReminderStep = fc
  .record({
    actionId: anAction,
    enabled: mostlyTrue,
    time: fc.constantFrom('00:00', '01:30', '02:00', '02:30', '17:00', '23:30'),
    weekdays: fc.oneof(
      fc.constant(WEEKDAYS),
      fc.subarray(WEEKDAYS, {minLength: 1}),
    ),
  })
  .map((reminder) => ['set', reminder]);
const aStep = fc.oneof(
  aReminderStep,
  fc.constantFrom(['pause'], ['pause'], ['resume']),
  fc.tuple(fc.constantFrom('remove', 'pauseWeek', 'keep'), anAction),
  fc.tuple(fc.constant('switch'), mostlyTrue),
);

const deciding = (decision) => (model, now, actionId) => {
  for (const moment of [now, now.plus({days: 2})]) {
    model.decisions[`${actionId} ${moment.weekNumber}`] = decision;
  }
  return decide({[actionId]: decision});
};

// A step gives the app's thunk, and notes in the model what the user now expects.
const STEPS = {
  set(model, now, reminder) {
    model.reminders[reminder.actionId] = reminder;
    return setReminder(reminder);
  },
  remove(model, now, actionId) {
    delete model.reminders[actionId];
    return removeReminder(actionId);
  },
  pause(model, now) {
    model.pausedDay = now.toISODate();
    return pausePlan('time');
  },
  resume(model) {
    model.pausedDay = null;
    return resumePlan();
  },
  switch(model, now, on) {
    model.on = on;
    return switchNotifications(on);
  },
  pauseWeek: deciding('pause'),
  keep: deciding('keep'),
};

/** Watches the wall clock: a reminder is due when the clock first reaches or passes its time. */
function dueWithin(halfHours, model, now) {
  return Array.from({length: halfHours}).flatMap((_, index) => {
    // Steps happen ten minutes after the half hours on which reminders fall.
    const moment = now.plus({minutes: 20 + 30 * index});
    const before = model.reached;
    model.reached = [before, wallClock(moment)].sort()[1];
    return Object.values(model.reminders)
      .filter(
        ({actionId, enabled, time, weekdays}) =>
          model.on &&
          enabled &&
          weekdays.includes(moment.weekday) &&
          `${moment.toISODate()}T${time}` > before &&
          `${moment.toISODate()}T${time}` <= model.reached &&
          model.pausedDay !== moment.toISODate() &&
          model.decisions[`${actionId} ${moment.weekNumber}`] !== 'pause',
      )
      .map(({actionId, time}) => {
        // A skipped time is read on the clock as it stood before the jump.
        const skipped = !wallClock(moment).endsWith(time);
        const {offset} = moment.minus({minutes: Number(skipped)});
        const wallMs = Date.parse(`${moment.toISODate()}T${time}Z`);
        return [actionId, new Date(wallMs - offset * 60_000).toISOString()];
      });
  });
}

test('over edits, pauses, daylight saving and four weeks unopened, each reminder comes once and on time', () =>
  fc.assert(
    fc.asyncProperty(
      aPlace,
      fc.constantFrom(1, 3, 12, 26),
      fc.array(aReminderStep, {minLength: 2, maxLength: 3}),
      fc.array(fc.tuple(aStep, fc.constantFrom(0, 0, 12, 48, 108)), {
        minLength: 2,
        maxLength: 6,
      }),
      async ([zone, changeDay], daysBefore, reminders, steps) => {
        await kill();
        disk.discard();
        disk.insert();
        centre.reset();
        jest.clearAllMocks();
        await AsyncStorage.clear();
        getTimeZone.mockReturnValue(zone);
        const start = DateTime.fromISO(`${changeDay}T10:10`, {zone}).minus({
          days: daysBefore,
        });
        jest.setSystemTime(start.toMillis());

        const now = () => DateTime.now().setZone(zone);
        const reached = wallClock(start);
        const model = {on: true, reminders: {}, decisions: {}, reached};
        const expected = [];
        let store = await launchNotified();
        async function stayAway(halfHours) {
          store = await quit();
          expected.push(...dueWithin(halfHours, model, now()));
          await centre.run(halfHours * HALF_HOUR_SEC);
        }

        for (const [[name, value], halfHours] of [
          ...reminders.map((step) => [step, 0]),
          ...steps,
        ]) {
          await setVisible(store, true);
          await perform(store, startUp());
          await perform(store, STEPS[name](model, now(), value));
          if (halfHours > 0) {
            await stayAway(halfHours);
          }
        }
        await stayAway(FOUR_WEEKS);

        expect(
          centre.alerts
            .map(({actionId, atMs}) => [actionId, new Date(atMs).toISOString()])
            .sort(),
        ).toEqual(expected.sort());
      },
    ),
    // On Android every delivery replans, so a run costs more.
    {numRuns: Platform.select({ios: 50, android: 12})},
  ));
