import { createStore, del, entries, set } from 'idb-keyval';

/** The value of a directory; the value of a file is a Blob. */
export const DIRECTORY = 'directory';

/**
 * Opens a map from path to Blob or DIRECTORY that persists in IndexedDB. Each appended chunk is a
 * record of its own, keyed by `[path, position]`, so an append does not rewrite the file.
 */
export async function openBlobStore() {
  const store = createStore('witherline-files', 'chunks');
  const values = new Map();

  function appendInMemory(path, chunk) {
    values.set(path, values.has(path) ? new Blob([values.get(path), chunk]) : chunk);
  }

  for (const [[path], chunk] of await entries(store)) {
    appendInMemory(path, chunk);
  }

  return {
    getValue: path => values.get(path),
    getPaths: () => [...values.keys()],
    getTotalBytes: () => [...values.values()].reduce((sum, value) => sum + (value.size ?? 0), 0),
    async appendValue(path, chunk) {
      const position = values.get(path)?.size ?? 0;
      appendInMemory(path, chunk);
      await set([path, position], chunk, store);
    },
    async deleteValue(path) {
      values.delete(path);
      await del(IDBKeyRange.bound([path, 0], [path, Infinity]), store);
    },
  };
}
