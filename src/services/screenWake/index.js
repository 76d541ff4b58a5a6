import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import pLimit from 'p-limit';

const TAG = 'break';
const inTurn = pLimit(1);

/** The system may refuse, as in a battery saver. The break's clock is right either way. */
export const keepScreenAwake = (awake) =>
  inTurn(awake ? activateKeepAwakeAsync : deactivateKeepAwake, TAG).catch(
    () => {},
  );
