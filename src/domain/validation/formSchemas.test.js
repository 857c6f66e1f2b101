import { createNewVisitValues } from '../visitFormValues';
import { clientFormSchema, horseFormSchema, visitFormSchema } from './formSchemas';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from './limits';

const getMessages = (schema, values) =>
  schema.safeParse(values).error?.issues.map(issue => issue.message) ?? [];

function createVisitWithRow(overrides) {
  const values = createNewVisitValues('2027-01-08');
  return { ...values, measurements: [{ ...values.measurements[0], ...overrides }] };
}

test('a name is trimmed', () => {
  expect(clientFormSchema.parse({ name: '  O’Brien ' }).name).toBe('O’Brien');
});

test('a name of spaces is missing', () => {
  expect(getMessages(clientFormSchema, { name: '  ' })).toEqual(['validation.nameRequired']);
});

test('an emoji counts as one character', () => {
  expect(getMessages(clientFormSchema, { name: '🐴'.repeat(MAX_NAME_LENGTH) })).toEqual([]);
});

test('text past a limit is refused', () => {
  const values = { name: 'a'.repeat(MAX_NAME_LENGTH + 1), notes: 'a'.repeat(MAX_NOTES_LENGTH + 1) };
  expect(getMessages(clientFormSchema, values)).toEqual([
    'validation.textTooLong',
    'validation.notesTooLong',
  ]);
});

test.each([
  ['', null],
  ['0', 0],
  [' 50 ', 50],
])('the age %p is %p', (ageYears, expectedAge) => {
  expect(horseFormSchema.parse({ name: 'Bramble', ageYears }).ageYears).toBe(expectedAge);
});

test.each(['-1', '51', '7.5'])('the age %p is out of range', ageYears => {
  expect(getMessages(horseFormSchema, { name: 'Bramble', ageYears })).toEqual([
    'validation.ageRange',
  ]);
});

test('an ambiguous value is reported at its row', () => {
  expect(
    visitFormSchema.safeParse(createVisitWithRow({ valueMm: '1,250' })).error.issues,
  ).toMatchObject([
    { path: ['measurements', 0, 'valueMm'], message: 'validation.numberAmbiguous' },
  ]);
});

test('an other location needs a label', () => {
  expect(getMessages(visitFormSchema, createVisitWithRow({ location: 'other' }))).toEqual([
    'validation.locationLabelRequired',
  ]);
});
