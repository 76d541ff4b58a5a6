/** Buys the unlock as a user does. Starts on any tab and ends on Now. */
export async function unlock(app) {
  await app.openTab('Now');
  await app.choose('15 min');
  await app.press('Unlock');
  await app.press('Continue');
  await app.control('radio', '15 min').waitFor();
}
