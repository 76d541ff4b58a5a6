/** A browser's `Date` follows the device's zone, and asking for its name would slow the launch. */
export const currentZone = () => 'system';
