import initSqlJs from 'sql.js';
import { createQueuedDatabase } from '../../src/services/createQueuedDatabase';
import { executeSqlJs } from '../executeSqlJs';

/** An in-memory database: empty, or a copy of the SQLite file in `fileBytes`. */
export function createDatabase({ fileBytes } = {}) {
  let sqlJsDatabase = null;

  const database = createQueuedDatabase(async () => {
    const { Database } = await initSqlJs();
    sqlJsDatabase = new Database(fileBytes);
    return { execute: (sql, params) => executeSqlJs(sqlJsDatabase, sql, params) };
  });

  return { ...database, close: () => sqlJsDatabase?.close() };
}
