export { fitBounds, getBounds } from './bounds';
export {
  getMmPerPx,
  getTracingState,
  isAligned,
  isCalibrated,
  isMeasurable,
  MAX_SCALE_LENGTH_MM,
  MIN_SCALE_DISTANCE_PX,
  MIN_SCALE_LENGTH_MM,
} from './calibration';
export { compareTracings, getPeakPair } from './compareTracings';
export { getDistinctMethods, isEditedSinceSaved } from './comparisonRecords';
export { formatChangeMm, formatMm } from './formatMm';
export { toAlignedFrame, toUprightFrame } from './frames';
export { getGapMarker, layoutContours } from './layoutContours';
export { getDistinctLocations, getLocationKey, isNamedLocation } from './locations';
export { toSvgPath } from './svgPaths';
export { getWidthRows, measureWidths } from './widths';
