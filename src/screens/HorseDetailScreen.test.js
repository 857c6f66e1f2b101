import { screen } from '@testing-library/react-native';
import { addVisit } from '../../test/addRecords';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';

const store = setUpTestStore();

async function renderHorseWithVisitOn(visitDate) {
  const { horseId } = await addVisit(store.repositories, { visitDate });
  await renderScreen('HorseDetail', { horseId }, store);
}

test('an earlier visit can be followed up', async () => {
  await renderHorseWithVisitOn('2020-01-01');
  expect(await screen.findByRole('button', { name: 'Follow-up' })).toBeVisible();
});

test('a visit that is dated after today cannot be followed up', async () => {
  await renderHorseWithVisitOn('2999-01-01');
  expect(await screen.findByRole('button', { name: 'New visit' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Follow-up' })).toBeNull();
});
