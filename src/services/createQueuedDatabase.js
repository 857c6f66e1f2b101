import { AppError } from '../domain/AppError';
import { createTaskQueue } from '../domain/createTaskQueue';

const SQLITE_FULL = 13;

/**
 * Builds the `database` service over one SQLite connection. `openConnection()` resolves to
 * `{execute(sql, params)}`, which rejects with SQLite's result code in `error.code`.
 *
 * A statement on a connection joins whichever transaction is open, so calls run one at a time, in
 * call order: a read never sees uncommitted rows. Inside `runTransaction`, use only the callback's
 * `transaction.execute`; a call of the service would wait for the transaction to end.
 */
export function createQueuedDatabase(openConnection) {
  const enqueue = createTaskQueue();
  let connection = null;

  async function execute(sql, params = []) {
    try {
      const { rows } = await connection.execute(sql, params);
      return { rows };
    } catch (error) {
      throw error.code === SQLITE_FULL ? new AppError('storageFull', {}, error) : error;
    }
  }

  async function open() {
    connection ??= await openConnection();
    await execute('PRAGMA foreign_keys = ON');
    // Android 12 and earlier give SQLite no temporary directory for sorts and statement journals.
    await execute('PRAGMA temp_store = MEMORY');
  }

  async function runTransaction(callback) {
    await execute('BEGIN IMMEDIATE');
    try {
      const result = await callback({ execute });
      await execute('COMMIT');
      return result;
    } catch (error) {
      // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
      await execute('ROLLBACK').catch(() => {});
      throw error;
    }
  }

  return {
    open: () => enqueue(open),
    execute: (sql, params) => enqueue(() => execute(sql, params)),
    runTransaction: callback => enqueue(() => runTransaction(callback)),
  };
}
