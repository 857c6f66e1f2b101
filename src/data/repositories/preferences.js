import { queryRow } from './records';

/** A preference is any JSON value. An unset key reads as null. */
export function createPreferenceRepository(database) {
  return {
    async get(key) {
      const row = await queryRow(database, 'SELECT value FROM preferences WHERE key = ?', [key]);
      return row && JSON.parse(row.value);
    },

    set: (key, value) =>
      database.runTransaction(async transaction => {
        await transaction.execute('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
          key,
          JSON.stringify(value),
        ]);
      }),
  };
}
