import {readFile, writeFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {disk} from '../../../test/disk';
import sample from '../../../test/fixtures/export-v1.json';
import {launchOnboarded, pass, relaunch} from '../../../test/launch';
import {breakOn, experimentOn, feedbackOn} from '../../../test/records';
import {files} from '../../../test/standIns/files';
import {exported, importLists} from '../../../test/transfer';
import {selectUnlocked} from '../billing/slice';
import {removeExperiment} from '../experiments/list';
import {selectSession} from '../session/selectors';
import {startBreak} from '../session/thunks';
import {selectDecisions} from '../suggestion/selectors';
import {exportRecords, importRecords} from './transfer';

const LATER = '2027-01-14T00:00:00.000Z';
const EARLIER = '2027-01-01T00:00:00.000Z';

let store;
beforeEach(async () => {
  store = await launchOnboarded();
});

describe('export', () => {
  test('the cache holds only the newest file, and none after the next launch', async () => {
    await exported(store);
    await pass(24 * 60 * 60);
    await exported(store);
    expect(files.under('/caches')).toEqual([
      '/caches/export/workday-break-2027-01-14.json',
    ]);
    await relaunch();
    expect(files.under('/caches')).toEqual([]);
  });

  test('a cancelled share is not an error', async () => {
    files.shareCancelled = true;
    await expect(store.dispatch(exportRecords())).resolves.toBeUndefined();
  });

  test('a file that cannot be written is explained', async () => {
    writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(exported(store)).rejects.toThrow('data.failure.notExported');
  });
});

describe('import', () => {
  test('every record comes in, takes effect and goes out again as it was', async () => {
    expect(await importLists(store, sample)).toEqual({changed: 7, leftOut: {}});
    expect(selectDecisions(store.getState())).toEqual({
      'screen-break': 'pause',
    });
    expect(await exported(store)).toEqual(sample);
    expect(selectSession((await relaunch()).getState())).toBeNull();
  });

  test('the second time changes nothing', async () => {
    await importLists(store, sample);
    expect(await importLists(store, sample)).toEqual({changed: 0, leftOut: {}});
    expect(await exported(store)).toEqual(sample);
  });

  test('it never grants the unlock or changes a setting', async () => {
    const {settings} = store.getState();
    const claims = {unlocked: true, healthGranted: true, seated: true};
    await importLists(store, {...sample, ...claims, settings: claims});
    const state = (await relaunch()).getState();
    expect([selectUnlocked(state), state.settings]).toEqual([false, settings]);
  });

  test.each([
    ['newer', LATER, 'worse'],
    ['older', EARLIER, 'same'],
  ])(
    'a break keeps one feeling when the file has a %s one under another id',
    async (_, updatedAt, feeling) => {
      await importLists(store, sample);
      await importLists(store, {
        feedback: [
          {...sample.feedback[0], id: 'other', feeling: 'worse', updatedAt},
        ],
      });
      expect((await exported(store)).feedback).toMatchObject([{feeling}]);
    },
  );

  test('a break that had not finished is left out, with what points to it', async () => {
    const paused = breakOn('2027-01-12', 'paused', {status: 'paused'});
    expect(
      await importLists(store, {
        sessions: [
          paused,
          breakOn('2027-01-12', 'done', {experimentId: 'lost'}),
        ],
        feedback: [feedbackOn(paused)],
        experiments: [experimentOn(paused)],
      }),
    ).toEqual({changed: 2, leftOut: {sessions: 1, feedback: 1}});
    expect(await exported(store)).toMatchObject({
      sessions: [{id: 'done', experimentId: null}],
      experiments: [{sessionId: null}],
    });
  });

  test('the break under way on this phone is not disturbed', async () => {
    const session = await store.dispatch(
      startBreak({actionId: 'screen-break', minutes: 1}),
    );
    await importLists(store, {sessions: [breakOn('2027-01-14', session.id)]});
    expect(selectSession((await relaunch(5)).getState())).toEqual(session);
  });

  test('a deleted experiment stays deleted', async () => {
    await importLists(store, sample);
    await store.dispatch(removeExperiment(sample.experiments[0].id));
    expect(await importLists(store, sample)).toEqual({
      changed: 0,
      leftOut: {experiments: 1},
    });
    expect(disk.bytes().includes(sample.experiments[0].concern)).toBe(false);
  });

  test('a write that fails on the last list leaves nothing of the first', async () => {
    disk.failWhen = (sql) => sql.startsWith('INSERT INTO reminders');
    await expect(importLists(store, sample)).rejects.toThrow(
      'storage.failure.write',
    );
    expect((await exported(store)).sessions).toEqual([]);
  });

  test('a file over 50 MB is refused unread, and only a copy is cleared away', async () => {
    files.offer('{}', 50 * 1024 * 1024 + 1);
    await expect(store.dispatch(importRecords())).rejects.toThrow(
      'data.failure.tooLarge',
    );
    expect(readFile).not.toHaveBeenCalled();
    expect(files.stored.size).toBe(Platform.select({ios: 0, android: 1}));
  });

  test('a file that cannot be read is explained', async () => {
    readFile.mockRejectedValueOnce(new Error('ENOENT'));
    await expect(importLists(store, sample)).rejects.toThrow(
      'data.failure.unreadable',
    );
  });

  test('picking no file is not an error', async () => {
    expect(await store.dispatch(importRecords())).toBeNull();
  });
});
