import {Failure} from '../../rules/failure';
import records from './001-records';
import watch from './002-watch';

// A database's user_version is how many of these it has had.
// A released one never changes: add another.
const MIGRATIONS = [records, watch];

export async function migrate(db) {
  const {user_version: version} = await db.getFirstAsync('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Failure('storage', 'newer');
  }
  if (version < MIGRATIONS.length) {
    await db.withTransactionAsync(() =>
      db.execAsync(
        `${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`,
      ),
    );
  }
}
