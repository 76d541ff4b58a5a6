export const up = (db) =>
  db.schema.createTable('quotas', (table) => {
    table.string('userId', 32).primary();
    table.string('day', 10).notNullable();
    table.integer('used').notNullable();
  });

export const down = (db) => db.schema.dropTable('quotas');
