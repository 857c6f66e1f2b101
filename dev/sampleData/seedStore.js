import { openStore } from '../../src/data/openStore';
import { insertRecords } from '../../src/data/repositories/records';

/** Opens the store and, if it is empty, inserts the records that `createRecords` resolves to. */
export async function seedStore(services, createRecords) {
  const repositories = await openStore(services);
  const { horseCount, clientCount } = await repositories.horses.getPracticeCounts();
  if (horseCount + clientCount > 0) {
    return;
  }
  const recordsByTable = await createRecords();
  await services.database.runTransaction(async transaction => {
    await transaction.execute('DELETE FROM fitterProfile');
    for (const [tableName, records] of Object.entries(recordsByTable)) {
      await insertRecords(transaction, tableName, records);
    }
  });
}
