// A profile is the gray level across a line, averaged over a short length of it. A pen line is a
// valley in its profile; a shadow edge is a step, and noise averages out.

const ROW_SPACING_PX = 1.5;

/** Added to the paper level in contrast ratios, so that noise in near-black areas stays small. */
const DARK_LEVEL = 16;

/**
 * Returns `2 * radius + 1` gray levels, 1 px apart along the normal (-sin, cos) of `pose`
 * `{x, y, heading}`. Each is the mean of `rowCount` bilinear samples along the heading.
 */
export function sampleProfile(image, pose, radius, rowCount) {
  const { pixels, width, height } = image;
  const cos = Math.cos(pose.heading);
  const sin = Math.sin(pose.heading);
  const maxX = width - 1.001;
  const maxY = height - 1.001;
  const profile = [];
  for (let offset = -radius; offset <= radius; offset++) {
    let sum = 0;
    for (let row = 0; row < rowCount; row++) {
      const along = (row - (rowCount - 1) / 2) * ROW_SPACING_PX;
      let x = pose.x - 0.5 + along * cos - offset * sin;
      let y = pose.y - 0.5 + along * sin + offset * cos;
      if (x < 0 || y < 0 || x > maxX || y > maxY) {
        x = Math.max(0, Math.min(maxX, x));
        y = Math.max(0, Math.min(maxY, y));
      }
      const left = x | 0;
      const top = y | 0;
      const index = top * width + left;
      const upperLeft = pixels[index];
      const lowerLeft = pixels[index + width];
      const upper = upperLeft + (x - left) * (pixels[index + 1] - upperLeft);
      const lower = lowerLeft + (x - left) * (pixels[index + width + 1] - lowerLeft);
      sum += upper + (y - top) * (lower - upper);
    }
    profile.push(sum / rowCount);
  }
  return profile;
}

/** Returns the distance in px from the centre of a line `lineWidth` px wide to clean paper. */
export const getPaperOffset = lineWidth => Math.round(0.6 * lineWidth + 2);

/** Returns `depth` as a fraction of `paperLevel`, which a shadow leaves nearly unchanged. */
export const getContrast = (depth, paperLevel) => depth / (paperLevel + DARK_LEVEL);

/** Returns the triangle-weighted mean of `profile` within `radius` of `index`. */
function getCoreLevel(profile, index, radius) {
  let sum = (radius + 1) * profile[index];
  for (let distance = 1; distance <= radius; distance++) {
    sum += (radius + 1 - distance) * (profile[index - distance] + profile[index + distance]);
  }
  return sum / ((radius + 1) * (radius + 1));
}

/**
 * Returns the gray `level` at `pose` and the `valleys` `{offset, level, depth, contrast}` within
 * `searchRadius` px of it. Depth is measured from the darker side, so a step has none.
 */
export function measureCrossSection(image, pose, { lineWidth, searchRadius, rowCount }) {
  const paperOffset = getPaperOffset(lineWidth);
  const coreRadius = Math.max(1, Math.round(lineWidth / 2));
  const radius = searchRadius + paperOffset + 1;
  const profile = sampleProfile(image, pose, radius, rowCount);
  const valleys = [];
  let previous = getCoreLevel(profile, radius - searchRadius - 1, coreRadius);
  let level = getCoreLevel(profile, radius - searchRadius, coreRadius);
  for (let index = radius - searchRadius; index <= radius + searchRadius; index++) {
    const next = getCoreLevel(profile, index + 1, coreRadius);
    if (level < previous && level <= next) {
      const leftLevel = (profile[index - paperOffset] + profile[index - paperOffset - 1]) / 2;
      const rightLevel = (profile[index + paperOffset] + profile[index + paperOffset + 1]) / 2;
      const paperLevel = Math.min(leftLevel, rightLevel);
      const depth = paperLevel - level;
      if (depth > 0) {
        const offset = index - radius + (previous - next) / (2 * (previous - 2 * level + next));
        valleys.push({ offset, level, depth, contrast: getContrast(depth, paperLevel) });
      }
    }
    previous = level;
    level = next;
  }
  return { level: getCoreLevel(profile, radius, coreRadius), valleys };
}

/** Returns the `center` and the `width` at half `depth` of the minimum at `levels[index]`. */
export function measureExtent(levels, index, depth) {
  const halfLevel = levels[index] + depth / 2;
  const findCrossing = direction => {
    let inner = index;
    while (levels[inner + direction] < halfLevel) {
      inner += direction;
    }
    const rise = levels[inner + direction] - levels[inner];
    return inner + (direction * (halfLevel - levels[inner])) / rise;
  };
  const start = findCrossing(-1);
  const end = findCrossing(1);
  return { center: (start + end) / 2 + 0.5, width: end - start };
}

/** Returns the point `offset` px along the normal of `pose`. */
export function offsetPose(pose, offset) {
  return {
    x: pose.x - offset * Math.sin(pose.heading),
    y: pose.y + offset * Math.cos(pose.heading),
  };
}
