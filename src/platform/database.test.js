import { open } from '@op-engineering/op-sqlite';
import { createDatabase } from './database';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

let execute;

async function openDatabase() {
  execute = jest.fn().mockResolvedValue({ rows: [], rowsAffected: 0 });
  open.mockReturnValue({ execute });
  const database = createDatabase();
  await database.open();
  return database;
}

test('opens the file by name and sets the pragmas of the connection', async () => {
  await openDatabase();
  expect(open).toHaveBeenCalledWith({ name: 'witherline.sqlite' });
  expect(execute.mock.calls).toEqual([
    ['PRAGMA foreign_keys = ON', []],
    ['PRAGMA temp_store = MEMORY', []],
  ]);
});

test('a synchronous failure to open rejects, and can be retried', async () => {
  const database = createDatabase();
  open.mockReturnValue({ execute: async () => ({ rows: [] }) }).mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  await expect(database.open()).rejects.toThrow('unable to open');
  await expect(database.open()).resolves.toBeUndefined();
});

test('a transaction wraps its statements', async () => {
  const database = await openDatabase();
  execute.mockClear();
  await database.runTransaction(transaction =>
    transaction.execute('DELETE FROM horses WHERE id = ?', ['a']),
  );
  expect(execute.mock.calls).toEqual([
    ['BEGIN IMMEDIATE', []],
    ['DELETE FROM horses WHERE id = ?', ['a']],
    ['COMMIT', []],
  ]);
});

test('result code 13 is a full disk', async () => {
  const database = await openDatabase();
  execute.mockRejectedValue(Object.assign(new Error('database or disk is full'), { code: 13 }));
  await expect(database.execute('SELECT 1')).rejects.toMatchObject({ code: 'storageFull' });
});
