import { createId } from '../createId';
import { isCalibrated } from '../geometry';
import { formatReferenceLength } from './referenceLength';
import { proposeSite, toSite } from './sites';
import { createDocument, toDocument } from './tracingDocument';

const EMPTY_LENGTH_INPUT = { text: '', unit: 'mm' };

function getRequestedSite({ measurementId, location, locationLabel }, { measurements }) {
  const requested = location
    ? { id: measurementId, location, locationLabel }
    : measurements.find(({ id }) => id === measurementId);
  return requested ? toSite(requested) : null;
}

/**
 * Returns what the editor starts from: a stored draft, else the tracing `params.tracingId`, else a
 * new tracing. Returns null if that tracing no longer exists.
 */
export function createSession(params, { photo, visit, photoTracings, draft, lastLengthInput }) {
  const imageSize = { width: photo.widthPx, height: photo.heightPx };
  const session = { photo, imageSize };
  if (draft) {
    return { ...session, ...draft.content, tracingId: draft.id, isDraftRestored: true };
  }
  const tracing = photoTracings.find(({ id }) => id === params.tracingId);
  if (params.tracingId && !tracing) {
    return null;
  }
  const lengthInput = lastLengthInput ?? EMPTY_LENGTH_INPUT;
  const calibrated = (tracing ? [tracing, ...photoTracings] : photoTracings).find(isCalibrated);
  return {
    ...session,
    tracingId: tracing?.id ?? createId(),
    isDraftRestored: false,
    document: tracing
      ? toDocument(tracing, imageSize)
      : createDocument(getRequestedSite(params, visit) ?? proposeSite(photo, visit), photoTracings),
    lengthInput: calibrated
      ? formatReferenceLength(calibrated.scaleLengthMm, lengthInput.unit)
      : lengthInput,
  };
}
