import { MAX_SIDE_PX, runContourStages } from '../contour/detectContour';
import { orientPoints } from './trim';

const waitForNextTask = () => new Promise(resolve => setTimeout(resolve, 0));

/** Returns the size in whole px at which the detector reads `rectangle`, never enlarged. */
function getCropSize({ left, top, right, bottom }) {
  const scale = Math.min(1, MAX_SIDE_PX / Math.max(right - left, bottom - top));
  return {
    width: Math.round(scale * (right - left)),
    height: Math.round(scale * (bottom - top)),
  };
}

/**
 * Resolves to the contour within `rectangle`, or the line at `target` `{x, y, radius}`, in image px.
 * It resolves to null if there is none or `signal` aborts. `readPixels(rectangle, size)` returns
 * RGBA bytes. Other tasks run before each stage, which `onStage(stageName)` announces.
 */
export async function searchPhoto({ rectangle, target, readPixels, onStage, signal }) {
  const size = getCropSize(rectangle);
  if (size.width === 0 || size.height === 0) {
    return null;
  }
  const scaleX = size.width / (rectangle.right - rectangle.left);
  const scaleY = size.height / (rectangle.bottom - rectangle.top);
  const cropTarget = target && {
    x: (target.x - rectangle.left) * scaleX,
    y: (target.y - rectangle.top) * scaleY,
    radius: target.radius * scaleX,
  };

  await waitForNextTask();
  if (signal.aborted) {
    return null;
  }
  const data = readPixels(rectangle, size);
  const stages = runContourStages({ data, ...size, target: cropTarget });
  let stage = stages.next();
  while (!stage.done) {
    onStage(stage.value);
    await waitForNextTask();
    if (signal.aborted) {
      return null;
    }
    stage = stages.next();
  }

  const toImagePoint = ({ x, y }) => ({
    x: rectangle.left + x / scaleX,
    y: rectangle.top + y / scaleY,
  });
  return stage.value && orientPoints(stage.value.map(toImagePoint));
}
