import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import { selectRecords, upsertRecord } from './records';

export function createFitterProfileRepository(database) {
  return {
    async get() {
      const [profile] = await selectRecords(database, 'fitterProfile');
      return profile ?? null;
    },

    /** Saving only blank fields removes the profile, so that a restore can supply one. */
    save: fields =>
      database.runTransaction(async transaction => {
        const profile = parseSavedRecord('fitterProfile', fields);
        if (Object.values(profile).some(text => text.trim() !== '')) {
          return upsertRecord(transaction, 'fitterProfile', profile);
        }
        await transaction.execute('DELETE FROM fitterProfile');
        return null;
      }),
  };
}
