import {IANAZone} from 'luxon';
import {getTimeZone} from 'react-native-localize';

/** The device's zone, for Luxon. By name, since Hermes's own `Date` keeps the old one after travel. */
export function currentZone() {
  const name = getTimeZone();
  // Hermes on iOS has refused some real names, Asia/Kolkata among them.
  return IANAZone.create(name).isValid ? name : 'system';
}
