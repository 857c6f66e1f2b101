// An entry is `{arrayName, record, byteSize}`. A bundle is `{entries, byteSize, clientEntry}`: the
// entries that go into one file together, and the client that must accompany them. The client is
// not part of `byteSize`, because several bundles of a file can share it.
import { groupBy } from '../groupBy';
import { ARRAY_NAMES, countRecords, mapArrayNames } from './backupFormat';
import { dropExternalReferences, getOwningHorseId } from './references';
import { measureEnvelope, measureRecord } from './serializeBackup';

export function sumByteSizes(items) {
  return items.reduce((total, item) => total + item.byteSize, 0);
}

export function createBundle(entries, clientEntry = null) {
  return { entries, byteSize: sumByteSizes(entries), clientEntry };
}

function getClientEntries(bundles) {
  return [...new Set(bundles.map(bundle => bundle.clientEntry))].filter(Boolean);
}

/** Returns the bytes that `bundles` and their distinct clients occupy in one file. */
export function measureBundles(bundles) {
  return sumByteSizes(bundles) + sumByteSizes(getClientEntries(bundles));
}

/** Returns the self-contained records of a file that holds `bundles`, keyed by array name. */
export function collectRecords(bundles) {
  const entries = new Set([
    ...getClientEntries(bundles),
    ...bundles.flatMap(bundle => bundle.entries),
  ]);
  const entriesByArrayName = groupBy(entries, entry => entry.arrayName);
  return dropExternalReferences(
    mapArrayNames(arrayName =>
      (entriesByArrayName.get(arrayName) ?? []).map(entry => entry.record),
    ),
  );
}

/**
 * Measures every record and groups them into `bundles`: one for each of `horses` and `saddleModels`,
 * with its `id` and `name`, and one for each client without horses. `byteSize` is the size of a
 * complete backup.
 */
export function createInventory({ records, fitterProfile }) {
  const entries = mapArrayNames(arrayName =>
    records[arrayName].map(record => ({
      arrayName,
      record,
      byteSize: measureRecord(arrayName, record),
    })),
  );
  const visitsById = new Map(records.visits.map(visit => [visit.id, visit]));
  const clientEntriesById = new Map(entries.clients.map(entry => [entry.record.id, entry]));
  const entriesByHorseId = groupBy(
    ARRAY_NAMES.flatMap(arrayName => entries[arrayName]),
    ({ arrayName, record }) => getOwningHorseId(arrayName, record, visitsById),
  );
  const linkedClientIds = new Set(records.horses.map(horse => horse.clientId));

  const horses = records.horses.map(({ id, name, clientId }) => ({
    id,
    name,
    ...createBundle(entriesByHorseId.get(id), clientEntriesById.get(clientId)),
  }));
  const saddleModels = entries.saddleModels.map(entry => ({
    id: entry.record.id,
    name: entry.record.name,
    ...createBundle([entry]),
  }));
  const clientsWithoutHorses = entries.clients
    .filter(entry => !linkedClientIds.has(entry.record.id))
    .map(entry => createBundle([], entry));

  const bundles = [...horses, ...saddleModels, ...clientsWithoutHorses];
  const envelopeByteSize = measureEnvelope(fitterProfile);
  const byteSize = envelopeByteSize + measureBundles(bundles);
  const photoByteSize = sumByteSizes(entries.photos);
  const modelByteSize = sumByteSizes(entries.saddleModels);
  return {
    fitterProfile,
    horses,
    saddleModels,
    bundles,
    counts: countRecords(records),
    envelopeByteSize,
    byteSize,
    byteSizesByKind: {
      photos: photoByteSize,
      saddleModels: modelByteSize,
      records: byteSize - photoByteSize - modelByteSize,
    },
  };
}
