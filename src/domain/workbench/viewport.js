// A transform maps image px to screen pt: `screen = image * scale + offset`.
// A layout is `{canvasSize: {width, height}, imageSize: {width, height}}`.
import { clamp } from '../clamp';

/** Screen pt per image px at the greatest zoom. */
const MAX_SCALE = 4;
/** The height taken by the buttons that float over the canvas's lower edge. */
const BUTTON_CLEARANCE_PT = 68;

/** Fits the photo above the buttons, unless they take more than half of the canvas. */
function getFitScale({ canvasSize, imageSize }) {
  'worklet';
  const clearHeight = Math.max(canvasSize.height - BUTTON_CLEARANCE_PT, canvasSize.height / 2);
  return Math.min(canvasSize.width / imageSize.width, clearHeight / imageSize.height);
}

export function toImagePoint(transform, screenPoint) {
  'worklet';
  return {
    x: (screenPoint.x - transform.offsetX) / transform.scale,
    y: (screenPoint.y - transform.offsetY) / transform.scale,
  };
}

export function toScreenPoint(transform, imagePoint) {
  'worklet';
  return {
    x: imagePoint.x * transform.scale + transform.offsetX,
    y: imagePoint.y * transform.scale + transform.offsetY,
  };
}

export function clampToImage(point, imageSize) {
  'worklet';
  return { x: clamp(point.x, 0, imageSize.width), y: clamp(point.y, 0, imageSize.height) };
}

function getCenter(size) {
  'worklet';
  return { x: size.width / 2, y: size.height / 2 };
}

/** Returns the y of the fitted photo's centre, raised clear of the buttons where there is room. */
function getRestingCenterY(canvasHeight, fittedHeight) {
  'worklet';
  const margin = (canvasHeight - fittedHeight) / 2;
  return canvasHeight / 2 - clamp(BUTTON_CLEARANCE_PT - margin, 0, margin);
}

/** A zoomed photo covers the fitted photo's area, except that its edges can clear the buttons. */
function clampOffset(offset, restingCenter, scaledLength, fittedLength) {
  'worklet';
  const centeredOffset = restingCenter - scaledLength / 2;
  const overflow = (scaledLength - fittedLength) / 2;
  const range = overflow + Math.min(overflow, BUTTON_CLEARANCE_PT);
  return clamp(offset, centeredOffset - range, centeredOffset + range);
}

/** Returns the allowed transform nearest to showing `imagePoint` at `screenPoint` at `scale`. */
function anchorTransform(layout, imagePoint, screenPoint, scale) {
  'worklet';
  const { canvasSize, imageSize } = layout;
  const fitScale = getFitScale(layout);
  const allowedScale = clamp(scale, fitScale, Math.max(MAX_SCALE, 2 * fitScale));
  return {
    scale: allowedScale,
    offsetX: clampOffset(
      screenPoint.x - imagePoint.x * allowedScale,
      canvasSize.width / 2,
      imageSize.width * allowedScale,
      imageSize.width * fitScale,
    ),
    offsetY: clampOffset(
      screenPoint.y - imagePoint.y * allowedScale,
      getRestingCenterY(canvasSize.height, imageSize.height * fitScale),
      imageSize.height * allowedScale,
      imageSize.height * fitScale,
    ),
  };
}

export function getFitTransform(layout) {
  'worklet';
  const { canvasSize, imageSize } = layout;
  return anchorTransform(layout, getCenter(imageSize), getCenter(canvasSize), getFitScale(layout));
}

function getMidpoint(touches) {
  'worklet';
  const last = touches[touches.length - 1];
  return { x: (touches[0].x + last.x) / 2, y: (touches[0].y + last.y) / 2 };
}

function getSpread(touches) {
  'worklet';
  const last = touches[touches.length - 1];
  return Math.max(1, Math.hypot(last.x - touches[0].x, last.y - touches[0].y));
}

/** Keeps the photo under one touch (a pan) or two (a pinch) that began at `startTouches`. */
export function followTouches(layout, startTransform, startTouches, touches) {
  'worklet';
  return anchorTransform(
    layout,
    toImagePoint(startTransform, getMidpoint(startTouches)),
    getMidpoint(touches),
    (startTransform.scale * getSpread(touches)) / getSpread(startTouches),
  );
}

/** Multiplies the scale by `factor` and centres `focusPoint` (image px), if it is not null. */
export function zoomTransform(layout, transform, factor, focusPoint) {
  'worklet';
  const center = getCenter(layout.canvasSize);
  const imagePoint = focusPoint ?? toImagePoint(transform, center);
  return anchorTransform(layout, imagePoint, center, transform.scale * factor);
}

/** A fitted photo stays fitted in the new `canvasSize`; a zoomed one keeps its scale and centre. */
export function resizeTransform(layout, transform, canvasSize) {
  'worklet';
  const resizedLayout = { ...layout, canvasSize };
  if (transform.scale <= getFitScale(layout)) {
    return getFitTransform(resizedLayout);
  }
  const imagePoint = toImagePoint(transform, getCenter(layout.canvasSize));
  return anchorTransform(resizedLayout, imagePoint, getCenter(canvasSize), transform.scale);
}
