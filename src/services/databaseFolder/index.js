import {mkdir} from '@dr.pogodin/react-native-fs';
import {defaultDatabaseDirectory} from 'expo-sqlite';

/** Makes the folder, left out of iCloud backup. On Android the manifest does that. */
export const claimDatabaseFolder = () =>
  mkdir(defaultDatabaseDirectory, {NSURLIsExcludedFromBackupKey: true});
