import AsyncStorage from '@react-native-async-storage/async-storage';
import {Failure} from '../../rules/failure';

// Apart from the database and the settings, because "Delete all data" empties both.
const KEY = 'watchGeneration';

const failAs = (code) => (cause) => {
  throw new Failure('storage', code, {cause});
};

/** The stored text, unchecked. Null until a watch has been met. */
export const loadLineage = () =>
  AsyncStorage.getItem(KEY).catch(failAs('read'));

export const saveLineage = (lineage) =>
  AsyncStorage.setItem(KEY, JSON.stringify(lineage)).catch(failAs('write'));
