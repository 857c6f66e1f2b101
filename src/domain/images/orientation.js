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
