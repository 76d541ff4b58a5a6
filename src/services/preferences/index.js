import AsyncStorage from '@react-native-async-storage/async-storage';
import {createPersistoid, getStoredState} from 'redux-persist';
import {Failure} from '../../rules/failure';

// Called for the whole text and again for each field, so damage stays in its field.
function deserialize(text) {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

const PLACE = {key: 'settings', storage: AsyncStorage, deserialize};

/** The stored settings, unchecked. Rejects if they exist but cannot be reached. */
export const loadPreferences = () =>
  getStoredState(PLACE).catch((cause) => {
    throw new Failure('storage', 'open', {cause});
  });

export function savePreferences(settings) {
  const writer = createPersistoid({
    ...PLACE,
    writeFailHandler(cause) {
      throw new Failure('storage', 'settings', {cause});
    },
  });
  writer.update(settings);
  return writer.flush();
}
