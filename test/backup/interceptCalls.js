import { createRepositories } from '../../src/data/repositories/createRepositories';

const SYNCHRONOUS_METHOD_NAMES = ['decodeBase64', 'encodeBase64', 'setFreeBytes'];

/**
 * Returns a view of `store` that calls `onCall(callIndex)` before each file operation, each SQL
 * statement and each commit. The call fails if `onCall` throws.
 */
export function interceptCalls(store, onCall) {
  let callCount = 0;
  const intercept =
    method =>
    async (...args) => {
      onCall(callCount++);
      return method(...args);
    };

  const fileSystem = { ...store.fileSystem };
  for (const [name, method] of Object.entries(fileSystem)) {
    if (typeof method === 'function' && !SYNCHRONOUS_METHOD_NAMES.includes(name)) {
      fileSystem[name] = intercept(method);
    }
  }
  const database = {
    execute: intercept(store.database.execute),
    runTransaction: callback =>
      store.database.runTransaction(async ({ execute }) => {
        const result = await callback({ execute: intercept(execute) });
        onCall(callCount++);
        return result;
      }),
  };
  return { ...store, fileSystem, database, repositories: createRepositories(database) };
}
