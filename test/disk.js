import {mkdtempSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Database from 'better-sqlite3';

/** The phone's disk under Jest: a real SQLite file behind expo-sqlite's calls. */
export const disk = {
  folder: null,
  /** Statements for which this returns true fail, as on a full disk. */
  failWhen: () => false,
  path: () => join(disk.folder, 'workday-break.db'),
  bytes: () =>
    Buffer.concat(
      readdirSync(disk.folder).map((file) =>
        readFileSync(join(disk.folder, file)),
      ),
    ),
  failWrites(failing = true) {
    disk.failWhen = (sql) => failing && /^\s*(INSERT|UPDATE|DELETE)/i.test(sql);
  },
  insert() {
    disk.folder = mkdtempSync(join(tmpdir(), 'workday-break-test-'));
    disk.failWrites(false);
  },
  discard: () => rmSync(disk.folder, {recursive: true}),
};

export async function openDatabaseAsync() {
  const file = new Database(disk.path());
  const guarded =
    (call) =>
    async (sql, ...params) => {
      if (disk.failWhen(sql)) {
        throw new Error('database or disk is full');
      }
      return call(
        sql,
        params
          .flat()
          .map((value) => (typeof value === 'boolean' ? Number(value) : value)),
      );
    };
  const db = {
    execAsync: guarded((sql) => file.exec(sql)),
    runAsync: guarded((sql, params) => file.prepare(sql).run(params)),
    getAllAsync: guarded((sql, params) =>
      file
        .prepare(sql)
        .all(params)
        .map((row) => ({...row})),
    ),
    getFirstAsync: async (...query) =>
      (await db.getAllAsync(...query))[0] ?? null,
    closeAsync: async () => file.close(),
    async withTransactionAsync(task) {
      try {
        await db.execAsync('BEGIN');
        await task();
        await db.execAsync('COMMIT');
      } catch (error) {
        file.exec('ROLLBACK');
        throw error;
      }
    },
  };
  // The phone's default for foreign keys, and no waiting on the test machine's disk.
  file.exec('PRAGMA foreign_keys = OFF; PRAGMA synchronous = OFF');
  return db;
}
