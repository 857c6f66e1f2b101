import { z } from 'zod';
import { AppError } from '../AppError';
import { MAX_SCALE_LENGTH_MM, MIN_SCALE_LENGTH_MM } from '../geometry';
import {
  ADJUSTMENT_KINDS,
  COMPARISON_MODES,
  LOCATIONS,
  METHODS,
  MODEL_SOURCES,
  PAPER_SIZES,
  PHOTO_SOURCES,
} from './enums';
import {
  ageYearsSchema,
  calendarDateSchema,
  dateTimeSchema,
  idSchema,
  measurementValueSchema,
  notesSchema,
  pointSchema,
  requiredNameSchema,
  shortTextSchema,
} from './fieldSchemas';
import { MAX_TRACING_POINTS, MIN_TRACING_POINTS } from './limits';

const withFallback = (schema, fallback) => schema.nullish().transform(value => value ?? fallback);
const withNullFallback = schema => schema.nullable().default(null);

const optionalShortText = withFallback(shortTextSchema, '');
const optionalNotes = withFallback(notesSchema, '');
const optionalId = withNullFallback(idSchema);
const optionalPoint = withNullFallback(pointSchema);
const optionalIds = z.array(idSchema).default(() => []);
const timestamp = dateTimeSchema.nullish().transform(value => value ?? new Date().toISOString());
const sortIndex = withFallback(z.int(), 0);
const byteSize = withFallback(z.int().min(0), 0);

/**
 * The fields that a record is saved or restored with, by table name. Derived fields (`filePath`,
 * a tracing's `state`, a comparison's gaps) are absent, because no input is trusted for them.
 */
export const recordSchemas = {
  clients: z.object({
    id: idSchema,
    name: requiredNameSchema,
    contactNotes: optionalNotes,
    notes: optionalNotes,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  horses: z.object({
    id: idSchema,
    clientId: optionalId,
    name: requiredNameSchema,
    breed: optionalShortText,
    ageYears: withNullFallback(ageYearsSchema),
    colour: optionalShortText,
    notes: optionalNotes,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  visits: z.object({
    id: idSchema,
    horseId: idSchema,
    visitDate: calendarDateSchema,
    previousVisitId: optionalId,
    saddleMake: optionalShortText,
    saddleModel: optionalShortText,
    saddleSize: optionalShortText,
    treeWidth: optionalShortText,
    notes: optionalNotes,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  measurements: z.object({
    id: idSchema,
    visitId: idSchema,
    location: z.enum(LOCATIONS),
    locationLabel: optionalShortText,
    method: z.enum(METHODS),
    valueMm: withNullFallback(measurementValueSchema),
    notes: optionalNotes,
    sortIndex,
  }),
  adjustments: z.object({
    id: idSchema,
    visitId: idSchema,
    kind: z.enum(ADJUSTMENT_KINDS),
    description: optionalNotes,
    performedAt: calendarDateSchema,
    sortIndex,
  }),
  photos: z.object({
    id: idSchema,
    visitId: idSchema,
    measurementId: optionalId,
    widthPx: z.int().positive(),
    heightPx: z.int().positive(),
    source: withFallback(z.enum(PHOTO_SOURCES), 'library'),
    capturedAt: timestamp,
    byteSize,
  }),
  tracings: z.object({
    id: idSchema,
    visitId: idSchema,
    photoId: idSchema,
    measurementId: optionalId,
    location: z.enum(LOCATIONS),
    locationLabel: optionalShortText,
    points: z
      .array(pointSchema)
      .min(MIN_TRACING_POINTS, 'validation.tooFewPoints')
      .max(MAX_TRACING_POINTS, 'validation.tooManyPoints'),
    scalePx1: optionalPoint,
    scalePx2: optionalPoint,
    scaleLengthMm: withNullFallback(z.number().min(MIN_SCALE_LENGTH_MM).max(MAX_SCALE_LENGTH_MM)),
    alignOrigin: optionalPoint,
    alignAngleRad: withNullFallback(z.number()),
    isMirrored: withFallback(z.boolean(), false),
    // The current time would mark the tracing's comparisons as edited.
    updatedAt: withFallback(dateTimeSchema, new Date(0).toISOString()),
  }),
  comparisons: z
    .object({
      id: idSchema,
      horseId: idSchema,
      tracingIds: z.array(idSchema).min(2),
      mode: withFallback(z.enum(COMPARISON_MODES), 'overlay'),
      observation: optionalNotes,
      createdAt: timestamp,
      updatedAt: dateTimeSchema.nullish(),
    })
    .transform(fields => ({ ...fields, updatedAt: fields.updatedAt ?? fields.createdAt })),
  reports: z.object({
    id: idSchema,
    horseId: idSchema,
    paper: z.enum(PAPER_SIZES),
    visitIds: optionalIds,
    comparisonIds: optionalIds,
    includePhotos: withFallback(z.boolean(), true),
    includeNotes: withFallback(z.boolean(), true),
    includeAdjustments: withFallback(z.boolean(), true),
    includeTrueSizePages: withFallback(z.boolean(), false),
    createdAt: timestamp,
  }),
  saddleModels: z.object({
    id: idSchema,
    name: requiredNameSchema,
    source: withFallback(z.enum(MODEL_SOURCES), 'imported'),
    byteSize,
    createdAt: timestamp,
  }),
  fitterProfile: z.object({
    name: optionalShortText,
    qualifications: optionalShortText,
    contactDetails: optionalNotes,
  }),
};

/**
 * Returns `fields` as a record of `tableName` that is saved now, or throws
 * AppError('invalidRecord').
 */
export function parseSavedRecord(tableName, fields) {
  const updatedAt = new Date().toISOString();
  const { data, error } = recordSchemas[tableName].safeParse({ ...fields, updatedAt });
  if (error) {
    throw new AppError('invalidRecord', { tableName, field: error.issues[0].path[0] }, error);
  }
  return data;
}
