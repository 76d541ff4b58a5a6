import {disk} from '../../test/disk';
import {pass} from '../../test/launch';
import {watch} from '../../test/standIns/watch';
import {createWalk} from '../../test/walk';
import {USER_MOVES} from '../../test/walk/userMoves';
import {WORLD_MOVES} from '../../test/walk/worldMoves';
import {Failure} from '../rules/failure';
import {isActive} from '../rules/sessionClock';
import {selectFlowScreen} from './app/flow';

const STEPS = 10_000;
const MISHAPS = ['full disk', 'kill', ...Array(14).fill(null)];

/** Takes one move. A kill cuts it off: no statement reaches the disk after a chosen one. */
async function step(walk) {
  const {pick} = walk;
  const userMoves = USER_MOVES[selectFlowScreen(walk.state())];
  const move = pick(pick([userMoves, userMoves, WORLD_MOVES]));
  const mishap = pick(MISHAPS);
  let statementsLeft = pick([0, 1, 2, 3, 4, 6, 9, 14]);
  disk.failWrites(mishap === 'full disk');
  if (mishap === 'kill') {
    disk.failWhen = () => statementsLeft-- <= 0;
  }
  try {
    await move(walk);
  } catch (error) {
    if (!(error instanceof Failure) || (error.cause && !mishap)) {
      throw error;
    }
  }
  await pass();
  disk.failWrites(false);
  if (mishap === 'kill') {
    await walk.restart();
  }
}

test('a long random walk loses nothing confirmed and reaches no forbidden state', async () => {
  const walk = createWalk();
  const visited = new Set();
  watch.paired = true;
  await walk.restart();
  for (let count = 0; count < STEPS; count++) {
    expect({count, faults: await walk.findFaults()}).toEqual({
      count,
      faults: [],
    });
    for (const {id, status, actualSec, source} of walk.stored.sessions) {
      walk.note(
        'sessions',
        {id},
        isActive({status}) ? {id} : {status, actualSec},
      );
      visited.add(status).add(source);
    }
    walk.stored.experiments.forEach(({state}) => visited.add(state));
    await step(walk);
  }
  expect([...visited].sort().join(' ')).toBe(
    'completed draft endedEarly observed paused phone running skippedReflection watch',
  );
}, 900_000);
