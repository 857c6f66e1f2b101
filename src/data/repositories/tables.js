import { getThumbnailPoints } from '../../domain/getThumbnailPoints';
import { foldSearchText } from '../../domain/validation/foldSearchText';

const searchName = record => foldSearchText(record.name);

/**
 * How each record type is stored. A column has its field's name. `derivedColumns` are computed from
 * the record on each write and are not part of it.
 */
export const TABLES = {
  clients: {
    fields: ['id', 'name', 'contactNotes', 'notes', 'createdAt', 'updatedAt'],
    derivedColumns: { searchName },
  },
  horses: {
    fields: [
      'id',
      'clientId',
      'name',
      'breed',
      'ageYears',
      'colour',
      'notes',
      'createdAt',
      'updatedAt',
    ],
    derivedColumns: { searchName },
  },
  visits: {
    fields: [
      'id',
      'horseId',
      'visitDate',
      'previousVisitId',
      'saddleMake',
      'saddleModel',
      'saddleSize',
      'treeWidth',
      'notes',
      'createdAt',
      'updatedAt',
    ],
  },
  measurements: {
    fields: [
      'id',
      'visitId',
      'location',
      'locationLabel',
      'method',
      'valueMm',
      'notes',
      'sortIndex',
    ],
  },
  adjustments: {
    fields: ['id', 'visitId', 'kind', 'description', 'performedAt', 'sortIndex'],
  },
  photos: {
    fields: [
      'id',
      'visitId',
      'measurementId',
      'filePath',
      'widthPx',
      'heightPx',
      'source',
      'capturedAt',
      'byteSize',
    ],
  },
  tracings: {
    fields: [
      'id',
      'visitId',
      'photoId',
      'measurementId',
      'location',
      'locationLabel',
      'points',
      'scalePx1',
      'scalePx2',
      'scaleLengthMm',
      'alignOrigin',
      'alignAngleRad',
      'isMirrored',
      'state',
      'updatedAt',
    ],
    jsonFields: ['points', 'scalePx1', 'scalePx2', 'alignOrigin'],
    booleanFields: ['isMirrored'],
    derivedColumns: { thumbnailPoints: tracing => JSON.stringify(getThumbnailPoints(tracing)) },
  },
  comparisons: {
    fields: [
      'id',
      'horseId',
      'tracingIds',
      'mode',
      'peakGapMm',
      'meanGapMm',
      'visualOnly',
      'observation',
      'createdAt',
      'updatedAt',
    ],
    jsonFields: ['tracingIds'],
    booleanFields: ['visualOnly'],
  },
  reports: {
    fields: [
      'id',
      'horseId',
      'paper',
      'visitIds',
      'comparisonIds',
      'includePhotos',
      'includeNotes',
      'includeAdjustments',
      'includeTrueSizePages',
      'createdAt',
    ],
    jsonFields: ['visitIds', 'comparisonIds'],
    booleanFields: ['includePhotos', 'includeNotes', 'includeAdjustments', 'includeTrueSizePages'],
  },
  saddleModels: {
    fields: ['id', 'name', 'filePath', 'source', 'byteSize', 'createdAt'],
  },
  fitterProfile: {
    fields: ['name', 'qualifications', 'contactDetails'],
    derivedColumns: { id: () => 1 },
  },
};
