// A plan is `{id, exportedAt, files, isComplete, dividedHorses, fitterProfile}`. Each file is
// `{bundles, byteSize}`, where `byteSize` is never below the size of the written file.
import { AppError } from '../AppError';
import { createId } from '../createId';
import { groupBy } from '../groupBy';
import { MAX_BACKUP_BYTE_SIZE } from './backupFormat';
import { divideHorse } from './divideHorse';
import { measureBundles } from './inventory';

function createPlan(inventory, bundleLists, { isComplete, dividedHorses = [] }) {
  return {
    id: createId(),
    exportedAt: new Date().toISOString(),
    files: bundleLists.map(bundles => ({
      bundles,
      byteSize: inventory.envelopeByteSize + measureBundles(bundles),
    })),
    isComplete,
    dividedHorses,
    fitterProfile: inventory.fitterProfile,
  };
}

/** First-fit decreasing: merges `bundleLists`, each kept whole, into lists within `capacity`. */
function packBundleLists(bundleLists, capacity) {
  const items = bundleLists
    .map(bundles => ({ bundles, byteSize: measureBundles(bundles) }))
    .sort((first, second) => second.byteSize - first.byteSize);
  const bins = [];
  for (const item of items) {
    const bin = bins.find(({ byteSize }) => byteSize + item.byteSize <= capacity);
    if (bin) {
      bin.bundles.push(...item.bundles);
      bin.byteSize += item.byteSize;
    } else {
      bins.push({ bundles: [...item.bundles], byteSize: item.byteSize });
    }
  }
  return bins.map(bin => bin.bundles);
}

/** Returns one client's `bundles` as one list if they fit, and otherwise as few lists. */
function packClient(bundles, capacity) {
  if (measureBundles(bundles) <= capacity) {
    return [bundles];
  }
  return packBundleLists(
    bundles.map(bundle => [bundle]),
    capacity,
  );
}

/** Plans one file with every record. */
export function planCompleteExport(inventory) {
  return createPlan(inventory, [inventory.bundles], { isComplete: true });
}

/** Plans one file with the horses and saddle models in the Set `selectedIds`. */
export function planSelectionExport(inventory, selectedIds) {
  const bundles = inventory.bundles.filter(bundle => selectedIds.has(bundle.id));
  return createPlan(inventory, [bundles], { isComplete: false });
}

/** Plans a set of self-contained files of at most `maxByteSize` that covers every record. */
export function planSplitExport(inventory, maxByteSize = MAX_BACKUP_BYTE_SIZE) {
  const capacity = maxByteSize - inventory.envelopeByteSize;
  const isOversized = bundle => measureBundles([bundle]) > capacity;

  const oversizedModel = inventory.saddleModels.find(isOversized);
  if (oversizedModel) {
    throw new AppError('backupModelTooLarge', { modelName: oversizedModel.name });
  }

  const divisions = inventory.horses
    .filter(isOversized)
    .map(horse => ({ id: horse.id, name: horse.name, ...divideHorse(horse, capacity) }));
  const bundles = [
    ...inventory.bundles.filter(bundle => !isOversized(bundle)),
    ...divisions.flatMap(division => division.bundles),
  ];
  const clientGroups = groupBy(bundles, bundle => bundle.clientEntry ?? bundle);
  const bundleLists = [...clientGroups.values()].flatMap(group => packClient(group, capacity));

  return createPlan(inventory, packBundleLists(bundleLists, capacity), {
    isComplete: true,
    dividedHorses: divisions.map(({ id, name, omittedCount }) => ({ id, name, omittedCount })),
  });
}
