// Every issue message is a key of the string catalogue.
import { z } from 'zod';
import { MAX_AGE_YEARS, MAX_MEASUREMENT_MM, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';
import { parseNumber } from './parseNumber';

/** Counts code points, so that an emoji is one character. A code point has at most 2 code units. */
function isWithinLength(text, maxLength) {
  return (
    text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength)
  );
}

export const shortTextSchema = z
  .string()
  .trim()
  .refine(text => isWithinLength(text, MAX_NAME_LENGTH), 'validation.textTooLong');

export const requiredNameSchema = shortTextSchema.min(1, 'validation.nameRequired');

export const notesSchema = z
  .string()
  .refine(text => isWithinLength(text, MAX_NOTES_LENGTH), 'validation.notesTooLong');

export const idSchema = z.string().min(1);

export const calendarDateSchema = z.iso.date('validation.dateInvalid');

/** Normalises to UTC with milliseconds, so that stored datetimes sort as strings. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true, local: true, error: 'validation.dateInvalid' })
  .transform(text => new Date(text).toISOString())
  // An offset can move the year past 9999, which a later backup could not hold.
  .pipe(z.iso.datetime('validation.dateInvalid'));

export const ageYearsSchema = z
  .int('validation.ageRange')
  .min(0, 'validation.ageRange')
  .max(MAX_AGE_YEARS, 'validation.ageRange');

export const measurementValueSchema = z
  .number('validation.measurementRange')
  .min(0, 'validation.measurementRange')
  .max(MAX_MEASUREMENT_MM, 'validation.measurementRange');

export const pointSchema = z.object({ x: z.number(), y: z.number() });

/** Returns the schema of a text field that yields null when blank, else a `numberSchema` value. */
export function createNumberInputSchema(numberSchema) {
  return z
    .string()
    .transform((text, context) => {
      const { value, errorKey } = parseNumber(text);
      if (errorKey) {
        context.issues.push({ code: 'custom', message: errorKey, input: text });
        return z.NEVER;
      }
      return value;
    })
    .pipe(numberSchema.nullable());
}

/** Returns `schema` with the rule that an `other` location has a `locationLabel`. */
export function requireLocationLabel(schema) {
  return schema.refine(({ location, locationLabel }) => location !== 'other' || locationLabel, {
    path: ['locationLabel'],
    error: 'validation.locationLabelRequired',
  });
}
