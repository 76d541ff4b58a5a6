/** In characters as a person counts them: an emoji is one. */
export const TEXT_LIMITS = {
  note: 280,
  barrier: 100,
  concern: 200,
  prediction: 200,
  observation: 500,
  question: 500,
};

/** Text follows a phone's text size up to 200%. */
export const MOST_TEXT_SCALE = 2;

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** How long a "worse" feeling counts against an action. */
export const RECENT_FEELINGS_MS = 28 * DAY_MS;

/** How long the wind-down's first step waits for the user to come back. */
export const WIND_DOWN_WAIT_MS = 30 * MINUTE_MS;
