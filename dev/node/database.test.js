import { createDatabase } from './database';

let database;

const readValues = async () => (await database.execute('SELECT value FROM items')).rows;
const insertValue = (transaction, value) =>
  transaction.execute('INSERT INTO items VALUES (?)', [value]);

beforeEach(async () => {
  database = createDatabase();
  await database.open();
  await database.execute('CREATE TABLE items (value TEXT)');
});

afterEach(() => database.close());

test('a transaction resolves to the result of its callback', async () => {
  expect(await database.runTransaction(async () => 'result')).toBe('result');
});

test('a read that starts during a transaction never sees its uncommitted rows', async () => {
  let readPromise;
  const transactionPromise = database.runTransaction(async transaction => {
    await insertValue(transaction, 'uncommitted');
    readPromise = readValues();
    await transaction.execute('SELECT 1');
    throw new Error('Rolled back');
  });
  await expect(transactionPromise).rejects.toThrow('Rolled back');
  expect(await readPromise).toEqual([]);
});

test('a failed transaction does not affect the next in the queue', async () => {
  await Promise.allSettled([
    database.runTransaction(transaction => transaction.execute('INSERT INTO missing VALUES (1)')),
    database.runTransaction(transaction => insertValue(transaction, 'kept')),
  ]);
  expect(await readValues()).toEqual([{ value: 'kept' }]);
});

test('a full disk rolls back and rejects with storageFull', async () => {
  await database.execute('PRAGMA max_page_count = 4');
  const transactionPromise = database.runTransaction(async transaction => {
    await insertValue(transaction, 'small');
    await insertValue(transaction, 'x'.repeat(100_000));
  });
  await expect(transactionPromise).rejects.toMatchObject({ code: 'storageFull' });
  expect(await readValues()).toEqual([]);
});
