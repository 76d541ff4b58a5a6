import fc from 'fast-check';
import {read} from '../../src/database/connection';
import {KEYS} from '../../src/database/mergeRows';
import {localDayOf} from '../../src/rules/calendar';
import {currentZone} from '../../src/services/clock';
import {registerBackgroundWork} from '../../src/store/reminders/background';
import {relaunch} from '../launch';
import {FORBIDDEN, matches} from './forbidden';

const readTables = () =>
  read(async (db) => {
    const tables = {};
    for (const name of Object.keys(KEYS)) {
      tables[name] = await db.getAllAsync(
        `SELECT * FROM ${name} ORDER BY rowid`,
      );
    }
    return tables;
  });

const nameOf = (table, key) => `${table} ${JSON.stringify(key)}`;

/** The app, a seeded source of choices, and a ledger of what the app has confirmed. */
export function createWalk() {
  const [numbers] = fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), 1);
  const walk = {
    confirmed: new Map(),
    pick: (options) => options[numbers.next().value % options.length],
    state: () => walk.store.getState(),
    dispatch: (thunk) => walk.store.dispatch(thunk),
    today: () => localDayOf(Date.now(), currentZone()),

    async restart(secondsLater) {
      jest.clearAllMocks();
      walk.store = await relaunch(secondsLater);
      registerBackgroundWork(walk.store);
    },

    /** From now on the row with this key has these fields. With null, it does not exist. */
    note: (table, key, fields) =>
      walk.confirmed.set(nameOf(table, key), {table, key, fields}),

    /** A thunk that succeeds confirms its rows. One that fails promises nothing either way. */
    async confirm(thunk, table, keyOrKeys, fields) {
      const keys = [keyOrKeys].flat();
      keys.forEach((key) => walk.confirmed.delete(nameOf(table, key)));
      await walk.dispatch(thunk);
      keys.forEach((key) => walk.note(table, key, fields));
    },

    async findFaults() {
      walk.stored = await readTables();
      const broken = [...walk.confirmed].filter(([, {table, key, fields}]) => {
        const row = walk.stored[table].find((each) => matches(each, key));
        return fields ? !matches(row, fields) : row;
      });
      const reached = Object.entries(FORBIDDEN).filter(([, isSo]) =>
        isSo(walk.stored, walk.state()),
      );
      return [...broken, ...reached].map(([name]) => name);
    },
  };
  return walk;
}
