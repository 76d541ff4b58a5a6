import {findAllRecords} from '../../database/allRecords';
import {read, write} from '../../database/connection';
import {mergeRecords} from '../../database/mergeRecords';
import {Failure} from '../../rules/failure';
import {handOverExport} from '../../services/exportFile';
import {pickText} from '../../services/filePicker';
import {noteDay} from '../app/thunks';
import {recordsChanged} from '../events';

const IMPORT_LIMIT_MB = 50;

// Opening Settings should not wait for zod.
const loadFormat = () => import('../../rules/exportFormat');

const failAs = (code) => (cause) => {
  throw cause instanceof Failure ? cause : new Failure('data', code, {cause});
};

function checkSize(bytes) {
  if (bytes > IMPORT_LIMIT_MB * 1024 * 1024) {
    const values = {megabytes: IMPORT_LIMIT_MB};
    throw new Failure('data', 'tooLarge', {values});
  }
}

export const exportRecords = () => async (dispatch) => {
  const {nowMs, today} = dispatch(noteDay());
  const [records, {writeExport}] = await Promise.all([
    read(findAllRecords),
    loadFormat(),
  ]);
  await handOverExport(
    `workday-break-${today}.json`,
    writeExport(records, nowMs),
  ).catch(failAs('notExported'));
};

/** Resolves to the outcome of `mergeRecords`, or to null if the user picks no file. */
export const importRecords = () => async (dispatch) => {
  const [text, {readExport}] = await Promise.all([
    pickText(checkSize).catch(failAs('unreadable')),
    loadFormat(),
  ]);
  if (text === null) {
    return null;
  }
  const records = readExport(text);
  const outcome = await write((db) => mergeRecords(db, records));
  dispatch(recordsChanged(Object.keys(records)));
  return outcome;
};
