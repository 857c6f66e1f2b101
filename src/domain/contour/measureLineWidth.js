import { getPose } from './polyline';
import { measureExtent, sampleProfile } from './profile';
import { getMedian } from './statistics';

const PROFILE_COUNT = 9;
const ROW_COUNT = 2;

/**
 * Returns the width of `line` at half depth, from the median of profiles along it. That discounts
 * a mark that crosses it, which can distort the width measured at its seed.
 */
export function measureLineWidth(image, { points, lineWidth }) {
  const radius = Math.ceil(lineWidth) + 6;
  const profiles = Array.from({ length: PROFILE_COUNT }, (_, rank) => {
    const index = Math.floor(((rank + 0.5) * points.length) / PROFILE_COUNT);
    return sampleProfile(image, getPose(points, index, 1), radius, ROW_COUNT);
  });
  const levels = profiles[0].map((_, index) => getMedian(profiles.map(profile => profile[index])));
  const darkestIndex = levels.indexOf(Math.min(...levels));
  const depth = Math.min(levels[0], levels[2 * radius]) - levels[darkestIndex];
  return depth > 0 ? measureExtent(levels, darkestIndex, depth).width : lineWidth;
}
