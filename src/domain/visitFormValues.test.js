import { buildAdjustment, buildMeasurement, buildVisit } from '../../test/builders';
import {
  createNewVisitValues,
  createNextMeasurementRow,
  findPreviousVisit,
} from './visitFormValues';

describe('a follow-up', () => {
  const measurement = buildMeasurement({
    location: 'other',
    locationLabel: 'Topline',
    method: 'wire',
    valueMm: 420,
    notes: 'Windy',
  });
  const previousVisit = buildVisit({
    notes: 'Recheck',
    measurements: [measurement],
    adjustments: [buildAdjustment()],
  });
  const values = createNewVisitValues('2027-01-08', previousVisit);

  test('copies the saddle and nothing that was observed', () => {
    expect(values).toMatchObject({
      visitDate: '2027-01-08',
      saddleMake: 'Albion',
      treeWidth: 'M',
      notes: '',
      adjustments: [],
    });
  });

  test('copies the location and method of a row, without its value', () => {
    expect(values.measurements).toMatchObject([
      { location: 'other', locationLabel: 'Topline', method: 'wire', valueMm: '', notes: '' },
    ]);
  });

  test('gives each row a new id', () => {
    expect(values.measurements[0].id).not.toBe(measurement.id);
  });
});

test('an added row takes the next unused location and the last method', () => {
  expect(createNextMeasurementRow([{ location: 'withers', method: 'wire' }])).toMatchObject({
    location: '2in_behind_withers',
    method: 'wire',
  });
});

test.each([
  ['2026-12-01', '2026-07-12'],
  ['2027-01-08', '2027-01-08'],
  ['2026-01-01', undefined],
])('a new visit on %s follows the visit on %s', (visitDate, expectedDate) => {
  const timeline = [{ visitDate: '2027-01-08' }, { visitDate: '2026-07-12' }];
  expect(findPreviousVisit(timeline, visitDate)?.visitDate).toBe(expectedDate);
});
