import { screen } from '@testing-library/react-native';
import { addComparison, addHorse, addTracing, addVisit } from '../../test/addRecords';
import { buildPoints } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';
import { pressButton, pressControl, typeText } from '../../test/userActions';

const store = setUpTestStore();
let horseId;
beforeEach(async () => {
  horseId = (await addHorse(store.repositories)).id;
});

/** The tracings are at 0.5 mm/px, so the contour lies `offsetMm` below the origin. */
async function addDatedTracing(visitDate, offsetMm, overrides) {
  const visit = await addVisit(store.repositories, { horseId, visitDate });
  return addTracing(store.repositories, {
    visitId: visit.id,
    points: buildPoints(offsetMm * 2),
    ...overrides,
  });
}

test('one tracing is not enough to compare', async () => {
  await addDatedTracing('2026-01-05', 0);

  await renderScreen('Compare', { horseId }, store);

  expect(await screen.findByText('Nothing to compare yet')).toBeVisible();
});

describe('with tracings 0, 4 and 10 mm down', () => {
  beforeEach(async () => {
    await addDatedTracing('2026-01-05', 0);
    await addDatedTracing('2026-07-12', 4);
    await addDatedTracing('2027-01-08', 10);
    await renderScreen('Compare', { horseId }, store);
  });

  test('the two latest are compared first', async () => {
    expect(await screen.findByLabelText('Peak gap: 6.0 mm')).toBeVisible();
  });

  test('adding an earlier tracing makes it the baseline', async () => {
    await pressButton('Choose tracings');
    await pressControl('checkbox', /5 Jan 2026/);
    await pressButton('Done');

    expect(await screen.findByText('5 Jan 2026 · baseline')).toBeVisible();
    expect(screen.getByLabelText('Peak gap: 10.0 mm')).toBeVisible();
  });

  test('the fitter can pick another baseline', async () => {
    await pressButton('Choose tracings');
    await pressControl('radio', '8 Jan 2027');
    await pressButton('Done');

    expect(await screen.findByText('8 Jan 2027 · baseline')).toBeVisible();
  });

  test('a single chosen tracing cannot be confirmed', async () => {
    await pressButton('Choose tracings');
    await pressControl('checkbox', /8 Jan 2027/);

    expect(await screen.findByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('saving stores the mode, the gaps and the observation', async () => {
    await pressControl('tab', 'Side by side');
    await typeText('Observation', 'Fuller on the left');
    await pressButton('Save comparison');
    await screen.findByText('Comparison saved');

    expect(await store.repositories.comparisons.listByHorse(horseId)).toMatchObject([
      { mode: 'side', peakGapMm: 6, meanGapMm: 6, observation: 'Fuller on the left' },
    ]);
  });
});

test('tracings that are already saved as a comparison open it', async () => {
  const earlier = await addDatedTracing('2026-07-12', 0);
  const later = await addDatedTracing('2027-01-08', 10);
  const tracingIds = [earlier.id, later.id];
  await addComparison(store.repositories, { tracingIds, observation: 'Fuller on the left' });

  await renderScreen('Compare', { horseId, tracingIds }, store);

  expect(await screen.findByLabelText('Observation')).toHaveDisplayValue('Fuller on the left');
});

test('choosing another location does not overwrite the saved comparison', async () => {
  const { id: comparisonId } = await addComparison(store.repositories, { horseId });
  await addDatedTracing('2026-07-12', 0, { location: 'last_rib' });
  await addDatedTracing('2027-01-08', 10, { location: 'last_rib' });
  await renderScreen('Compare', { horseId, comparisonId }, store);

  await pressButton('Choose tracings');
  await pressControl('radio', 'Last rib');
  await pressButton('Done');
  await screen.findByLabelText('Peak gap: 10.0 mm');
  await pressButton('Save comparison');
  await screen.findByText('Comparison saved');

  expect(await store.repositories.comparisons.listByHorse(horseId)).toMatchObject([
    { location: 'last_rib' },
    { location: 'withers' },
  ]);
});

test('a visual-only comparison names the tracing to fix', async () => {
  await addDatedTracing('2026-07-12', 0, { scaleLengthMm: null });
  await addDatedTracing('2027-01-08', 10);

  await renderScreen('Compare', { horseId }, store);

  expect(await screen.findByText('The tracing of 12 Jul 2026 has no scale.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open the tracing of 12 Jul 2026' })).toBeVisible();
});
