import { AppError } from '../AppError';
import { ARRAY_NAMES, mapArrayNames, REFERENCES } from './backupFormat';
import { quoteValue } from './quoteValue';

/** Returns, for each array name, a Map from id to record. Throws on a duplicate id. */
function indexRecords(records) {
  return mapArrayNames(arrayName => {
    const recordsById = new Map();
    records[arrayName].forEach((record, index) => {
      if (recordsById.has(record.id)) {
        const value = quoteValue(record.id);
        throw new AppError('backupDuplicateId', { arrayName, number: index + 1, value });
      }
      recordsById.set(record.id, record);
    });
    return recordsById;
  });
}

/** Returns the id of the horse that owns `record`, or undefined for a client or a saddle model. */
export function getOwningHorseId(arrayName, record, visitsById) {
  if (arrayName === 'horses') {
    return record.id;
  }
  return record.horseId ?? visitsById.get(record.visitId)?.horseId;
}

/** Returns the error code for a reference from `source` to `target`, or null if it is valid. */
function getReferenceErrorCode(source, target, visitsById) {
  if (!target.record) {
    return 'backupDanglingReference';
  }
  const isVisitScoped = source.record.visitId && target.record.visitId;
  const getOwnerId = ({ arrayName, record }) =>
    isVisitScoped ? record.visitId : getOwningHorseId(arrayName, record, visitsById);
  const isValid = target.arrayName === 'clients' || getOwnerId(source) === getOwnerId(target);
  return isValid ? null : 'backupForeignReference';
}

/** Throws unless ids are unique and each reference resolves within the same horse or visit. */
export function validateReferences(records) {
  const recordIndex = indexRecords(records);
  for (const arrayName of ARRAY_NAMES) {
    for (const [field, targetName] of Object.entries(REFERENCES[arrayName])) {
      records[arrayName].forEach((record, index) => {
        [record[field] ?? []].flat().forEach((id, idIndex, ids) => {
          const target = { arrayName: targetName, record: recordIndex[targetName].get(id) };
          const errorCode =
            ids.indexOf(id) === idIndex
              ? getReferenceErrorCode({ arrayName, record }, target, recordIndex.visits)
              : 'backupRepeatedReference';
          if (errorCode) {
            const value = quoteValue(id);
            throw new AppError(errorCode, { arrayName, number: index + 1, field, value });
          }
        });
      });
    }
  }
}

/**
 * Returns a copy of `records` in which each reference is `mapId(targetArrayName, id)`. A null
 * result clears a single reference, and removes the element of an id array.
 */
function mapReferences(records, mapId) {
  return mapArrayNames(arrayName => {
    const references = Object.entries(REFERENCES[arrayName]);
    return records[arrayName].map(record => {
      const copy = { ...record };
      for (const [field, targetArrayName] of references) {
        const value = record[field];
        if (Array.isArray(value)) {
          copy[field] = value.map(id => mapId(targetArrayName, id)).filter(id => id !== null);
        } else if (value) {
          copy[field] = mapId(targetArrayName, value);
        }
      }
      return copy;
    });
  });
}

/** Returns a copy of `records` without the references to records that it does not hold. */
export function dropExternalReferences(records) {
  const recordIndex = indexRecords(records);
  return mapReferences(records, (arrayName, id) => (recordIndex[arrayName].has(id) ? id : null));
}

/** Returns the empty state of `remapIds`: for each array name, a Map from old id to new id. */
function createIdMaps() {
  return mapArrayNames(() => new Map());
}

/**
 * Gives each record an id from `createId` and rewrites every reference. `knownIdMaps` is the
 * `idMaps` result for the earlier files of the same set: a record in it is not returned again, and
 * references to it resolve to its existing copy.
 */
export function remapIds(records, createId, knownIdMaps = createIdMaps()) {
  const idMaps = mapArrayNames(arrayName => new Map(knownIdMaps[arrayName]));
  const newRecords = mapArrayNames(arrayName => {
    const unknownRecords = records[arrayName].filter(record => !idMaps[arrayName].has(record.id));
    // Ids break ties between equal times, so ascending ones keep the file's order.
    const ids = unknownRecords.map(() => createId()).sort();
    return unknownRecords.map((record, index) => {
      idMaps[arrayName].set(record.id, ids[index]);
      return { ...record, id: ids[index] };
    });
  });
  return {
    records: mapReferences(newRecords, (arrayName, id) => idMaps[arrayName].get(id)),
    idMaps,
  };
}
