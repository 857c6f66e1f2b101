import { AppError } from '../../domain/AppError';
import { createTables } from './001-createTables';

/** Each migration is a list of statements. Append new ones; never edit a released one. */
const MIGRATIONS = [createTables];

/** Applies the missing migrations, each in one transaction with its `user_version`. */
export async function migrateDatabase(database) {
  const { rows } = await database.execute('PRAGMA user_version');
  const storedVersion = rows[0].user_version;
  if (storedVersion > MIGRATIONS.length) {
    throw new AppError('databaseTooNew', { storedVersion });
  }
  for (let version = storedVersion + 1; version <= MIGRATIONS.length; version++) {
    await database.runTransaction(async transaction => {
      for (const sql of MIGRATIONS[version - 1]) {
        await transaction.execute(sql);
      }
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
