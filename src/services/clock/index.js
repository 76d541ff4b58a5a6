import {getTimeZone} from 'react-native-localize';

/** The device's IANA zone. Hermes's own `Date` keeps the old one after travel. */
export const currentZone = () => getTimeZone();
