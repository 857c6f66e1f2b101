import { screen } from '@testing-library/react-native';
import { addComparison, addHorse, addTracing, addVisit } from '../../test/addRecords';
import { buildMeasurement } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';
import { pressButton, pressControl } from '../../test/userActions';

const store = setUpTestStore();

/** The visit has one Withers tracing, which a comparison uses. Its photo's file is missing. */
beforeEach(async () => {
  const { repositories } = store;
  const { horseId } = await addVisit(repositories, {
    id: 'visit',
    visitDate: '2027-01-08',
    measurements: [buildMeasurement()],
  });
  const earlier = await addTracing(repositories, { horseId });
  await addTracing(repositories, { id: 'tracing', visitId: 'visit' });
  await addComparison(repositories, { tracingIds: [earlier.id, 'tracing'] });
  await addHorse(repositories, { id: 'fergus', name: 'Fergus' });
  await renderScreen('Visit', { visitId: 'visit' }, store);
});

test('a missing photo is shown beside its tracing', async () => {
  expect(await screen.findByRole('button', { name: 'Photo missing: Withers' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Tracing: Withers/ })).toBeVisible();
});

test('a tracing is compared with the earlier one at its location', async () => {
  await pressButton('Compare with 12 Jul 2026');

  expect(await screen.findByLabelText(/^Peak gap: 0\.0/)).toBeVisible();
});

test('the location of a tracing can be changed', async () => {
  await pressButton('Tracing options: Withers');
  await pressButton('Change location');

  await pressControl('radio', 'Last rib');

  expect(await screen.findByRole('button', { name: /^Tracing: Last rib/ })).toBeVisible();
});

test('deleting a tracing counts its comparisons first', async () => {
  await pressButton('Tracing options: Withers');
  await pressButton('Delete tracing');
  expect(await screen.findByText(/also deletes 1 comparison/)).toBeVisible();

  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Trace' })).toBeVisible();
});

test('moving the visit counts the comparisons that it breaks first', async () => {
  await pressButton('Move to another horse');
  await pressButton(/Fergus/);
  expect(await screen.findByText(/1 comparison with another visit of Bramble/)).toBeVisible();

  await pressButton('Move visit');

  await screen.findByText('Visit moved to Fergus');
  expect((await store.repositories.visits.get('visit')).horseId).toBe('fergus');
});

test('deleting the visit counts what goes with it first', async () => {
  await pressButton('Delete visit');
  expect(await screen.findByText(/1 photo, 1 tracing, 1 comparison/)).toBeVisible();

  await pressButton('Delete');

  await screen.findByRole('heading', { name: 'Horses' });
  expect(await store.repositories.visits.get('visit')).toBeNull();
});
