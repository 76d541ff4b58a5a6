import {read, write} from '../../database/connection';
import {
  emptyTables,
  findErasureOwed,
  saveErasureOwed,
} from '../../database/erasure';
import {explain, Failure} from '../../rules/failure';
import {readSettings} from '../../rules/settings';
import {savePreferences} from '../../services/preferences';
import {noticeRaised} from '../app/slice';
import {dataErased, recordsChanged} from '../events';
import {endBreakEarly} from '../session/thunks';

const forgetSettings = () => (dispatch) => {
  dispatch(dataErased());
  return savePreferences(readSettings());
};

/** What follows the emptying of the tables, in order, as `[name, thunk creator]`. */
const partsOf = (domains) => [
  ['preferences', forgetSettings],
  ...Object.entries(domains)
    .filter(([, domain]) => domain.erase)
    .map(([name, domain]) => [name, domain.erase]),
];

/** A part that fails holds up no other, and stays owed for the next launch. */
const eraseParts =
  (names) =>
  async (dispatch, getState, {domains}) => {
    const parts = partsOf(domains).filter(([name]) => names.includes(name));
    let owed = parts.map(([name]) => name);
    for (const [name, erase] of parts) {
      try {
        await dispatch(erase());
        owed = owed.filter((other) => other !== name);
        await write((db) => saveErasureOwed(db, owed));
      } catch {
        dispatch(noticeRaised(explain(new Failure('data', 'unfinished'))));
      }
    }
  };

/** "Delete all data". What is still owed commits with the deletion, so a kill cannot lose it. */
export const eraseEverything =
  () =>
  async (dispatch, getState, {domains}) => {
    const names = partsOf(domains).map(([name]) => name);
    await dispatch(endBreakEarly());
    const tables = await write(async (db) => {
      const emptied = await emptyTables(db);
      await saveErasureOwed(db, names);
      return emptied;
    });
    await dispatch(eraseParts(names));
    dispatch(recordsChanged(tables));
  };

export const finishErasing = () => async (dispatch) =>
  dispatch(eraseParts(await read(findErasureOwed)));
