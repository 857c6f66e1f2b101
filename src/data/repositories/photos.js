import { getLocationKey } from '../../domain/geometry';
import { parseSavedRecord } from '../../domain/validation/recordSchemas';
import {
  deleteRecord,
  findRecord,
  getFieldsSql,
  insertRecords,
  queryRow,
  queryRows,
  requireRecord,
} from './records';
import {
  countReferences,
  NO_IMPACT,
  removeDanglingReferences,
  requireOwnedRecords,
} from './references';
import { NEWEST_VISIT_FIRST } from './sqlFragments';

function findPhoto(executor, photoId) {
  return queryRow(
    executor,
    `SELECT ${getFieldsSql('photos')}, visits.horseId, horses.name AS horseName, visits.visitDate,
      measurements.location, coalesce(measurements.locationLabel, '') AS locationLabel,
      measurements.method
    FROM photos
    JOIN visits ON visits.id = photos.visitId
    JOIN horses ON horses.id = visits.horseId
    LEFT JOIN measurements ON measurements.id = photos.measurementId
    WHERE photos.id = ?`,
    [photoId],
  );
}

/** Selects the photos of the horse's earlier visits, newest first, with the locations they show. */
async function selectEarlierPhotos(database, visitId) {
  const rows = await queryRows(
    database,
    `SELECT ${getFieldsSql('photos')}, visits.visitDate, (
        SELECT json_group_array(json_object('location', location, 'locationLabel', locationLabel))
        FROM (
          SELECT location, locationLabel FROM measurements WHERE id = photos.measurementId
          UNION SELECT location, locationLabel FROM tracings WHERE photoId = photos.id
        )
      ) AS locations
    FROM visits AS currentVisit
    JOIN visits ON visits.horseId = currentVisit.horseId
      AND (visits.visitDate, visits.createdAt, visits.id)
        < (currentVisit.visitDate, currentVisit.createdAt, currentVisit.id)
    JOIN photos ON photos.visitId = visits.id
    WHERE currentVisit.id = ? ORDER BY ${NEWEST_VISIT_FIRST}, photos.rowid DESC`,
    [visitId],
  );
  return rows.map(({ locations, ...photo }) => ({
    photo,
    locationKeys: JSON.parse(locations).map(getLocationKey),
  }));
}

export function createPhotoRepository(database) {
  return {
    get: photoId => findPhoto(database, photoId),

    /**
     * Resolves to the latest photo of an earlier visit that shows the location of `measurementId`
     * (any location without one), or null.
     */
    async findPrevious({ visitId, measurementId = null }) {
      const measurement = await findRecord(database, 'measurements', measurementId);
      const candidates = await selectEarlierPhotos(database, visitId);
      const match = candidates.find(
        ({ locationKeys }) => !measurement || locationKeys.includes(getLocationKey(measurement)),
      );
      return match?.photo ?? null;
    },

    /** Records a file that is already at `fields.filePath`. */
    add: fields =>
      database.runTransaction(async transaction => {
        const photo = { ...parseSavedRecord('photos', fields), filePath: fields.filePath };
        await requireRecord(transaction, 'visits', photo.visitId);
        if (photo.measurementId) {
          await requireOwnedRecords(
            transaction,
            'measurements',
            [photo.measurementId],
            photo.visitId,
          );
        }
        await insertRecords(transaction, 'photos', [photo]);
        return photo;
      }),

    async getDeleteImpact(photoId) {
      const photo = await findPhoto(database, photoId);
      if (!photo) {
        return NO_IMPACT;
      }
      const rows = await queryRows(database, 'SELECT id FROM tracings WHERE photoId = ?', [
        photoId,
      ]);
      const tracingIds = rows.map(row => row.id);
      const references = await countReferences(database, photo.horseId, { tracingIds });
      return { ...NO_IMPACT, tracingCount: tracingIds.length, ...references };
    },

    delete: photoId =>
      database.runTransaction(async transaction => {
        const photo = await findPhoto(transaction, photoId);
        if (photo) {
          await deleteRecord(transaction, 'photos', photoId);
          await removeDanglingReferences(transaction, photo.horseId);
        }
      }),
  };
}
