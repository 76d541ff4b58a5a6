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
