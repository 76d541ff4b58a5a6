import {discardExport} from '../../services/exportFile';
import {recordsChanged} from '../events';
import {finishErasing} from './erase';

/** Goes up with each commit, which tells a screen of records to read them again. */
export const selectRevision = (state) => state.data.revision;

const dropCachedExport = () => () => discardExport();

export default {
  reducer: (state = {revision: 0}, action) =>
    recordsChanged.match(action) ? {revision: state.revision + 1} : state,
  restore: finishErasing,
  resume: dropCachedExport,
  erase: dropCachedExport,
};
