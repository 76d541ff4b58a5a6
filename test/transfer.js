import {exportRecords, importRecords} from '../src/store/data/transfer';
import {pass} from './launch';
import {exportOf} from './records';
import {files} from './standIns/files';

/** Imports a file with these lists. Resolves to the outcome. */
export async function importLists(store, lists) {
  files.offer(exportOf(lists));
  const outcome = await store.dispatch(importRecords());
  await pass();
  return outcome;
}

/** What an export hands to the share sheet, parsed. */
export async function exported(store) {
  await store.dispatch(exportRecords());
  return JSON.parse(files.shared.at(-1));
}
