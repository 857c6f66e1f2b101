import { createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { createQueuedDatabase } from '../../src/services/createQueuedDatabase';
import { createDiskFullError, executeSqlJs } from '../executeSqlJs';

const FILE_KEY = 'witherline.sqlite';
const UNREADABLE_FILE_BYTES = new Uint8Array(4096).fill(1);

/**
 * A sql.js database whose file is written to IndexedDB at each commit. While `isStorageFull()` is
 * true every commit fails. `isUnreadable` opens a damaged file in place of the stored one.
 */
export function createDatabase({ isStorageFull = () => false, isUnreadable = false } = {}) {
  return createQueuedDatabase(async () => {
    const fileStore = createStore('witherline-database', 'files');
    const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
    const sqlJsDatabase = new Database(
      isUnreadable ? UNREADABLE_FILE_BYTES : await get(FILE_KEY, fileStore),
    );

    async function commit() {
      if (isStorageFull()) {
        throw createDiskFullError();
      }
      const result = executeSqlJs(sqlJsDatabase, 'COMMIT');
      const fileBytes = sqlJsDatabase.export();
      // `export` reopens the connection, which resets its pragmas.
      sqlJsDatabase.run('PRAGMA foreign_keys = ON');
      await set(FILE_KEY, fileBytes, fileStore);
      return result;
    }

    return {
      execute: (sql, params) =>
        sql === 'COMMIT' ? commit() : executeSqlJs(sqlJsDatabase, sql, params),
    };
  });
}
