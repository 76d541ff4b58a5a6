import AsyncStorage from '@react-native-async-storage/async-storage';
import 'react-native-gesture-handler/jestSetup';
import {disk} from './disk';
import './standIns/account';
import './standIns/billing';
import './standIns/files';
import './standIns/health';
import './standIns/reminders';
import './standIns/sound';
import './standIns/watch';

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: require('./disk').openDatabaseAsync,
  defaultDatabaseDirectory: '/documents/SQLite',
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-localize', () => ({
  getTimeZone: jest.fn(),
  getLocales: () => [{languageTag: 'en-GB'}],
  uses24HourClock: () => true,
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => [
    {identifier: 'en-gb-x-rjs-local', language: 'en-GB'},
  ]),
  speak: jest.fn((text, {onStart}) => onStart()),
  stop: jest.fn(async () => {}),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// Metro takes this from source, where its worklets are still to be compiled.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
// The navigator reads a deprecated API, which would warn once in every file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// Each test starts on a new phone, on a Wednesday morning in Berlin.
beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date('2027-01-13T10:00:00+01:00')});
  require('react-native-localize').getTimeZone.mockReturnValue('Europe/Berlin');
  disk.insert();
  await AsyncStorage.clear();
});

afterEach(async () => {
  jest.clearAllTimers();
  await require('../src/database/connection').closeDatabase();
  disk.discard();
});
