import AsyncStorage from '@react-native-async-storage/async-storage';
import {copyFileSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {disk} from '../../test/disk';
import {launch} from '../../test/launch';
import {appStore} from '../../test/standIns/billing';
import {exported} from '../../test/transfer';

// Each folder holds what a release left on a phone. None is ever edited.
const RELEASES = 'test/fixtures/releases';

test.each(readdirSync(RELEASES))(
  'what release %s stored opens whole, offline',
  async (release) => {
    const path = (file) => join(RELEASES, release, file);
    const json = (file) => JSON.parse(readFileSync(path(file), 'utf8'));
    copyFileSync(path('workday-break.db'), disk.path());
    await AsyncStorage.multiSet(Object.entries(json('settings.json')));
    appStore.reachable = false;

    const store = await launch();
    expect({
      state: store.getState(),
      records: await exported(store),
    }).toMatchObject(json('expected.json'));
  },
);
