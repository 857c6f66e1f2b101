/** Per EXIF orientation, what makes a stored image upright: a left-right mirror, then a rotation. */
const TRANSFORMS = {
  1: { isMirrored: false, clockwiseDegrees: 0 },
  2: { isMirrored: true, clockwiseDegrees: 0 },
  3: { isMirrored: false, clockwiseDegrees: 180 },
  4: { isMirrored: true, clockwiseDegrees: 180 },
  5: { isMirrored: true, clockwiseDegrees: 270 },
  6: { isMirrored: false, clockwiseDegrees: 90 },
  7: { isMirrored: true, clockwiseDegrees: 90 },
  8: { isMirrored: false, clockwiseDegrees: 270 },
};

/** An absent or invalid `exifOrientation` means that the image is stored upright. */
export function getUprightTransform(exifOrientation) {
  return TRANSFORMS[exifOrientation] ?? TRANSFORMS[1];
}

/** Returns the size of an image after `transform`, which is also its size before it. */
export function transformSize({ width, height }, { clockwiseDegrees }) {
  return clockwiseDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Maps `uprightRect`, in an upright image of `uprightSize`, to stored pixels. */
export function toStoredRect(uprightRect, uprightSize, { isMirrored, clockwiseDegrees }) {
  let rect = uprightRect;
  let size = uprightSize;
  for (let undoneDegrees = 0; undoneDegrees < clockwiseDegrees; undoneDegrees += 90) {
    rect = {
      x: rect.y,
      y: size.width - rect.x - rect.width,
      width: rect.height,
      height: rect.width,
    };
    size = { width: size.height, height: size.width };
  }
  return isMirrored ? { ...rect, x: size.width - rect.x - rect.width } : rect;
}
