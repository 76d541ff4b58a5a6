/** Switches health access on in Settings, and stays there. */
export async function allowHealth(app) {
  await app.openTab('Settings');
  await app.toggle('Health access');
  await app.press('Allow');
  await app.button('Allow').waitFor({state: 'hidden'});
}

/** The row of the night that ended on a date. */
export const nightRow = (app, date) =>
  app.page.getByTestId(`night-${date}`).getByRole('button');

/** Sources, values and field names of MESSY_WEEK that nothing else would produce. */
export const HEALTH_MARKS =
  /Wristband|Bedside|rmssd|sdnn|asleepMin|heartRate|53\.2719|66\.1357|\b41\.7\b|\b88\.4\b/i;
