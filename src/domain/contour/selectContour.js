import { clamp } from '../clamp';
import { countCorners, hasContourShape } from './contourShape';
import { isCutFlank, isFreehandStroke } from './flatLines';
import { STEP_PX } from './lineFilter';
import { getDistance, getPose, isNear, isStraight, measureSpan, sumScores } from './polyline';
import { measureCrossSection } from './profile';
import { getMedian, getQuantile, getRatio } from './statistics';
import { isCutEnd, trimHooks } from './trimHooks';

/** A contour spans at least this fraction of the image's longer side; handwriting does not. */
const MIN_SPAN_FRACTION = 0.5;
const MIN_TARGET_SPAN_FRACTION = 0.1;
const MIN_EVIDENCE_PER_POINT = 0.3;

/** A curve that the user framed is preferred to a neighbouring one that the frame cuts. */
const CUT_END_WEIGHT = 0.85;

/** A corner often marks where the search left the pen line for a mark that crosses it. */
const CORNER_WEIGHT = 0.9;

/** Near a tap, a contour is preferred to a straight line or a scribble. */
const ODD_SHAPE_WEIGHT = 0.25;

/** Two lines are variants of one pen line if they share this fraction of their points. */
const MIN_SHARED_FRACTION = 0.6;
const MAX_PEN_CONTRAST_RATIO = 1.5;

/** Wood grain lies on a surface much darker than the paper, among parallel lines like itself. */
const MAX_GRAIN_BRIGHTNESS = 0.6;
const GRAIN_SEARCH_RADIUS_PX = 30;
const GRAIN_SAMPLE_STRIDE = 5;

/** Caps each point's score, so that a faint pencil line competes with ink by its length. */
const sumEvidence = points => points.reduce((sum, { score }) => sum + clamp(score, -1, 1), 0);

const isCurved = line => !isStraight(line) && hasContourShape(line.points);

const getCornerWeight = points => CORNER_WEIGHT ** countCorners(points);

/** Returns the line with the highest positive rating, or null. */
function findBest(lines, rate) {
  const ratings = lines.map(rate);
  return lines[ratings.indexOf(Math.max(Number.MIN_VALUE, ...ratings))] ?? null;
}

function isGrain(image, { points, lineWidth, contrast }, paperLevel) {
  const options = { lineWidth, searchRadius: GRAIN_SEARCH_RADIUS_PX, rowCount: 3 };
  const sections = points
    .map((_, index) => index)
    .filter(index => index % GRAIN_SAMPLE_STRIDE === 0)
    .map(index => measureCrossSection(image, getPose(points, index, 2), options));
  const surfaceLevel = getMedian(sections.map(({ level }) => level)) / (1 - contrast);
  const lineCounts = sections.map(
    ({ valleys }) => valleys.filter(valley => valley.contrast > 0.4 * contrast).length,
  );
  return surfaceLevel < MAX_GRAIN_BRIGHTNESS * paperLevel && getQuantile(lineCounts, 0.7) > 1;
}

/** Rates a line against other lines of the image. */
function rateLine(image, { points }) {
  const cutEndCount = [points[0], points[points.length - 1]].filter(end =>
    isCutEnd(image, end),
  ).length;
  return sumEvidence(points) * CUT_END_WEIGHT ** cutEndCount * getCornerWeight(points);
}

/** Rates a line against its variants. One pen draws a contour, so other ink earns nothing. */
function rateVariant({ points, contrast }) {
  const penPoints = points.filter(
    point => point.score <= 0 || getRatio(point.contrast, contrast) < MAX_PEN_CONTRAST_RATIO,
  );
  return sumScores(penPoints) * getCornerWeight(points);
}

/** Returns the best of the `candidates` that share most of `line`: other seeds traced it too. */
function selectVariant(line, candidates) {
  const isVariant = ({ points }) =>
    line.points.filter(point => isNear(point, points, STEP_PX)).length >=
    MIN_SHARED_FRACTION * line.points.length;
  return findBest(candidates.filter(isVariant), rateVariant) ?? line;
}

/** Returns the lines, without their hooks, that are well inked and span at least `minSpan` px. */
function listLongLines(image, lines, minSpan) {
  const isLong = ({ points }) => measureSpan(points) >= minSpan;
  return lines
    .filter(isLong)
    .map(line => trimHooks(image, line))
    .filter(isLong)
    .filter(({ points }) => sumEvidence(points) >= MIN_EVIDENCE_PER_POINT * points.length);
}

/** Returns the line of `lines` that is most likely the framed contour, or null. */
export function selectContour(image, lines, { paperLevel }) {
  const minSpan = MIN_SPAN_FRACTION * Math.max(image.width, image.height);
  const candidates = listLongLines(image, lines, minSpan).filter(
    candidate =>
      (isCurved(candidate) || isCutFlank(image, candidate)) &&
      !isFreehandStroke(image, candidate) &&
      !isGrain(image, candidate, paperLevel),
  );
  const line = findBest(candidates, candidate => rateLine(image, candidate));
  return line && selectVariant(line, candidates);
}

/**
 * Returns the line of `lines` that a tap at `target` `{x, y, radius}` most likely means, or null.
 * The tap vouches for the line, so it may be short or straight.
 */
export function selectTargetLine(image, lines, target) {
  const minSpan = MIN_TARGET_SPAN_FRACTION * Math.max(image.width, image.height);
  const measureProximity = ({ points }) =>
    1 - Math.min(...points.map(point => getDistance(point, target))) / target.radius;
  const candidates = listLongLines(image, lines, minSpan).filter(
    candidate => measureProximity(candidate) > 0,
  );
  const line = findBest(candidates, candidate => {
    const shapeWeight = isCurved(candidate) ? 1 : ODD_SHAPE_WEIGHT;
    return measureProximity(candidate) * Math.sqrt(shapeWeight * sumEvidence(candidate.points));
  });
  return line && isCurved(line) ? selectVariant(line, candidates.filter(isCurved)) : line;
}
