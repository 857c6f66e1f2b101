// Prints the detector's accuracy on generated sheets, one row per category.
// Usage: npm run score:contour -- [firstSeed] [seedCount]
import { detectContour } from '../../src/domain/contour/detectContour';
import { getMedian } from '../../src/domain/contour/statistics';
import { NEGATIVE_CATEGORIES, POSITIVE_CATEGORIES } from '../../test/contour/categories';
import { generateSheet } from '../../test/contour/generateSheet';
import { scoreSuggestion } from '../../test/contour/scoreSuggestion';

/** Seeds from here on are held out: tune the detector on lower ones only. */
const FIRST_HELD_OUT_SEED = 1000;

function printRow(name, scores) {
  const successes = scores.filter(({ isSuccess }) => isSuccess);
  const errorsMm = successes.flatMap(({ meanErrorMm }) => meanErrorMm ?? []);
  const error = errorsMm.length > 0 ? `${getMedian(errorsMm).toFixed(3)} mm` : '';
  console.log(name.padEnd(32), `${successes.length}/${scores.length}`.padStart(9), error);
}

function scoreCategories(groupName, categories, seeds) {
  const scores = Object.entries(categories).flatMap(([name, options]) => {
    const categoryScores = seeds.map(seed => {
      const sheet = generateSheet(`${name} ${seed}`, options);
      return scoreSuggestion(detectContour(sheet.image), sheet);
    });
    printRow(name, categoryScores);
    return categoryScores;
  });
  printRow(groupName, scores);
}

const [firstSeed = FIRST_HELD_OUT_SEED, seedCount = 20] = process.argv.slice(2).map(Number);
const seedRange = Array.from({ length: seedCount }, (_, index) => firstSeed + index);
scoreCategories('ALL CONTOURS', POSITIVE_CATEGORIES, seedRange);
scoreCategories('ALL NEGATIVES', NEGATIVE_CATEGORIES, seedRange);
