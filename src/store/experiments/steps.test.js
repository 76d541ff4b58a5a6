import {launchOnboarded, rows} from '../../../test/launch';
import {beginExperiment} from './list';
import {editExperiment} from './steps';

test('a field past its limit keeps its last stored text, and holds up no other', async () => {
  const {dispatch} = await launchOnboarded();
  dispatch(beginExperiment());
  await dispatch(editExperiment({concern: 'Short'}));
  await dispatch(editExperiment({concern: 'x'.repeat(201)}));
  await dispatch(editExperiment({barrier: 'Messages'}));
  expect(await rows('SELECT barrier, concern FROM experiments')).toEqual([
    {barrier: 'Messages', concern: 'Short'},
  ]);
});
