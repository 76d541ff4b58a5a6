import {uses24HourClock} from 'react-native-localize';

/** Whether the device writes 13:00 and not 1:00 PM. */
export const uses24Hours = () => uses24HourClock();
