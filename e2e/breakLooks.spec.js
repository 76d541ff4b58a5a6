import {tour} from './support/access.js';
import {expect} from './support/index.js';

const expectEssentialsInView = async (app) => {
  await expect(app.text('Stop if uncomfortable')).toBeInViewport({ratio: 1});
  await expect(app.button('End early')).toBeInViewport({ratio: 1});
  await expect(app.stepText).toBeInViewport();
};

tour('a suggested break', async (app, check) => {
  await app.launch();
  await app.button('Accept').waitFor();
  await check('onboarding');
  await app.press('Accept');
  await app.toggle('Seated');
  await app.choose('Desk');
  await check('now');
  await app.press('Suggest');
  await check('card');
  await app.press('Not this week');
  await app.button('Undo').waitFor();
  await app.press('See the steps');
  await check('card-steps');
  await app.findOffer('A longer breath out');
  await app.press('Start');
  await expectEssentialsInView(app);
  await app.skipSeconds(11);
  await check('player');
  await app.press('Back');
  await app.button('Carry on').waitFor();
  await check('player-leaving');
  await app.press('End it here');
  await app.choose('Interrupted');
  await check('feedback');
});

tour('the wind-down', async (app, check) => {
  await app.begin();
  await app.press('Wind down (3 min)');
  await app.control('checkbox', 'Done').waitFor();
  await check('wind-down');
  await app.choose('Silent');
  await app.press('Feel the trial pulse again');
  await check('wind-down-silent');
  await app.press('Start');
  for (const phase of ['Close', 'Release', 'Slow', 'Turn']) {
    await expect(app.page.getByTestId('phase')).toContainText(phase);
    await expectEssentialsInView(app);
    await check(`wind-down-${phase.toLowerCase()}`);
    await app.skipSeconds(45);
  }
  await app.button('Skip').waitFor();
  await check('wind-down-end');
});
