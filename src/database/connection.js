import {openDatabaseAsync} from 'expo-sqlite';
import pLimit from 'p-limit';
import {Failure} from '../rules/failure';
import {claimDatabaseFolder} from '../services/databaseFolder';
import {migrate} from './migrations';

// A transaction takes in any query that runs beside it, so work takes turns.
const inTurn = pLimit(1);
let connection = null;

const named = (code, cause) =>
  cause instanceof Failure ? cause : new Failure('storage', code, {cause});

async function open() {
  let db;
  try {
    await claimDatabaseFolder();
    db = await openDatabaseAsync('workday-break.db');
    // An emptied journal keeps no deleted text, as a write-ahead log would.
    await db.execAsync(
      'PRAGMA secure_delete = ON; PRAGMA foreign_keys = ON; PRAGMA journal_mode = TRUNCATE;',
    );
    await migrate(db);
    return db;
  } catch (error) {
    await db?.closeAsync();
    throw named('open', error);
  }
}

const run = (failureCode, work) =>
  inTurn(async () => {
    connection ??= await open();
    try {
      return await work(connection);
    } catch (error) {
      throw named(failureCode, error);
    }
  });

/** Runs `work(db)` alone on the connection. It must not call `read` or `write`. */
export const read = (work) => run('read', work);

/** As `read`, in one transaction: all of the work is stored, or none. */
export const write = (work) =>
  run('write', async (db) => {
    let result;
    await db.withTransactionAsync(async () => {
      result = await work(db);
    });
    return result;
  });

/** The next `read` or `write` opens the file afresh. */
export const closeDatabase = () =>
  inTurn(async () => {
    await connection?.closeAsync();
    connection = null;
  });
