import { screen } from '@testing-library/react-native';
import { addPhoto, addTracing, addVisit } from '../../../test/addRecords';
import { buildMeasurement } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { setUpTestStore } from '../../../test/setUpTestStore';

const store = setUpTestStore();

test('a row can be traced when its photo has a tracing only at another location', async () => {
  const { repositories } = store;
  const measurement = buildMeasurement();
  const { id: visitId } = await addVisit(repositories, { measurements: [measurement] });
  const photo = await addPhoto(repositories, { visitId, measurementId: measurement.id });
  await addTracing(repositories, { photoId: photo.id, location: 'last_rib' });

  await renderScreen('Visit', { visitId }, store);

  expect(await screen.findByRole('button', { name: 'Trace: Withers' })).toBeVisible();
});
