import Database from 'better-sqlite3';
import knex from 'knex';
import {keptFile} from './dataFolder.js';
import {migrationSource} from './migrations/index.js';

const postgres = (url) => ({
  config: {client: 'pg', connection: url, acquireConnectionTimeout: 10_000},
  lock: "SELECT pg_advisory_xact_lock(hashtext('workday-break'))",
});

const sqlite = (folder) => ({
  config: {
    client: 'better-sqlite3',
    useNullAsDefault: true,
    connection: {
      filename: keptFile(folder, 'quotas.sqlite', (draft) =>
        new Database(draft).exec('PRAGMA journal_mode = WAL').close(),
      ),
    },
  },
  // Any write takes the file's lock.
  lock: 'PRAGMA user_version = 1',
});

/** Connects and migrates. */
export async function openDatabase({DATABASE_URL, DATA_DIR}) {
  const {config, lock} = DATABASE_URL
    ? postgres(DATABASE_URL)
    : sqlite(DATA_DIR);
  const db = knex(config);
  try {
    // Knex's own lock fails a second instance, where this one makes it wait.
    await db.transaction(async (transaction) => {
      await transaction.raw(lock);
      await transaction.migrate.latest({migrationSource});
    });
    return db;
  } catch (cause) {
    await db.destroy();
    throw new Error(
      `The database could not be opened: ${cause.message || cause.code}`,
      {cause},
    );
  }
}
