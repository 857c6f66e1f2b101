import initSqlJs from 'sql.js';
import { createDiskFullError, executeSqlJs } from '../../../dev/executeSqlJs';
import {
  addClient,
  addComparison,
  addHorse,
  addPhoto,
  addReport,
  addTracing,
  addVisit,
} from '../../../test/addRecords';
import {
  buildAdjustment,
  buildMeasurement,
  buildPoints,
  buildSaddleModel,
} from '../../../test/builders';
import { readAllRows } from '../../../test/storeInspection';
import { createQueuedDatabase } from '../../services/createQueuedDatabase';
import { migrateDatabase } from '../migrations/migrateDatabase';
import { createRepositories } from './createRepositories';

/** After `failStatement(n)`, the nth next statement fails once as on a full disk. */
async function openFailingDatabase() {
  const sqlJsDatabase = new (await initSqlJs()).Database();
  let remainingCount = Infinity;
  const database = createQueuedDatabase(() => ({
    execute(sql, params) {
      remainingCount -= 1;
      if (remainingCount === 0) {
        throw createDiskFullError();
      }
      return executeSqlJs(sqlJsDatabase, sql, params);
    },
  }));
  await database.open();
  const failStatement = statementNumber => {
    remainingCount = statementNumber;
  };
  return { ...database, failStatement };
}

async function addConnectedRecords(repositories) {
  await addClient(repositories, { id: 'client' });
  await addHorse(repositories, { id: 'otherHorse' });
  const { id: horseId } = await addHorse(repositories, { id: 'horse' });
  await addTracing(repositories, { id: 'earlier', horseId });
  const rows = {
    measurements: [buildMeasurement({ id: 'row' })],
    adjustments: [buildAdjustment()],
  };
  await addVisit(repositories, { id: 'visit', horseId, visitDate: '2027-01-08', ...rows });
  await addPhoto(repositories, { id: 'photo', visitId: 'visit', measurementId: 'row' });
  await addTracing(repositories, { id: 'tracing', photoId: 'photo' });
  await addComparison(repositories, { id: 'comparison', tracingIds: ['earlier', 'tracing'] });
  await addReport(repositories, {
    id: 'report',
    horseId,
    visitIds: ['visit'],
    comparisonIds: ['comparison'],
  });
  await repositories.saddleModels.add(buildSaddleModel({ id: 'model' }));
  await repositories.drafts.save({ id: 'visit', kind: 'visit', horseId, content: {} });
  await repositories.drafts.save({ id: 'tracing', kind: 'tracing', photoId: 'photo', content: {} });
}

const WRITES = {
  'saving a client': repositories => addClient(repositories),
  'deleting a client': ({ clients }) => clients.delete('client'),
  'saving a horse': repositories => addHorse(repositories),
  'deleting a horse': ({ horses }) => horses.delete('horse'),
  'editing a visit': repositories =>
    addVisit(repositories, {
      id: 'visit',
      horseId: 'horse',
      visitDate: '2020-01-01',
      measurements: [buildMeasurement(), buildMeasurement({ id: 'row', location: 'mid_back' })],
      adjustments: [buildAdjustment()],
    }),
  'moving a visit': ({ visits }) => visits.move({ visitId: 'visit', horseId: 'otherHorse' }),
  'deleting a visit': ({ visits }) => visits.delete('visit'),
  'adding a photo': repositories => addPhoto(repositories, { visitId: 'visit' }),
  'deleting a photo': ({ photos }) => photos.delete('photo'),
  'editing a tracing': repositories =>
    addTracing(repositories, { id: 'tracing', photoId: 'photo', points: buildPoints(20) }),
  'changing a location': ({ tracings }) =>
    tracings.changeLocation({ tracingId: 'tracing', location: 'last_rib' }),
  'deleting a tracing': ({ tracings }) => tracings.delete('tracing'),
  'saving a comparison': ({ comparisons }) =>
    comparisons.save({ id: 'new', horseId: 'horse', tracingIds: ['earlier', 'tracing'] }),
  'deleting a comparison': ({ comparisons }) => comparisons.delete('comparison'),
  'deleting a report': ({ reports }) => reports.delete('report'),
  'renaming a model': ({ saddleModels }) => saddleModels.rename({ id: 'model', name: 'Renamed' }),
  'deleting a model': ({ saddleModels }) => saddleModels.delete('model'),
};

/** Fails statement 1, 2, ... of `write` until it succeeds, and expects no change before then. */
async function expectAtomicWrite(database, write) {
  const expectedRows = await readAllRows(database);
  for (let statementNumber = 1; ; statementNumber++) {
    database.failStatement(statementNumber);
    const error = await write().then(
      () => null,
      rejection => rejection,
    );
    database.failStatement(Infinity);
    if (error === null) {
      expect(await readAllRows(database)).not.toEqual(expectedRows);
      return;
    }
    expect(error).toMatchObject({ code: 'storageFull' });
    expect(await readAllRows(database)).toEqual(expectedRows);
  }
}

test.each(Object.keys(WRITES))('%s changes nothing if any statement fails', async writeName => {
  const database = await openFailingDatabase();
  await migrateDatabase(database);
  const repositories = createRepositories(database);
  await addConnectedRecords(repositories);
  await expectAtomicWrite(database, () => WRITES[writeName](repositories));
});

test('a migration changes nothing if any statement fails', async () => {
  const database = await openFailingDatabase();
  await expectAtomicWrite(database, () => migrateDatabase(database));
});
