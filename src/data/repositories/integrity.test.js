import fc from 'fast-check';
import {
  addClient,
  addComparison,
  addHorse,
  addPhoto,
  addReport,
  addTracing,
  addVisit,
} from '../../../test/addRecords';
import { buildMeasurement, buildPoints } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { listMediaFiles, readAllRows, writeTemporaryFile } from '../../../test/storeInspection';
import { validateReferences } from '../../domain/backup/references';
import { compareTracings } from '../../domain/geometry';
import { addSaddleModel } from '../media/addSaddleModel';
import { createPhotoPath } from '../media/mediaPaths';
import { deleteReleasedFiles, storeMediaFile } from '../media/pendingFiles';
import { selectSnapshot } from './backup';

const FILE_BYTES = new Uint8Array([1, 2, 3]);

const getDate = seed => `2026-0${1 + (seed % 4)}-01`;
const getLocation = seed => (seed % 4 === 0 ? 'mid_back' : 'withers');

const deleteFrom = tableName => ({
  tableName,
  async run(store, { id }) {
    await store.repositories[tableName].delete(id);
    await deleteReleasedFiles(store);
  },
});

/** Each operation acts on one stored row of `tableName`. `seed` varies its other arguments. */
const CREATIONS = {
  addHorse: {
    tableName: 'clients',
    run: ({ repositories }, client) => addHorse(repositories, { clientId: client.id }),
  },
  addVisit: {
    tableName: 'horses',
    run: ({ repositories }, horse, seed) =>
      addVisit(repositories, {
        horseId: horse.id,
        visitDate: getDate(seed),
        measurements: [buildMeasurement()],
      }),
  },
  addTracedPhoto: {
    tableName: 'measurements',
    async run(store, { id: measurementId, visitId }, seed) {
      const sourcePath = await writeTemporaryFile(store.fileSystem, FILE_BYTES);
      const filePath = createPhotoPath('jpg');
      const photo = await storeMediaFile(store, { sourcePath, filePath }, () =>
        addPhoto(store.repositories, { visitId, measurementId, filePath }),
      );
      await addTracing(store.repositories, {
        photoId: photo.id,
        measurementId,
        points: buildPoints(seed),
      });
    },
  },
  addReportedComparison: {
    tableName: 'tracings',
    async run({ repositories }, { id, visitId }, seed) {
      const { horseId } = await repositories.tracings.get(id);
      const horseTracings = await repositories.tracings.listByHorse(horseId);
      const others = horseTracings.filter(tracing => tracing.id !== id);
      if (others.length === 0) {
        return;
      }
      const comparison = await addComparison(repositories, {
        tracingIds: [id, others[seed % others.length].id],
      });
      await addReport(repositories, {
        horseId,
        visitIds: seed % 2 ? [visitId] : [],
        comparisonIds: [comparison.id],
      });
    },
  },
  addModel: {
    tableName: 'clients',
    async run(store) {
      const path = await writeTemporaryFile(store.fileSystem, FILE_BYTES);
      await addSaddleModel(store, { path, name: 'Saddle', source: 'imported' });
    },
  },
};

const CHANGES = {
  editVisit: {
    tableName: 'visits',
    async run({ repositories }, { id }, seed) {
      const visit = await repositories.visits.get(id);
      const keptRows = visit.measurements
        .slice(seed % 2)
        .map(row => ({ ...row, location: getLocation(seed) }));
      await repositories.visits.save({
        ...visit,
        visitDate: getDate(seed),
        measurements: [...keptRows, buildMeasurement()],
      });
    },
  },
  moveVisit: {
    tableName: 'visits',
    async run({ repositories }, { id }, seed) {
      const { horses } = await repositories.horses.listPage({});
      await repositories.visits.move({ visitId: id, horseId: horses[seed % horses.length].id });
    },
  },
  editTracing: {
    tableName: 'tracings',
    run: ({ repositories }, { id, photoId }, seed) =>
      addTracing(repositories, {
        id,
        photoId,
        location: getLocation(seed),
        points: buildPoints(seed),
      }),
  },
  deleteHorse: deleteFrom('horses'),
  deleteVisit: deleteFrom('visits'),
  deletePhoto: deleteFrom('photos'),
  deleteTracing: deleteFrom('tracings'),
  deleteComparison: deleteFrom('comparisons'),
  deleteReport: deleteFrom('reports'),
  deleteModel: deleteFrom('saddleModels'),
};

const OPERATIONS = { ...CREATIONS, ...CHANGES };

const stepArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constantFrom(...Object.keys(CREATIONS)), weight: 2 },
    { arbitrary: fc.constantFrom(...Object.keys(CHANGES)), weight: 1 },
  ),
  rowIndex: fc.nat(100),
  seed: fc.nat(100),
});

async function expectValidHorse(repositories, horseId) {
  const visits = await repositories.visits.listTimeline(horseId);
  const tracings = await repositories.tracings.listByHorse(horseId);
  const comparisons = await repositories.comparisons.listByHorse(horseId);
  const getIds = records => records.map(record => record.id);

  expect(visits.map(visit => visit.previousVisitId)).toEqual(
    visits.map((_, index) => visits[index + 1]?.id ?? null),
  );
  for (const { tracingIds, peakGapMm } of comparisons) {
    expect(getIds(tracings)).toEqual(expect.arrayContaining(tracingIds));
    const comparedTracings = tracingIds.map(id => tracings.find(tracing => tracing.id === id));
    expect(peakGapMm).toBe(compareTracings(comparedTracings).peakGapMm);
  }
  for (const { visitIds, comparisonIds } of await repositories.reports.listByHorse(horseId)) {
    expect(getIds(visits)).toEqual(expect.arrayContaining(visitIds));
    expect(getIds(comparisons)).toEqual(expect.arrayContaining(comparisonIds));
    expect(visitIds.length + comparisonIds.length).toBeGreaterThan(0);
  }
}

async function expectValidStore({ database, fileSystem, repositories }) {
  const rows = await readAllRows(database);
  const referencedPaths = [...rows.photos, ...rows.saddleModels].map(row => row.filePath);
  expect((await database.execute('PRAGMA foreign_key_check')).rows).toEqual([]);
  expect(await listMediaFiles(fileSystem)).toEqual(referencedPaths.sort());
  expect(rows.pendingFiles).toEqual([]);
  validateReferences((await selectSnapshot(database)).records);
  for (const horse of rows.horses) {
    await expectValidHorse(repositories, horse.id);
  }
}

async function runSteps(steps) {
  const store = await createTestStore();
  try {
    await addClient(store.repositories);
    for (const { name, rowIndex, seed } of steps) {
      const { tableName, run } = OPERATIONS[name];
      const { rows } = await store.database.execute(`SELECT * FROM ${tableName} ORDER BY rowid`);
      if (rows.length > 0) {
        await run(store, rows[rowIndex % rows.length], seed);
        await expectValidStore(store);
      }
    }
  } finally {
    store.dispose();
  }
}

test('random creates, edits and deletes leave no dangling id, stale gap or orphaned file', () =>
  fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 60, maxLength: 90 }), runSteps), {
    seed: 20270108,
    numRuns: 20,
  }));
