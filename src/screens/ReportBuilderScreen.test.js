import { screen, waitFor } from '@testing-library/react-native';
import { addComparison, addHorse, addTracing, addVisit } from '../../test/addRecords';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';
import { pressButton, pressControl } from '../../test/userActions';

// The builder's tests end where the preview opens.
jest.mock('./ReportPreviewScreen', () => ({ ReportPreviewScreen: () => null }));

const store = setUpTestStore();
let horseId;

beforeEach(async () => {
  horseId = (await addHorse(store.repositories)).id;
});

const addVisitOn = visitDate => addVisit(store.repositories, { horseId, visitDate });
const renderBuilder = () => renderScreen('ReportBuilder', { horseId }, store);

async function submitReport() {
  await pressButton('Preview report');
  await waitFor(async () =>
    expect(await store.repositories.preferences.get('reportPaper')).toBeTruthy(),
  );
  const [report] = await store.repositories.reports.listByHorse(horseId);
  return report;
}

test('defaults to the latest visit, with every section but the true-size pages', async () => {
  await addVisitOn('2026-01-05');
  const latestVisit = await addVisitOn('2026-07-12');
  await renderBuilder();
  expect(await submitReport()).toMatchObject({
    visitIds: [latestVisit.id],
    includePhotos: true,
    includeNotes: true,
    includeAdjustments: true,
    includeTrueSizePages: false,
  });
});

test('the letterhead row opens the letterhead form', async () => {
  await addVisitOn('2026-07-12');
  await renderBuilder();
  await pressButton(/^Add your name/);
  expect(await screen.findByRole('button', { name: 'Save letterhead' })).toBeVisible();
});

test('defaults to the comparisons that involve the latest visit', async () => {
  const tracingIds = [];
  for (const visitDate of ['2025-01-05', '2026-01-05', '2027-01-05']) {
    const visit = await addVisitOn(visitDate);
    tracingIds.push((await addTracing(store.repositories, { visitId: visit.id })).id);
  }
  await addComparison(store.repositories, { tracingIds: tracingIds.slice(0, 2) });
  const recent = await addComparison(store.repositories, { tracingIds: tracingIds.slice(1) });
  await renderBuilder();
  expect((await submitReport()).comparisonIds).toEqual([recent.id]);
});

test.each([
  ['GB', 'A4'],
  ['US', 'Letter'],
])('in %s the first report is on %s', async (countryCode, expected) => {
  store.deviceLocale.getCountry = () => countryCode;
  await addVisitOn('2026-07-12');
  await renderBuilder();
  expect((await submitReport()).paper).toBe(expected);
});

test('the last paper overrides the country', async () => {
  await store.repositories.preferences.set('reportPaper', 'Letter');
  await addVisitOn('2026-07-12');
  await renderBuilder();
  expect(await screen.findByRole('tab', { name: 'US Letter' })).toBeSelected();
});

test('an empty selection is explained and cannot be previewed', async () => {
  await addVisitOn('2026-07-12');
  await renderBuilder();
  await pressControl('checkbox', /12 Jul 2026/);
  expect(screen.getByText('Choose at least one visit or comparison.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Preview report' })).toBeDisabled();
});

test('a long list of visits is collapsed until it is expanded', async () => {
  await Promise.all([1, 2, 3, 4, 5, 6, 7].map(day => addVisitOn(`2026-07-0${day}`)));
  await renderBuilder();
  expect(await screen.findAllByRole('checkbox')).toHaveLength(5);
  await pressButton('Show all 7');
  expect(screen.getAllByRole('checkbox')).toHaveLength(7);
});

test('a horse without visits has nothing to report', async () => {
  await renderBuilder();
  expect(await screen.findByText(/Visits that you record/)).toBeOnTheScreen();
});

test('Select all includes the visits that stay collapsed', async () => {
  for (let day = 1; day <= 7; day++) {
    await addVisitOn(`2026-01-0${day}`);
  }
  await renderBuilder();
  await pressButton('Select all: Visits');
  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  expect((await submitReport()).visitIds).toHaveLength(7);
});
