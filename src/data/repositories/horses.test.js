import {
  addClient,
  addComparison,
  addHorse,
  addReport,
  addTracing,
  addVisit,
} from '../../../test/addRecords';
import { buildHorse } from '../../../test/builders';
import { setUpTestStore } from '../../../test/setUpTestStore';
import { readAllRows } from '../../../test/storeInspection';

const store = setUpTestStore();

const listPage = options =>
  store.repositories.horses.listPage({ offset: 0, limit: 10, ...options });

async function searchNames(searchText) {
  const { horses } = await listPage({ searchText });
  return horses.map(horse => horse.name);
}

async function addHorses(...names) {
  for (const name of names) {
    await addHorse(store.repositories, { name });
  }
}

describe('listPage', () => {
  test('sorts by name, ignoring case and accents', async () => {
    await addHorses('Fergus', 'Éclair', 'dulcie');
    expect(await searchNames('')).toEqual(['dulcie', 'Éclair', 'Fergus']);
  });

  test('returns one page and the count of all matches', async () => {
    await addHorses('A', 'B', 'C');
    expect(await listPage({ offset: 1, limit: 1 })).toMatchObject({
      horses: [{ name: 'B' }],
      totalCount: 3,
    });
  });

  test.each([
    ['ECLAIR', 'Éclair'],
    ["o'ma", 'O’Malley'],
    ['%', '100% Proof'],
    ['_', 'Snake_Eyes'],
    ['🐴', 'Pony 🐴'],
    ['  lucja ', 'Łucja'],
  ])('the search %p finds only %p', async (searchText, expectedName) => {
    await addHorses('Éclair', 'O’Malley', '100% Proof', 'Snake_Eyes', 'Pony 🐴', 'Łucja');
    expect(await searchNames(searchText)).toEqual([expectedName]);
  });

  test('each search word may match the horse or its client', async () => {
    const client = await addClient(store.repositories, { name: 'Harriet Cole' });
    await addHorse(store.repositories, { name: 'Bramble', clientId: client.id });
    await addHorse(store.repositories, { name: 'Fergus', clientId: client.id });
    await addHorses('Bramley');
    expect(await searchNames('cole bram')).toEqual(['Bramble']);
  });

  test('a row has the date of the latest visit', async () => {
    const { horseId } = await addVisit(store.repositories, { visitDate: '2027-01-08' });
    await addVisit(store.repositories, { horseId, visitDate: '2026-07-12' });
    expect((await listPage()).horses[0].lastVisitDate).toBe('2027-01-08');
  });

  test('the thumbnail is the withers tracing of the latest traced visit', async () => {
    const { repositories } = store;
    const flatPoints = [0, 500, 1000].map(x => ({ x, y: 200 }));
    const { horseId, id: visitId } = await addVisit(repositories, { visitDate: '2026-09-01' });
    await addVisit(repositories, { horseId, visitDate: '2027-01-08' });
    await addTracing(repositories, { horseId, points: flatPoints });
    await addTracing(repositories, { visitId, location: 'mid_back', points: flatPoints });
    await addTracing(repositories, { visitId, location: 'withers' });
    expect((await listPage()).horses[0].thumbnailPoints[0]).toEqual({ x: -500, y: 500 });
  });
});

describe('save', () => {
  test('two saves of one id make one record', async () => {
    const horse = buildHorse();
    await Promise.all([
      store.repositories.horses.save(horse),
      store.repositories.horses.save(horse),
    ]);
    expect((await listPage()).totalCount).toBe(1);
  });

  test('an edit keeps createdAt', async () => {
    const { id, createdAt } = await addHorse(store.repositories);
    expect(await store.repositories.horses.save({ id, name: 'Renamed' })).toMatchObject({
      name: 'Renamed',
      createdAt,
    });
  });

  test('refuses a field that its form would refuse', async () => {
    await expect(addHorse(store.repositories, { ageYears: 51 })).rejects.toMatchObject({
      code: 'invalidRecord',
      details: { field: 'ageYears' },
    });
  });
});

describe('delete', () => {
  async function addHorseWithRecords() {
    const { horseId } = await addComparison(store.repositories);
    await addReport(store.repositories, { horseId });
    return horseId;
  }

  test('the impact counts what goes with the horse', async () => {
    const horseId = await addHorseWithRecords();
    await addHorseWithRecords();
    expect(await store.repositories.horses.getDeleteImpact(horseId)).toEqual({
      visitCount: 3,
      photoCount: 2,
      tracingCount: 2,
      comparisonCount: 1,
      reportCount: 1,
    });
  });

  test('removes the records of that horse only', async () => {
    await addHorseWithRecords();
    const expectedRows = await readAllRows(store.database);
    await store.repositories.horses.delete(await addHorseWithRecords());
    expect({ ...(await readAllRows(store.database)), pendingFiles: [] }).toEqual(expectedRows);
  });
});

test('get counts the visits and tracings', async () => {
  const { horseId } = await addComparison(store.repositories);
  await addVisit(store.repositories, { horseId });
  expect(await store.repositories.horses.get(horseId)).toMatchObject({
    visitCount: 3,
    tracingCount: 2,
  });
});
