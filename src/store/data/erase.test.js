import {unlink} from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {deactivateKeepAwake} from 'expo-keep-awake';
import {disk} from '../../../test/disk';
import sample from '../../../test/fixtures/export-v1.json';
import {launchOnboarded, pass, relaunch, rows} from '../../../test/launch';
import {NO_RECORDS} from '../../../test/records';
import {files} from '../../../test/standIns/files';
import {exported, importLists} from '../../../test/transfer';
import {write} from '../../database/connection';
import {readSettings} from '../../rules/settings';
import {startBreak} from '../session/thunks';
import {changeSettings} from '../settings/thunks';
import {eraseEverything} from './erase';

let store;
beforeEach(async () => {
  store = await launchOnboarded({seated: true});
  await importLists(store, sample);
  await exported(store);
});

test('records, settings and the cached export go, and stay gone', async () => {
  await store.dispatch(eraseEverything());
  expect(store.getState().settings).toEqual(readSettings());
  expect(store.getState().app.notice).toBeNull();
  expect(files.under('/caches')).toEqual([]);
  store = await relaunch();
  expect(store.getState().settings).toEqual(readSettings());
  expect(await exported(store)).toMatchObject(NO_RECORDS);
});

test('no deleted text stays in the bytes of the database or its journal', async () => {
  const texts = [sample.feedback[0].note, sample.experiments[0].concern];
  const onDisk = () => texts.filter((text) => disk.bytes().includes(text));
  expect(onDisk()).toEqual(texts);
  await store.dispatch(eraseEverything());
  expect(onDisk()).toEqual([]);
});

test('a table that a later migration adds is emptied too', async () => {
  await write((db) =>
    db.execAsync(`CREATE TABLE later (sessionId TEXT REFERENCES sessions);
      INSERT INTO later SELECT id FROM sessions`),
  );
  await store.dispatch(eraseEverything());
  expect(await rows('SELECT * FROM later')).toEqual([]);
});

test('what is stored beside the settings, such as a receipt, stays', async () => {
  await AsyncStorage.setItem('beside', 'kept');
  await store.dispatch(eraseEverything());
  expect(await AsyncStorage.getItem('beside')).toBe('kept');
});

test('a break under way stops and leaves no record', async () => {
  await store.dispatch(startBreak({actionId: 'screen-break', minutes: 1}));
  await pass(10);
  await store.dispatch(eraseEverything());
  await pass(120);
  expect(store.getState().session.current).toBeNull();
  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(await rows('SELECT * FROM sessions')).toEqual([]);
});

test('killed halfway, it finishes at the next launch', async () => {
  AsyncStorage.setItem.mockReturnValueOnce(new Promise(() => {}));
  store.dispatch(eraseEverything());
  await pass();
  expect(await AsyncStorage.getItem('persist:settings')).toContain(
    '"seated":"true"',
  );
  store = await relaunch();
  expect(store.getState().settings).toEqual(readSettings());
  expect(await exported(store)).toMatchObject(NO_RECORDS);
});

test('a part that fails is reported, and its retry takes nothing made since', async () => {
  unlink.mockRejectedValueOnce(new Error('busy'));
  await store.dispatch(eraseEverything());
  expect(store.getState().app.notice.key).toBe('data.failure.unfinished');
  const owed = () => rows(`SELECT value FROM marks WHERE name = 'erasureOwed'`);
  expect(await owed()).toEqual([{value: 'data'}]);

  await store.dispatch(changeSettings({disclaimerAccepted: true}));
  await importLists(store, sample);
  store = await relaunch();
  expect(await owed()).toEqual([]);
  expect(store.getState().settings.disclaimerAccepted).toBe(true);
  expect(await exported(store)).toEqual(sample);
});

test('if the records cannot be deleted, it says so and changes nothing', async () => {
  disk.failWrites();
  await expect(store.dispatch(eraseEverything())).rejects.toThrow(
    'storage.failure.write',
  );
  expect(store.getState().settings.seated).toBe(true);
  expect(await exported(store)).toEqual(sample);
});
