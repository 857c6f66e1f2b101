// A snapshot is `{records, fitterProfile}`, with `records` keyed by backup array name.
import { ARRAY_NAMES } from '../../domain/backup/backupFormat';
import { relinkPreviousVisits } from './previousVisits';
import { insertRecords, selectRecords } from './records';

/** Reads every exported record in one transaction, so that all references resolve. */
export function selectSnapshot(database) {
  return database.runTransaction(async transaction => {
    const records = {};
    for (const arrayName of ARRAY_NAMES) {
      records[arrayName] = await selectRecords(transaction, arrayName, 'ORDER BY rowid');
    }
    const [fitterProfile = null] = await selectRecords(transaction, 'fitterProfile');
    return { records, fitterProfile };
  });
}

async function insertProfileIfAbsent(transaction, fitterProfile) {
  const hasText = Object.values(fitterProfile ?? {}).some(text => text.trim() !== '');
  if (!hasText || (await selectRecords(transaction, 'fitterProfile')).length > 0) {
    return false;
  }
  await insertRecords(transaction, 'fitterProfile', [fitterProfile]);
  return true;
}

/**
 * Inserts a snapshot of new records in one transaction, and resolves to `{isProfileRestored}`.
 * `beforeStatement` runs before each statement, and rolls the transaction back by throwing.
 */
export function insertSnapshot(database, { records, fitterProfile }, beforeStatement = () => {}) {
  return database.runTransaction(async ({ execute }) => {
    const transaction = {
      execute(sql, params) {
        beforeStatement();
        return execute(sql, params);
      },
    };
    for (const arrayName of ARRAY_NAMES) {
      await insertRecords(transaction, arrayName, records[arrayName]);
    }
    for (const horseId of new Set(records.visits.map(visit => visit.horseId))) {
      await relinkPreviousVisits(transaction, horseId);
    }
    return { isProfileRestored: await insertProfileIfAbsent(transaction, fitterProfile) };
  });
}
