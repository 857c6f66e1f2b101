// Each builder returns a complete, valid record. Ids of parents are placeholders until overridden.
import { createId } from '../src/domain/createId';

const TIMESTAMP = '2026-07-12T09:00:00.000Z';
const TIMESTAMPS = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };

export const buildClient = overrides => ({
  id: createId(),
  name: 'Harriet Cole',
  contactNotes: '',
  notes: '',
  ...TIMESTAMPS,
  ...overrides,
});

export const buildHorse = overrides => ({
  id: createId(),
  clientId: null,
  name: 'Bramble',
  breed: '',
  ageYears: null,
  colour: '',
  notes: '',
  ...TIMESTAMPS,
  ...overrides,
});

export const buildVisit = overrides => ({
  id: createId(),
  horseId: 'horse',
  visitDate: '2026-07-12',
  previousVisitId: null,
  saddleMake: 'Albion',
  saddleModel: 'K2',
  saddleSize: '17.5 in',
  treeWidth: 'M',
  notes: '',
  ...TIMESTAMPS,
  ...overrides,
});

export const buildMeasurement = overrides => ({
  id: createId(),
  visitId: 'visit',
  location: 'withers',
  locationLabel: '',
  method: 'flexicurve',
  valueMm: null,
  notes: '',
  sortIndex: 0,
  ...overrides,
});

export const buildAdjustment = overrides => ({
  id: createId(),
  visitId: 'visit',
  kind: 'flocking',
  description: 'Topped up the left panel',
  performedAt: '2026-07-12',
  sortIndex: 0,
  ...overrides,
});

export const buildPhoto = overrides => ({
  id: createId(),
  visitId: 'visit',
  measurementId: null,
  filePath: `media/photos/${createId()}.jpg`,
  widthPx: 1200,
  heightPx: 900,
  source: 'library',
  capturedAt: TIMESTAMP,
  byteSize: 1000,
  ...overrides,
});

/** Returns a contour 800 px wide with its apex at (600, 200 + `offsetYPx`). */
export const buildPoints = (offsetYPx = 0) =>
  [
    [200, 600],
    [400, 400],
    [600, 200],
    [800, 400],
    [1000, 600],
  ].map(([x, y]) => ({ x, y: y + offsetYPx }));

/** Calibrated at 0.5 mm/px and aligned at its apex. */
export const buildTracing = overrides => ({
  id: createId(),
  visitId: 'visit',
  photoId: 'photo',
  measurementId: null,
  location: 'withers',
  locationLabel: '',
  points: buildPoints(),
  scalePx1: { x: 500, y: 800 },
  scalePx2: { x: 700, y: 800 },
  scaleLengthMm: 100,
  alignOrigin: { x: 600, y: 200 },
  alignAngleRad: 0,
  isMirrored: false,
  state: 'calibrated_aligned',
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildComparison = overrides => ({
  id: createId(),
  horseId: 'horse',
  tracingIds: ['baseline', 'compared'],
  mode: 'overlay',
  peakGapMm: 0,
  meanGapMm: 0,
  visualOnly: false,
  observation: '',
  ...TIMESTAMPS,
  ...overrides,
});

export const buildReport = overrides => ({
  id: createId(),
  horseId: 'horse',
  paper: 'A4',
  visitIds: [],
  comparisonIds: [],
  includePhotos: true,
  includeNotes: true,
  includeAdjustments: true,
  includeTrueSizePages: false,
  createdAt: TIMESTAMP,
  ...overrides,
});

export const buildSaddleModel = overrides => ({
  id: createId(),
  name: 'Dressage saddle',
  filePath: `media/models/${createId()}.usdz`,
  source: 'imported',
  byteSize: 1000,
  createdAt: TIMESTAMP,
  ...overrides,
});
