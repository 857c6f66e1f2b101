import { queryRows } from './records';

/**
 * Lists the media files that no record references, so that none is orphaned by a kill. A path is
 * reserved before its file is written, and released when its record is deleted. Triggers remove it
 * when a record claims it and add it on a delete, in the record's own transaction.
 */
export function createPendingFileRepository(database) {
  async function selectFilePaths(conditionSql) {
    const rows = await queryRows(
      database,
      `SELECT filePath FROM pendingFiles WHERE ${conditionSql}`,
    );
    return rows.map(row => row.filePath);
  }

  const runForFilePaths = (sql, filePaths) =>
    database.runTransaction(async transaction => {
      await transaction.execute(sql, [JSON.stringify(filePaths)]);
    });

  return {
    listAll: () => selectFilePaths('TRUE'),

    listReleased: () => selectFilePaths('isReleased'),

    reserve: filePaths =>
      runForFilePaths(
        'INSERT INTO pendingFiles (filePath, isReleased) SELECT value, 0 FROM json_each(?)',
        filePaths,
      ),

    remove: filePaths =>
      runForFilePaths(
        'DELETE FROM pendingFiles WHERE filePath IN (SELECT value FROM json_each(?))',
        filePaths,
      ),
  };
}
