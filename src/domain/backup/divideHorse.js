import { AppError } from '../AppError';
import { groupBy } from '../groupBy';
import { createBundle, sumByteSizes } from './inventory';

const MIN_COMPARISON_TRACING_COUNT = 2;

const getVisitId = ({ arrayName, record }) => (arrayName === 'visits' ? record.id : record.visitId);

/** Fills each part with consecutive visits, which are the ones most often compared. */
function partitionVisits(horse, capacity) {
  const visitGroups = [...groupBy(horse.entries.filter(getVisitId), getVisitId).values()].sort(
    ([first], [second]) => first.record.visitDate.localeCompare(second.record.visitDate),
  );
  const parts = [];
  let freeByteSize = 0;
  for (const visitEntries of visitGroups) {
    const byteSize = sumByteSizes(visitEntries);
    if (byteSize > capacity) {
      const { visitDate } = visitEntries[0].record;
      throw new AppError('backupVisitTooLarge', { horseName: horse.name, visitDate });
    }
    if (byteSize > freeByteSize) {
      parts.push([]);
      freeByteSize = capacity;
    }
    parts.at(-1).push(...visitEntries);
    freeByteSize -= byteSize;
  }
  return parts;
}

/** Adds `entry` to the part that holds most of `referencedIds`, unless that is under `minCount`. */
function assignToPart(parts, entry, referencedIds, minCount) {
  const counts = parts.map(
    part => part.filter(({ record }) => referencedIds.includes(record.id)).length,
  );
  const maxCount = Math.max(...counts);
  if (maxCount >= minCount) {
    parts[counts.indexOf(maxCount)].push(entry);
  }
}

/**
 * Divides the bundle `horse` by visit into bundles of at most `capacity` bytes, client included.
 * Each repeats the horse record. `omittedCount` counts the comparisons and reports for which no
 * single part holds enough of what they reference.
 */
export function divideHorse(horse, capacity) {
  const horseLevelEntries = horse.entries.filter(entry => !getVisitId(entry));
  const getEntries = arrayName => horseLevelEntries.filter(entry => entry.arrayName === arrayName);
  const reservedByteSize = sumByteSizes(horseLevelEntries) + (horse.clientEntry?.byteSize ?? 0);
  const parts = partitionVisits(horse, capacity - reservedByteSize);

  for (const entry of getEntries('comparisons')) {
    assignToPart(parts, entry, entry.record.tracingIds, MIN_COMPARISON_TRACING_COUNT);
  }
  for (const entry of getEntries('reports')) {
    assignToPart(parts, entry, [...entry.record.visitIds, ...entry.record.comparisonIds], 1);
  }

  const horseEntries = getEntries('horses');
  return {
    bundles: parts.map(part => ({
      ...horse,
      ...createBundle([...horseEntries, ...part], horse.clientEntry),
    })),
    omittedCount: horse.entries.length - horseEntries.length - parts.flat().length,
  };
}
