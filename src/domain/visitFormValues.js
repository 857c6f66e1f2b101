// The values of the visit form. They equal the record's fields, except that `valueMm` is text.
import { createId } from './createId';
import { SADDLE_FIELDS } from './saddleFields';
import { LOCATIONS, METHODS } from './validation/enums';
import { formatNumberInput } from './validation/parseNumber';

function getSaddleValues(visit) {
  return Object.fromEntries(SADDLE_FIELDS.map(field => [field, visit?.[field] ?? '']));
}

function createMeasurementRow({ location, locationLabel = '', method }) {
  return { id: createId(), location, locationLabel, method, valueMm: '', notes: '' };
}

/** Returns the row to add after `rows`: the first unused location, with the last row's method. */
export function createNextMeasurementRow(rows) {
  const isUnused = location => location !== 'other' && rows.every(row => row.location !== location);
  return createMeasurementRow({
    location: LOCATIONS.find(isUnused) ?? LOCATIONS[0],
    method: rows[rows.length - 1]?.method ?? METHODS[0],
  });
}

export function createAdjustmentRow(visitDate) {
  return { id: createId(), kind: 'flocking', description: '', performedAt: visitDate };
}

/** A follow-up copies the saddle and each row's location and method from `previousVisit`. */
export function createNewVisitValues(visitDate, previousVisit = null) {
  return {
    visitDate,
    ...getSaddleValues(previousVisit),
    measurements: previousVisit?.measurements.map(createMeasurementRow) ?? [
      createNextMeasurementRow([]),
    ],
    adjustments: [],
    notes: '',
  };
}

export function getSavedVisitValues(visit) {
  return {
    visitDate: visit.visitDate,
    ...getSaddleValues(visit),
    measurements: visit.measurements.map(({ visitId, sortIndex, ...row }) => ({
      ...row,
      valueMm: formatNumberInput(row.valueMm),
    })),
    adjustments: visit.adjustments.map(({ visitId, sortIndex, ...row }) => row),
    notes: visit.notes,
  };
}

/** Returns the visit of `timeline` (newest first) that precedes a new visit on `visitDate`. */
export function findPreviousVisit(timeline, visitDate) {
  return timeline.find(visit => visit.visitDate <= visitDate) ?? null;
}
