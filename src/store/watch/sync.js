import {write} from '../../database/connection';
import {
  clearReceipts,
  queueReceipts,
  queueSnapshot,
} from '../../database/watchQueue';
import {mergeWatchRecords} from '../../database/watchRecords';
import {countKeptAside, keepAside} from '../../database/watchSetAside';
import {afterHolding, overtake, readLineage} from '../../rules/watch/lineage';
import {compareStates} from '../../rules/watch/protocol';
import {sortInbox} from '../../rules/watch/report';
import {stateMessage} from '../../rules/watch/state';
import {sendToWatch, takeInbox} from '../../services/watchLink';
import {loadLineage, saveLineage} from '../../services/watchLink/lineage';
import {DAY_MS} from '../../variables/limits';
import {selectToday} from '../app/slice';
import {recordsChanged} from '../events';
import {linkNoted} from './slice';
import {inTurn} from './turns';

const UNREADABLE_SHOWN_MS = 7 * DAY_MS;

const selectSync = ({settings}) => ({
  breaks: settings.syncBreaks,
  feelings: settings.syncFeelings,
  plans: settings.syncPlans,
});

async function reviseLineage(revise) {
  const stored = await loadLineage();
  const lineage = revise(readLineage(stored));
  if (JSON.stringify(lineage) !== stored) {
    await saveLineage(lineage);
  }
  return lineage;
}

/** Records commit together with their receipts. Resolves to what is queued for the watch. */
const commit = (inbox) => async (dispatch, getState) => {
  const clock = {nowMs: Date.now(), today: selectToday(getState())};
  const {tables, unreadable, ...queue} = await write(async (db) => {
    await keepAside(db, inbox.unreadable, clock.nowMs);
    return {
      unreadable: await countKeptAside(db, clock.nowMs - UNREADABLE_SHOWN_MS),
      tables: await mergeWatchRecords(db, inbox),
      received: await queueReceipts(db, inbox.receipts),
      snapshot: await queueSnapshot(db, selectSync(getState()), clock),
    };
  });
  dispatch(linkNoted({unreadable}));
  if (tables.length > 0) {
    dispatch(recordsChanged(tables));
  }
  return queue;
};

const exchange =
  ({unasked}) =>
  (dispatch, getState) =>
    inTurn(async () => {
      const {generation} = readLineage(await loadLineage());
      const texts = await takeInbox();
      const inbox = sortInbox(texts, {
        generation,
        sync: selectSync(getState()),
      });
      const {reports, breaks, feelings} = inbox;
      // Before the commit, so that a kill cannot leave a record that a deletion would miss.
      await reviseLineage((old) => afterHolding(old, [...breaks, ...feelings]));
      const {snapshot, received} = await dispatch(commit(inbox));
      const lineage = await reviseLineage((old) =>
        overtake(old, snapshot.stateAt, reports),
      );

      const state = stateMessage({lineage, snapshot, received}, Date.now());
      const owesReceipts = received.length > 0;
      // The watch answers every state, so answering every report would never end.
      const isDue =
        unasked ||
        owesReceipts ||
        reports.some((report) => compareStates(report, state) !== 0);
      if (isDue && (await sendToWatch(JSON.stringify(state))) && owesReceipts) {
        await write(clearReceipts);
      }
    });

/** Takes in the inbox and sends the phone's state, which makes the watch report. */
export const tellWatch = () => exchange({unasked: true});

/** Takes in the inbox, and answers if the watch has anything to learn. */
export const answerWatch = () => exchange({unasked: false});
