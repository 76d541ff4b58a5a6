import {MESSY_WEEK} from '../../test/healthSamples.js';
import {allowHealth, nightRow} from './health.js';
import {exportFile, pickForImport} from './records.js';
import {addReminder, SCREEN_BREAK} from './reminders.js';
import {signIn} from './signIn.js';
import {unlock} from './unlock.js';

/** In all that is typed here and must stay on the device. */
export const PRIVATE = 'quokka';
export const QUESTION = 'My wrists ache';

async function takeBreaks(app) {
  await app.toggle('Seated');
  await app.choose('Desk');
  await app.press('Suggest');
  await app.press('Another');
  await app.press('Not this week');
  await app.press('Undo');
  await app.press('Start');
  await app.choose('Rain');
  await app.press('Pause');
  await app.press('Resume');
  await app.choose('Silent');
  await app.press('End early');
  await app.choose('Worse');
  await app.type('Note', `${PRIVATE} note`);
  await app.press('Save');

  await app.press('Wind down (3 min)');
  await app.activate(app.control('checkbox', 'Done'));
  await app.press('Start');
  await app.timer.waitFor();
  await app.skipSeconds(180);
  await app.press('Skip');
}

async function runExperiment(app) {
  await app.openTab('Experiments');
  await app.press('New experiment');
  await app.choose('Unfinished tasks');
  for (const field of ['Concern', 'Prediction']) {
    await app.press('Next');
    await app.type(field, `${PRIVATE} ${field}`);
  }
  for (const button of ['Next', 'Start', 'End early', 'Skip']) {
    await app.press(button);
  }
  await app.choose('No change');
  await app.type('Note', `${PRIVATE} observation`);
  await app.press('Save');
}

async function setThingsUp(app) {
  await allowHealth(app);
  await app.toggle('Notifications');
  await addReminder(app, SCREEN_BREAK, '16:00');
  for (const name of [
    'Sync breaks',
    'Sync feelings',
    'Sync plans',
    'Sample watch',
  ]) {
    await app.toggle(name);
  }
  for (const button of ['1-min screen break', 'End on the watch', 'Better']) {
    await app.press(button);
  }
  await app.openTab('Now');
  await app.press("Pause today's plan");
  await app.press('No time');
}

async function reviewTheWeek(app) {
  await app.openTab('Review');
  await app.press('Read back the breaks');
  await app.text(`${PRIVATE} note`).waitFor();
  await app.activate(app.page.getByRole('radio', {name: 'Shorten'}).first());
  await app.activate(nightRow(app, '2027-01-13'));
  await app.text('Wristband').waitFor();
}

async function askAi(app) {
  await app.openTab('Now');
  await app.press('Suggest');
  await app.press('Ask AI');
  await app.type('Question', `${PRIVATE} question that is never sent`);
  await signIn(app);
  await app.type('Question', QUESTION);
  await app.page.getByTestId('ai-payload').getByText(QUESTION).waitFor();
  await app.press('Send');
  await app.text('Suggested for you').waitFor();
  await app.press('Back');
}

/** One user's way through every feature, from onboarding to "Delete all data". */
export async function visitEveryFeature(app) {
  await app.begin({
    standIns: {health: {permission: 'granted', samples: MESSY_WEEK}},
  });
  for (const visit of [
    unlock,
    takeBreaks,
    runExperiment,
    setThingsUp,
    reviewTheWeek,
    askAi,
  ]) {
    await visit(app);
  }
  await pickForImport(app, (await exportFile(app)).text);
  await app.text('nothing has changed').waitFor();
  await app.openTab('Experiments');
  await app.press(`Delete: ${PRIVATE} Concern`);
  await app.press('Delete');
  await app.openTab('Settings');
  await app.press('Delete all data');
  await app.press('Delete everything');
}
