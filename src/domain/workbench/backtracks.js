// A backtrack is a run of points that doubles back along the contour's direction of travel,
// given as the inclusive range `{startIndex, endIndex}`.

/** Shallower backtracks, as a fraction of the contour's extent, are hand tremor. */
const MIN_DEPTH_FRACTION = 0.004;
const MIN_DEPTH_PX = 2;
/** The chord of a partly drawn contour is tilted, so directions either side of it are tried. */
const CHORD_OFFSETS_RAD = [0, -0.4, 0.4];

function findBacktracksAlong(points, angleRad) {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const offsets = points.map(({ x, y }) => x * cosine + y * sine);
  const lastIndex = points.length - 1;
  const progress = offsets[lastIndex] < offsets[0] ? offsets.map(offset => -offset) : offsets;
  const minProgress = Math.min(...progress);
  const minDepth = Math.max(
    MIN_DEPTH_PX,
    MIN_DEPTH_FRACTION * (Math.max(...progress) - minProgress),
  );

  const rearmostIndex = progress.indexOf(minProgress);
  const runs = [{ startIndex: 0, endIndex: rearmostIndex - 1, depth: progress[0] - minProgress }];
  let foremostIndex = rearmostIndex;
  for (let index = rearmostIndex + 1; index <= lastIndex; index++) {
    const depth = progress[foremostIndex] - progress[index];
    if (depth <= 0) {
      foremostIndex = index;
    } else if (index === foremostIndex + 1) {
      runs.push({ startIndex: index, endIndex: index, depth });
    } else {
      const run = runs[runs.length - 1];
      run.endIndex = index;
      run.depth = Math.max(run.depth, depth);
    }
  }
  return runs
    .filter(run => run.depth > minDepth)
    .map(({ startIndex, endIndex }) => ({ startIndex, endIndex }));
}

/** Finds the backtracks along `axisAngleRad`, or along the contour's chord if that is null. */
export function findBacktracks(points, axisAngleRad) {
  if (points.length < 3) {
    return [];
  }
  if (axisAngleRad !== null) {
    return findBacktracksAlong(points, axisAngleRad);
  }
  const last = points[points.length - 1];
  const chordAngleRad = Math.atan2(last.y - points[0].y, last.x - points[0].x);
  const results = CHORD_OFFSETS_RAD.map(offsetRad =>
    findBacktracksAlong(points, chordAngleRad + offsetRad),
  );
  return results.some(backtracks => backtracks.length === 0) ? [] : results[0];
}

export function trimBacktracks(points, backtracks) {
  return points.filter(
    (_, index) =>
      !backtracks.some(({ startIndex, endIndex }) => index >= startIndex && index <= endIndex),
  );
}
