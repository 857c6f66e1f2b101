import { mapArrayNames } from '../../src/domain/backup/backupFormat';
import { deriveFields } from '../../src/domain/backup/deriveFields';
import {
  buildAdjustment,
  buildClient,
  buildComparison,
  buildHorse,
  buildMeasurement,
  buildPhoto,
  buildPoints,
  buildReport,
  buildSaddleModel,
  buildTracing,
  buildVisit,
} from '../builders';

const FIRST_TIME_MS = Date.UTC(2026, 0, 1);
const DAY_MS = 86_400_000;

/**
 * Builds a snapshot with records of every type. Each of `horses` is `{clientIndex, visits}`, and
 * each visit lists its photos' byte sizes. Each photo has a tracing, and a horse with two tracings
 * has a comparison and a report. `text` fills the notes.
 *
 * A time or sort index identifies each record within its array, whatever its id.
 */
export function buildPractice({ clientCount = 0, horses = [], modelByteSizes = [], text = '' }) {
  const records = mapArrayNames(() => []);

  function addRecord(arrayName, buildRecord, fields) {
    const sortIndex = records[arrayName].length;
    const time = new Date(FIRST_TIME_MS + sortIndex * 1000).toISOString();
    const record = buildRecord(fields);
    const identity = { sortIndex, createdAt: time, updatedAt: time, capturedAt: time };
    for (const field of Object.keys(identity).filter(name => name in record)) {
      record[field] = identity[field];
    }
    records[arrayName].push(record);
    return record.id;
  }

  function addVisit(horseId, photoByteSizes, visitIndex) {
    const visitDate = new Date(FIRST_TIME_MS + visitIndex * DAY_MS).toISOString().slice(0, 10);
    const previousVisitId = visitIndex > 0 ? records.visits.at(-1).id : null;
    const visitFields = { horseId, visitDate, previousVisitId, notes: text };
    const visitId = addRecord('visits', buildVisit, visitFields);
    const measurementId = addRecord('measurements', buildMeasurement, { visitId, valueMm: 12.5 });
    addRecord('adjustments', buildAdjustment, { visitId, description: text });
    const tracingIds = photoByteSizes.map(byteSize => {
      const photoId = addRecord('photos', buildPhoto, { visitId, measurementId, byteSize });
      const points = buildPoints(visitIndex * 7.3);
      return addRecord('tracings', buildTracing, { visitId, photoId, measurementId, points });
    });
    return { visitId, tracingIds };
  }

  for (let index = 0; index < clientCount; index++) {
    addRecord('clients', buildClient, { name: `Client ${index + 1}`, notes: text });
  }
  horses.forEach(({ clientIndex, visits }, horseIndex) => {
    const clientId = records.clients[clientIndex]?.id ?? null;
    const horseId = addRecord('horses', buildHorse, { clientId, name: `Horse ${horseIndex + 1}` });
    const addedVisits = visits.map((byteSizes, index) => addVisit(horseId, byteSizes, index));
    const tracingIds = addedVisits.flatMap(visit => visit.tracingIds).slice(0, 2);
    if (tracingIds.length === 2) {
      const comparisonFields = { horseId, tracingIds, observation: text };
      const comparisonIds = [addRecord('comparisons', buildComparison, comparisonFields)];
      const visitIds = addedVisits.map(visit => visit.visitId);
      addRecord('reports', buildReport, { horseId, visitIds, comparisonIds });
    }
  });
  modelByteSizes.forEach(byteSize => addRecord('saddleModels', buildSaddleModel, { byteSize }));

  const fitterProfile = { name: 'Jo Marsh', qualifications: 'QSF', contactDetails: text };
  return { records: deriveFields(records), fitterProfile };
}

/** One client, one horse with two traced visits, and one saddle model. */
export const SMALL_PRACTICE = {
  clientCount: 1,
  horses: [{ clientIndex: 0, visits: [[100], [101]] }],
  modelByteSizes: [102],
  text: 'Éclair’s "near" side / 🐴',
};
