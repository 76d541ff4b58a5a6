export const SCREEN_BREAK = 'One-minute screen break';

export const timeField = (app) => app.page.getByLabel('Time', {exact: true});

/** From Settings, with the days left as Monday to Friday. */
export async function addReminder(app, title, time) {
  await app.press('Add a reminder');
  await app.press(title);
  await timeField(app).fill(time);
  await app.press('Save');
  await app.control('switch', title).waitFor();
}

/** The local scheduler's `pending` or `delivered` list. */
export const notifications = (app, list) =>
  app.page.evaluate((name) => globalThis.localNotifications[name](), list);
