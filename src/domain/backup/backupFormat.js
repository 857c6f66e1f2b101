export const SCHEMA_VERSION = 1;
export const MAX_BACKUP_BYTE_SIZE = 500_000_000;

/** The record arrays of a backup. Each follows every other array that its records reference. */
export const ARRAY_NAMES = [
  'clients',
  'horses',
  'visits',
  'measurements',
  'adjustments',
  'photos',
  'tracings',
  'comparisons',
  'reports',
  'saddleModels',
];

/** The arrays whose records hold a file as base64 `data`. */
export const MEDIA_ARRAY_NAMES = ['photos', 'saddleModels'];

/** For each array, the fields that hold an id or an array of ids, and the array they reference. */
export const REFERENCES = {
  clients: {},
  horses: { clientId: 'clients' },
  visits: { horseId: 'horses', previousVisitId: 'visits' },
  measurements: { visitId: 'visits' },
  adjustments: { visitId: 'visits' },
  photos: { visitId: 'visits', measurementId: 'measurements' },
  tracings: { visitId: 'visits', photoId: 'photos', measurementId: 'measurements' },
  comparisons: { horseId: 'horses', tracingIds: 'tracings' },
  reports: { horseId: 'horses', visitIds: 'visits', comparisonIds: 'comparisons' },
  saddleModels: {},
};

/** Returns an object with the value `createValue(arrayName)` for each array name. */
export function mapArrayNames(createValue) {
  return Object.fromEntries(ARRAY_NAMES.map(arrayName => [arrayName, createValue(arrayName)]));
}

export function countRecords(records) {
  return mapArrayNames(arrayName => records[arrayName].length);
}

export function getMediaRecords(records) {
  return MEDIA_ARRAY_NAMES.flatMap(arrayName => records[arrayName]);
}

export function countMissingFiles(records) {
  return getMediaRecords(records).filter(record => record.filePath === null).length;
}
