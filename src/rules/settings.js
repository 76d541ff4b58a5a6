import {
  ALL_MINUTES,
  GUIDANCE_MODES,
  SOUNDS,
  WIND_DOWN_SCRIPTS,
} from '../variables/enums.js';

const SETTINGS_VERSION = 1;

const oneOf = (values, initial) => ({
  initial,
  accepts: (value) => values.includes(value),
});
const flag = (initial) => oneOf([true, false], initial);

const FIELDS = {
  version: oneOf([SETTINGS_VERSION], SETTINGS_VERSION),
  disclaimerAccepted: flag(false),
  minutes: oneOf(ALL_MINUTES, 3),
  seated: flag(false),
  silence: flag(false),
  guidance: oneOf(GUIDANCE_MODES, 'text'),
  sound: oneOf(SOUNDS, 'none'),
  hapticsOn: flag(true),
  notificationsOn: flag(false),
  // Android reports "denied" before it has asked, so the app remembers asking.
  notificationsAsked: flag(false),
  lockedPhoneNoteSeen: flag(false),
  syncBreaks: flag(false),
  syncFeelings: flag(false),
  syncPlans: flag(false),
  healthGranted: flag(false),
  healthAsked: flag(false),
  windDownScript: oneOf(WIND_DOWN_SCRIPTS, 'dayEnd'),
  // Set while the wind-down's first step is open.
  windDownVisit: {
    initial: null,
    accepts: (visit) =>
      WIND_DOWN_SCRIPTS.includes(visit?.script) &&
      Number.isFinite(visit.seenAt),
  },
};

/** Checks stored settings field by field. A damaged or missing one gets its default. */
export const readSettings = (stored) =>
  Object.fromEntries(
    Object.entries(FIELDS).map(([name, {initial, accepts}]) => [
      name,
      accepts(stored?.[name]) ? stored[name] : initial,
    ]),
  );
