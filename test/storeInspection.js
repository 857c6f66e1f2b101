import { getAbsolutePath, MODEL_DIRECTORY, PHOTO_DIRECTORY } from '../src/data/media/mediaPaths';

/** Resolves to every stored row, by table name. */
export async function readAllRows(database) {
  const { rows: tables } = await database.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = (await database.execute(`SELECT * FROM ${name} ORDER BY rowid`)).rows;
  }
  return rowsByTable;
}

/** Resolves to the sorted relative paths of the stored photo and model files. */
export async function listMediaFiles(fileSystem) {
  const filePaths = [];
  for (const directory of [MODEL_DIRECTORY, PHOTO_DIRECTORY]) {
    const entries = await fileSystem.listDirectory(getAbsolutePath(fileSystem, directory));
    filePaths.push(...entries.map(entry => `${directory}/${entry.name}`));
  }
  return filePaths.sort();
}

/** Writes `bytes` to a new file in the cache directory, as a picker does, and resolves to its path. */
export async function writeTemporaryFile(fileSystem, bytes, fileName = 'picked.jpg') {
  const path = `${fileSystem.cacheDirectory}/${fileName}`;
  await fileSystem.appendBase64(path, fileSystem.encodeBase64(bytes));
  return path;
}
