const SQLITE_FULL_MESSAGE = 'database or disk is full';
const SQLITE_FULL = 13;

/** Returns the error that op-sqlite rejects with when the disk is full. */
export function createDiskFullError() {
  return Object.assign(new Error(SQLITE_FULL_MESSAGE), { code: SQLITE_FULL });
}

/** Runs one statement on a sql.js database, with op-sqlite's result and error shapes. */
export function executeSqlJs(sqlJsDatabase, sql, params) {
  const statement = sqlJsDatabase.prepare(sql, params);
  try {
    const columnNames = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const values = statement.get();
      const row = {};
      columnNames.forEach((columnName, index) => {
        row[columnName] = values[index];
      });
      rows.push(row);
    }
    return { rows };
  } catch (error) {
    throw error.message === SQLITE_FULL_MESSAGE ? createDiskFullError() : error;
  } finally {
    statement.free();
  }
}
