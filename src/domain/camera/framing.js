/** The camera's frame is 4:3. */
const FRAME_ASPECT_RATIO = 4 / 3;

const isLandscape = ({ width, height }) => width > height;

/** Returns the largest camera frame that fits `box`, in the orientation of `windowSize`. */
export function fitFrame(box, windowSize) {
  const aspectRatio = isLandscape(windowSize) ? FRAME_ASPECT_RATIO : 1 / FRAME_ASPECT_RATIO;
  const width = Math.min(box.width, box.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/**
 * Returns the box, centred on `frame`, in which to draw the earlier `photo`, and its rotation. It
 * starts with its long side along the frame's, and `quarterTurnCount` turns it further.
 */
export function layoutGhost(photo, frame, quarterTurnCount) {
  const isCrosswise =
    isLandscape({ width: photo.widthPx, height: photo.heightPx }) !== isLandscape(frame);
  const clockwiseDegrees = ((quarterTurnCount + (isCrosswise ? 1 : 0)) * 90) % 360;
  const [width, height] =
    clockwiseDegrees % 180 === 0 ? [frame.width, frame.height] : [frame.height, frame.width];
  return {
    box: { left: (frame.width - width) / 2, top: (frame.height - height) / 2, width, height },
    clockwiseDegrees,
  };
}
