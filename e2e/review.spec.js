import {breakOn, exportOf, feedbackOn, historyOf} from '../test/records.js';
import {tour} from './support/access.js';
import {expect, test} from './support/index.js';
import {importFile} from './support/records.js';

test('check 10: three breaks ended early bring the shorten hint, and no streak', async ({
  app,
  page,
}) => {
  const hint = page.getByTestId('shorten-hint');
  await app.begin();
  for (const count of [1, 2, 3]) {
    await expect(hint).toHaveCount(0);
    await app.openTab('Now');
    await app.press('Wind down (3 min)');
    await app.press('Start');
    await app.press('End early');
    await app.choose('No time');
    await app.press('Save');
    await app.openTab('Review');
    await expect(app.text(`0 completed, ${count} ended early`)).toBeVisible();
    await app.skipSeconds(24 * 60 * 60);
  }
  await expect(hint).toContainText('3 times out of 3');
  await expect(hint).toContainText('No time (3)');
  await expect(page.locator('body')).not.toContainText(
    /streak|in a row|consecutive/i,
  );
});

tour('the weekly review', async (app, check) => {
  const history = historyOf(14, '2027-01-12', ['screen-break']);
  const cutShort = ['a', 'b', 'c'].map((id) =>
    breakOn('2027-01-11', id, {
      actionId: 'wind-down',
      plannedMin: 3,
      status: 'endedEarly',
    }),
  );
  await app.begin();
  await app.openTab('Review');
  await app.text('No breaks recorded this week.').waitFor();
  await check('review-empty');
  await importFile(
    app,
    exportOf({
      ...history,
      sessions: [...history.sessions, ...cutShort],
      feedback: [
        ...history.feedback,
        feedbackOn(cutShort[0], {earlyReason: 'uncomfortable'}),
      ],
      decisions: [
        {
          actionId: 'screen-break',
          weekStart: '2027-01-04',
          decision: 'pause',
          updatedAt: '2027-01-05T08:00:00Z',
        },
      ],
    }),
  );
  await app.openTab('Review');
  await app.text('17 breaks').waitFor();
  await check('review');
  await app.page.getByRole('radio', {name: 'Shorten'}).last().click();
  await app.text('This has one length').scrollIntoViewIfNeeded();
  await check('review-decisions');
  await app.press('Read back the breaks');
  await app.text('Tuesday 12 January').scrollIntoViewIfNeeded();
  await check('review-breaks');
});
