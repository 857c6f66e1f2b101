import { z } from 'zod';
import { AppError } from '../AppError';
import { dateTimeSchema, idSchema } from '../validation/fieldSchemas';
import { MAX_PHOTO_PIXELS } from '../validation/limits';
import { recordSchemas } from '../validation/recordSchemas';
import { mapArrayNames, REFERENCES } from './backupFormat';
import { quoteValue } from './quoteValue';

const mediaFields = {
  data: z.string().nullable(),
  sha256: z.hash('sha256').toLowerCase().nullish(),
};

const optionalSidePx = recordSchemas.photos.shape.widthPx.nullish();

/** Dimensions are optional when there is an image to measure. */
const photoSchema = recordSchemas.photos
  .extend({ ...mediaFields, widthPx: optionalSidePx, heightPx: optionalSidePx })
  .refine(({ data, widthPx }) => data !== null || widthPx, { path: ['widthPx'] })
  .refine(({ data, heightPx }) => data !== null || heightPx, { path: ['heightPx'] })
  .refine(({ widthPx, heightPx }) => (widthPx ?? 0) * (heightPx ?? 0) <= MAX_PHOTO_PIXELS, {
    path: ['widthPx'],
  });

const backupRecordSchemas = {
  ...recordSchemas,
  photos: photoSchema,
  saddleModels: recordSchemas.saddleModels.extend(mediaFields),
};

const propertySchemas = {
  exportedAt: z.preprocess(normalizeDateTime, dateTimeSchema.nullable()),
  fitterProfile: recordSchemas.fitterProfile.nullable(),
  set: z
    .object({ id: idSchema, fileNumber: z.int().positive(), fileCount: z.int().positive() })
    .nullable(),
  ...mapArrayNames(() => z.array(z.unknown()).nullable()),
};

const DATE_TIME_FIELDS = ['createdAt', 'updatedAt', 'capturedAt'];
const ID_FIELDS = mapArrayNames(arrayName => ['id', ...Object.keys(REFERENCES[arrayName])]);

const stringifyId = id => (Number.isSafeInteger(id) ? String(id) : id);

/** Accepts a space before the time, no seconds, and an offset without a colon. */
function normalizeDateTime(value) {
  return typeof value === 'string'
    ? value
        .replace(/^(\S{10}) /, '$1T')
        .replace(/(T\d\d:\d\d)(?!:)/, '$1:00')
        .replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
    : value;
}

function normalizeFields(arrayName, fields) {
  const copy = { ...fields };
  for (const field of DATE_TIME_FIELDS) {
    copy[field] = normalizeDateTime(fields[field]);
  }
  for (const field of ID_FIELDS[arrayName]) {
    const value = fields[field] ?? undefined;
    copy[field] = Array.isArray(value) ? value.map(stringifyId) : stringifyId(value);
  }
  return copy;
}

function describeIssue({ path }, fields) {
  return { field: path.join('.'), value: path.reduce((parent, key) => parent?.[key], fields) };
}

function createRecordError(issue, fields, { arrayName, number }) {
  const { field, value } = describeIssue(issue, fields);
  if (value !== undefined) {
    return new AppError('backupInvalidValue', {
      arrayName,
      number,
      field,
      value: quoteValue(value),
      // Selects the variant of the message that says what form the value must have.
      context: issue.format ?? issue.expected,
    });
  }
  const ownerArrayName = REFERENCES[arrayName][field];
  return ownerArrayName && field.endsWith('Id')
    ? new AppError('backupMissingOwner', { arrayName, number, field, ownerArrayName })
    : new AppError('backupMissingField', { arrayName, number, field });
}

/** Validates element `number` (from 1) of `arrayName`, and returns it with defaults filled in. */
export function parseBackupRecord(arrayName, element, number) {
  if (element === null || typeof element !== 'object' || Array.isArray(element)) {
    throw new AppError('backupInvalidRecord', { arrayName, number, value: quoteValue(element) });
  }
  const fields = normalizeFields(arrayName, element);
  const { data, error } = backupRecordSchemas[arrayName].safeParse(fields);
  if (error) {
    throw createRecordError(error.issues[0], fields, { arrayName, number });
  }
  return data;
}

/** Validates the top-level property `key`. Returns its value, or null if `key` is unknown. */
export function parseBackupProperty(key, propertyValue) {
  if (!Object.hasOwn(propertySchemas, key)) {
    return null;
  }
  const { data, error } = propertySchemas[key].safeParse(propertyValue);
  if (error) {
    const path = [key, ...error.issues[0].path];
    const { field, value = null } = describeIssue({ path }, { [key]: propertyValue });
    throw new AppError('backupInvalidProperty', { field, value: quoteValue(value) });
  }
  return data;
}
