import {
  AlarmType,
  RepeatFrequency,
} from '@notifee/react-native/dist/types/Trigger';
import {IANAZone} from 'luxon';
import {Platform} from 'react-native';
import {getTimeZone} from 'react-native-localize';
import {DAY_MS, MINUTE_MS} from '../../src/variables/limits';

const WEEK_MS = 7 * DAY_MS;

const offsetMs = (atMs) =>
  IANAZone.create(getTimeZone()).offset(atMs) * MINUTE_MS;

/** The instants at which the clock reads `wallMs`: none if it is skipped, two if it is repeated. */
const instantsOf = (wallMs) =>
  [-DAY_MS, DAY_MS]
    .map((away) => wallMs - offsetMs(wallMs + away))
    .filter((atMs) => atMs + offsetMs(atMs) === wallMs);

/**
 * iOS matches clock fields, so a repeat ignores its start date. What it does
 * with a skipped or repeated time is not documented; this assumes the worst.
 */
function onIos({timestamp, repeatFrequency}) {
  const wallMs = Math.floor(timestamp / 1000) * 1000 + offsetMs(timestamp);
  const thisWeek = Math.floor((Date.now() - timestamp) / WEEK_MS);
  const weeks =
    repeatFrequency === RepeatFrequency.WEEKLY
      ? [0, 1, 2, 3].map((week) => thisWeek + week)
      : [0];
  return (
    weeks
      .flatMap((week) => instantsOf(wallMs + week * WEEK_MS))
      .find((atMs) => atMs > Date.now()) ?? Infinity
  );
}

/** Android repeats by adding milliseconds, and never fires an exact alarm that it does not allow. */
function onAndroid({timestamp, alarmManager}, {exactAllowed, slackMs}) {
  const weeks = Math.max(0, Math.floor((Date.now() - timestamp) / WEEK_MS) + 1);
  const atMs = timestamp + weeks * WEEK_MS;
  if (alarmManager.type < AlarmType.SET_EXACT) {
    return atMs + slackMs;
  }
  return exactAllowed ? atMs : Infinity;
}

/** When the system would next fire a trigger. */
export const nextFiring = Platform.OS === 'android' ? onAndroid : onIos;
