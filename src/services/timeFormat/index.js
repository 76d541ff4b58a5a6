import {DateTime} from 'luxon';
import {uses24HourClock} from 'react-native-localize';

/** A wall-clock time, HH:mm, as the device's own clock would show it. */
export const showTime = (time) =>
  uses24HourClock()
    ? time
    : DateTime.fromISO(time, {zone: 'utc'}).toFormat('h:mm a');
