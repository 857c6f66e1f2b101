// Expands a nested description of a practice into records with stable ids:
//   visit `<horse>-<date>`, photo `<visit>-photo-<n>`, tracing `<visit>-<location>`,
//   measurement `<visit>-<location>-measurement`, adjustment `<visit>-adjustment-<n>`.
import { PHOTO_DIRECTORY } from '../../src/data/media/mediaPaths';
import { compareTracings, getTracingState } from '../../src/domain/geometry';
import { recordSchemas } from '../../src/domain/validation/recordSchemas';
import { PHOTO_SIZE, traceCurve } from './sheetGeometry';

const FIRST_TIMESTAMP = '2025-09-18T08:00:00.000Z';
const NO_SCALE = { scalePx1: null, scalePx2: null, scaleLengthMm: null };

export const getVisitId = (horse, visit) => `${horse.id}-${visit.visitDate}`;
export const getPhotoId = (visitId, sheetIndex) => `${visitId}-photo-${sheetIndex + 1}`;

/** Returns the records of `practice` by table name, parents before children. */
export function buildPracticeRecords({ fitterProfile, clients, horses }) {
  const records = Object.fromEntries(Object.keys(recordSchemas).map(tableName => [tableName, []]));

  function addRecord(tableName, fields, timestamp, derivedFields) {
    const timestamps = { createdAt: timestamp, updatedAt: timestamp, capturedAt: timestamp };
    const record = {
      ...recordSchemas[tableName].parse({ ...fields, ...timestamps }),
      ...derivedFields,
    };
    records[tableName].push(record);
  }

  function addSheet({ angleRad, curves }, photoId, { visitId, timestamp }) {
    const getMeasurementId = curve => `${visitId}-${curve.location}-measurement`;
    addRecord(
      'photos',
      {
        id: photoId,
        visitId,
        measurementId: getMeasurementId(curves[0]),
        source: 'camera',
        ...PHOTO_SIZE,
      },
      timestamp,
      { filePath: `${PHOTO_DIRECTORY}/${photoId}.jpg` },
    );
    for (const curve of curves.filter(({ isUntraced }) => !isUntraced)) {
      const tracing = {
        id: `${visitId}-${curve.location}`,
        visitId,
        photoId,
        measurementId: getMeasurementId(curve),
        ...traceCurve(curve, angleRad),
        ...(curve.isUncalibrated && NO_SCALE),
      };
      addRecord('tracings', tracing, timestamp, { state: getTracingState(tracing) });
    }
  }

  function addVisit(horse, visit, previousVisit) {
    const { visitDate, method = 'flexicurve', sheets = [], adjustments = [] } = visit;
    const visitId = getVisitId(horse, visit);
    const timestamp = `${visitDate}T10:30:00.000Z`;
    const previousVisitId = previousVisit && getVisitId(horse, previousVisit);
    addRecord('visits', { ...visit, id: visitId, horseId: horse.id, previousVisitId }, timestamp);
    const locations =
      visit.locations ?? sheets.flatMap(({ curves }) => curves.map(curve => curve.location));
    locations.forEach((location, sortIndex) => {
      const id = `${visitId}-${location}-measurement`;
      const details = visit.measurementDetails?.[location];
      addRecord('measurements', { id, visitId, location, method, sortIndex, ...details });
    });
    adjustments.forEach((adjustment, sortIndex) => {
      const id = `${visitId}-adjustment-${sortIndex + 1}`;
      addRecord('adjustments', { id, visitId, performedAt: visitDate, sortIndex, ...adjustment });
    });
    sheets.forEach((sheet, index) =>
      addSheet(sheet, getPhotoId(visitId, index), { visitId, timestamp }),
    );
  }

  function addComparison(horse, comparison) {
    const tracings = comparison.tracingIds.map(id =>
      records.tracings.find(tracing => tracing.id === id),
    );
    const { visualOnly, peakGapMm, meanGapMm } = compareTracings(tracings);
    addRecord('comparisons', { ...comparison, horseId: horse.id }, tracings.at(-1).updatedAt, {
      visualOnly,
      peakGapMm,
      meanGapMm,
    });
  }

  addRecord('fitterProfile', fitterProfile);
  clients.forEach(client => addRecord('clients', client, FIRST_TIMESTAMP));
  for (const horse of horses) {
    addRecord('horses', horse, FIRST_TIMESTAMP);
    horse.visits?.forEach((visit, index) => addVisit(horse, visit, horse.visits[index - 1]));
    horse.comparisons?.forEach(comparison => addComparison(horse, comparison));
  }
  return records;
}
