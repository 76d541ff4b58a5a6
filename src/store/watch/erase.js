import {write} from '../../database/connection';
import {deleteWatchRecords} from '../../database/watchRecords';
import {afterErasing, readLineage} from '../../rules/watch/lineage';
import {takeInbox} from '../../services/watchLink';
import {loadLineage, saveLineage} from '../../services/watchLink/lineage';
import {generationStarted} from './slice';
import {inTurn} from './turns';

export const startGeneration = () => (dispatch) =>
  inTurn(async () => {
    const stored = await loadLineage();
    if (stored !== null) {
      await saveLineage(afterErasing(readLineage(stored), Date.now()));
    }
    await takeInbox();
    // A report may have been taken in since the tables were emptied.
    await write(deleteWatchRecords);
    dispatch(generationStarted());
  });
