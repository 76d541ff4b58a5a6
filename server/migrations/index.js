import * as quotas from './001-quotas.js';

const MIGRATIONS = {'001-quotas': quotas};

/** Listed for Knex, so that they are found from any working folder. */
export const migrationSource = {
  getMigrations: async () => Object.keys(MIGRATIONS),
  getMigrationName: (name) => name,
  getMigration: async (name) => MIGRATIONS[name],
};
