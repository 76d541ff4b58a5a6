import {write} from '../../database/connection';
import {
  deleteDecision,
  findDecisions,
  saveDecision,
} from '../../database/decisions';
import {weeksGoverned} from '../../rules/decisions';
import {noteDay} from '../app/thunks';
import {recordsChanged} from '../events';
import {undoChanged} from './slice';

/** Stores rows, deleting any whose decision is null. Resolves to the rows that would undo it. */
const replaceDecisions = (rows) => async (dispatch) => {
  const replaced = await write(async (db) => {
    const earlier = [];
    for (const row of rows) {
      const week = await findDecisions(db, row.weekStart);
      earlier.push({...row, decision: week[row.actionId] ?? null});
      await (row.decision
        ? saveDecision(db, {...row, updatedAt: Date.now()})
        : deleteDecision(db, row));
    }
    return earlier;
  });
  dispatch(recordsChanged(['decisions']));
  return replaced;
};

/** @param {Object<string, 'keep'|'shorten'|'pause'>} decisions by action id */
export const decide = (decisions) => (dispatch) => {
  const rows = weeksGoverned(dispatch(noteDay()).today).flatMap((weekStart) =>
    Object.entries(decisions).map(([actionId, decision]) => ({
      weekStart,
      actionId,
      decision,
    })),
  );
  return dispatch(replaceDecisions(rows));
};

export const setAside = (actionId) => async (dispatch) => {
  const rows = await dispatch(decide({[actionId]: 'pause'}));
  dispatch(undoChanged({actionId, rows}));
};

export const undoSetAside = () => async (dispatch, getState) => {
  await dispatch(replaceDecisions(getState().suggestion.undo.rows));
  dispatch(undoChanged(null));
};
