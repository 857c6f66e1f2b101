// A document is a Tracing's editable fields, plus the two axis handles and `isAlignmentConfirmed`.
// `scaleLengthMm` is null until the scale is confirmed, and `alignAngleRad` is null until a
// direction is chosen, confirmed or taken from an earlier tracing of the photo.
import { isAligned, isCalibrated, isNamedLocation } from '../geometry';
import {
  createAxisHandles,
  getAxisDirection,
  getDefaultAngle,
  orientEndsDownward,
  reverseAngle,
} from './axis';
import { movePoint } from './controlPoints';
import { getDistance } from './polyline';

const MIN_AXIS_LENGTH_PX = 20;
const NO_SCALE = { scalePx1: null, scalePx2: null, scaleLengthMm: null };
const NO_ALIGNMENT = {
  alignOrigin: null,
  axisPx1: null,
  axisPx2: null,
  alignAngleRad: null,
  isMirrored: false,
  isAlignmentConfirmed: false,
};

/**
 * Returns an empty document at `site`, which is `{location, locationLabel, measurementId}`. It
 * offers the scale points, angle and mirroring of `photoTracings`, unconfirmed, and no origin.
 */
export function createDocument(site, photoTracings) {
  const calibrated = photoTracings.find(isCalibrated);
  const aligned = photoTracings.find(isAligned);
  return {
    ...site,
    points: [],
    ...NO_SCALE,
    ...NO_ALIGNMENT,
    ...(calibrated && { scalePx1: calibrated.scalePx1, scalePx2: calibrated.scalePx2 }),
    ...(aligned && { alignAngleRad: aligned.alignAngleRad, isMirrored: aligned.isMirrored }),
  };
}

export function toDocument(tracing, imageSize) {
  const { location, locationLabel, measurementId, points } = tracing;
  const { scalePx1, scalePx2, scaleLengthMm, alignOrigin, alignAngleRad, isMirrored } = tracing;
  return {
    ...createDocument({ location, locationLabel, measurementId }, []),
    points,
    ...(isCalibrated(tracing) && { scalePx1, scalePx2, scaleLengthMm }),
    ...(isAligned(tracing) && {
      alignOrigin,
      ...createAxisHandles(alignOrigin, alignAngleRad, imageSize),
      alignAngleRad,
      isMirrored,
      isAlignmentConfirmed: true,
    }),
  };
}

/** Returns the Tracing fields to save. Unconfirmed and invalid values become null. */
export function toTracingFields(document) {
  const { axisPx1, axisPx2, isAlignmentConfirmed, ...fields } = document;
  return {
    ...fields,
    ...(!isCalibrated(document) && NO_SCALE),
    ...(!isAlignmentConfirmed && { alignOrigin: null, alignAngleRad: null, isMirrored: false }),
  };
}

/** Returns the chosen direction of a document with an axis, or else the proposed one. */
export function getAxisAngle(document) {
  if (document.alignAngleRad !== null) {
    return document.alignAngleRad;
  }
  const angleRad = getAxisDirection(document.axisPx1, document.axisPx2, 0);
  return isNamedLocation(document) ? orientEndsDownward(document.points, angleRad) : angleRad;
}

/** A handle is `{field}` for one of the document's points, or `{field: 'points', span}`. */
export function getHandlePosition(document, handle) {
  'worklet';
  return handle.field === 'points' ? document.points[handle.span.index] : document[handle.field];
}

function moveAxisHandle(document, field, position) {
  const moved = { ...document, [field]: position };
  if (getDistance(moved.axisPx1, moved.axisPx2) < MIN_AXIS_LENGTH_PX) {
    return document;
  }
  return document.alignAngleRad === null
    ? moved
    : {
        ...moved,
        alignAngleRad: getAxisDirection(moved.axisPx1, moved.axisPx2, document.alignAngleRad),
      };
}

/** Places or moves `handle`. Placing the origin also lays out the axis handles through it. */
export function moveHandle(document, handle, position, imageSize) {
  const { field, span } = handle;
  const currentPosition = getHandlePosition(document, handle);
  if (currentPosition !== null && getDistance(currentPosition, position) === 0) {
    return document;
  }
  if (field === 'points') {
    return { ...document, points: movePoint(document.points, span, position) };
  }
  if (field === 'axisPx1' || field === 'axisPx2') {
    return moveAxisHandle(document, field, position);
  }
  if (field === 'alignOrigin' && document.axisPx1 === null) {
    const angleRad = document.alignAngleRad ?? getDefaultAngle(document.points);
    return {
      ...document,
      alignOrigin: position,
      ...createAxisHandles(position, angleRad, imageSize),
    };
  }
  return { ...document, [field]: position };
}

export function confirmAlignment(document) {
  return { ...document, alignAngleRad: getAxisAngle(document), isAlignmentConfirmed: true };
}

export function flipLeftRight(document) {
  return { ...document, isMirrored: !document.isMirrored };
}

/** A half turn reverses both axes, so the mirroring is toggled to restore left and right. */
export function flipUpDown(document) {
  return flipLeftRight({ ...document, alignAngleRad: reverseAngle(getAxisAngle(document)) });
}

export function clearScale(document) {
  return { ...document, ...NO_SCALE };
}

export function clearAlignment(document) {
  return { ...document, ...NO_ALIGNMENT };
}
