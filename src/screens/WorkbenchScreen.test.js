import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHorse, addPhoto, addTracing, addVisit } from '../../test/addRecords';
import { buildPoints } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';
import { pressButton, pressControl, typeText } from '../../test/userActions';
import { AppError } from '../domain/AppError';

const store = setUpTestStore();

async function openTracing(overrides) {
  const tracing = await addTracing(store.repositories, overrides);
  await renderScreen('Workbench', { photoId: tracing.photoId, tracingId: tracing.id }, store);
  await screen.findByRole('tab', { name: 'Contour' });
  return tracing;
}

async function saveTracing({ id }) {
  await pressButton('Save tracing');
  await screen.findByRole('button', { name: 'Edit visit' });
  return store.repositories.tracings.get(id);
}

async function submitLength(text, unit) {
  await pressControl('tab', 'Scale');
  await typeText('Reference length', text);
  await pressControl('tab', unit);
  await pressButton('Set scale');
}

async function clearScale() {
  await pressControl('tab', 'Scale');
  await pressButton('Clear scale');
}

const listDrafts = () => store.repositories.drafts.list();

test('a missing photo is explained, and its tracing still shows its figures', async () => {
  await openTracing();
  expect(await screen.findByText('Photo unavailable')).toBeOnTheScreen();
  expect(screen.getByText('400 mm wide')).toBeOnTheScreen();
});

test('a deleted tracing is reported', async () => {
  const photo = await addPhoto(store.repositories);
  await renderScreen('Workbench', { photoId: photo.id, tracingId: 'deleted' }, store);
  expect(await screen.findByText('This record is gone')).toBeOnTheScreen();
});

test('a length in inches is saved in mm', async () => {
  const tracing = await openTracing();
  await submitLength('12', 'in');
  expect((await saveTracing(tracing)).scaleLengthMm).toBe(304.8);
});

test('a length out of range gets a message in its own unit', async () => {
  await openTracing();
  await submitLength('300', 'cm');
  expect(await screen.findByText('Enter 0.1 to 200 cm.')).toBeOnTheScreen();
});

test('the next photo starts with the last length and unit', async () => {
  await openTracing();
  await submitLength('30', 'cm');
  const photo = await addPhoto(store.repositories);
  await screen.unmountAsync();
  await renderScreen('Workbench', { photoId: photo.id }, store);
  await pressControl('tab', 'Scale');
  expect(screen.getByLabelText('Reference length')).toHaveDisplayValue('30');
  expect(screen.getByRole('tab', { name: 'cm' })).toBeSelected();
});

test('remembering the length does not read the horse’s tracings again', async () => {
  await openTracing();
  const listByHorse = jest.spyOn(store.repositories.tracings, 'listByHorse');
  const getPreference = jest.spyOn(store.repositories.preferences, 'get');
  await submitLength('30', 'cm');
  await waitFor(() => expect(getPreference).toHaveBeenCalled());
  expect(listByHorse).not.toHaveBeenCalled();
});

test('a reference under 200 px gets advice', async () => {
  await openTracing({ scalePx2: { x: 650, y: 800 } });
  await pressControl('tab', 'Scale');
  expect(screen.getByText(/A longer reference/)).toBeOnTheScreen();
});

test('a further tracing confirms the photo’s scale with one tap', async () => {
  const { photoId } = await addTracing(store.repositories);
  await renderScreen('Workbench', { photoId }, store);
  await pressControl('tab', 'Scale');
  expect(screen.getByText('Draft')).toBeOnTheScreen();
  await pressButton('Set scale');
  expect(screen.getByText('0.5 mm/px')).toBeOnTheScreen();
});

test('clearing the scale saves an aligned tracing', async () => {
  const tracing = await openTracing();
  await clearScale();
  expect((await saveTracing(tracing)).state).toBe('aligned');
});

test('saving asks before it drops a typed length', async () => {
  await openTracing();
  await pressControl('tab', 'Scale');
  await typeText('Reference length', '250');
  // `pressButton` would await the handler, which awaits the answer.
  fireEvent.press(screen.getByRole('button', { name: 'Save tracing' }));
  expect(await screen.findByText('Save without confirming?')).toBeOnTheScreen();
});

test('a confirmed flip is saved', async () => {
  const tracing = await openTracing();
  await pressControl('tab', 'Align');
  await pressButton('Flip');
  await pressButton('Flip left/right');
  await pressButton('Yes, confirm');
  expect(await saveTracing(tracing)).toMatchObject({ isMirrored: true, alignAngleRad: 0 });
});

test('the answer about left and right can also save the tracing', async () => {
  const { id } = await openTracing();
  await pressControl('tab', 'Align');
  await pressButton('Flip');
  await pressButton('Flip left/right');
  await pressButton('Yes, and save');
  await screen.findByRole('button', { name: 'Edit visit' });
  expect((await store.repositories.tracings.get(id)).isMirrored).toBe(true);
});

test('a hook is trimmed on request', async () => {
  const tracing = await openTracing({ points: [...buildPoints(), { x: 960, y: 570 }] });
  await pressButton('Trim');
  expect((await saveTracing(tracing)).points).toEqual(buildPoints());
});

test('a tracing cannot be saved without points', async () => {
  await openTracing();
  await pressButton('Remove');
  await pressButton('Remove all');
  expect(screen.getByRole('button', { name: 'Save tracing' })).toBeDisabled();
});

test('a typed location is saved as an other location', async () => {
  const tracing = await openTracing();
  await pressButton('Change location');
  await typeText('Another location', ' Loin ');
  await pressButton('Use this location');
  await screen.findByRole('heading', { name: 'Loin' });
  expect(await saveTracing(tracing)).toMatchObject({ location: 'other', locationLabel: 'Loin' });
});

/** Opens a tracing that lies 10 mm below that of the previous visit. */
async function openFollowUpTracing() {
  const { repositories } = store;
  const { id: horseId } = await addHorse(repositories);
  const earlierVisit = await addVisit(repositories, { horseId, visitDate: '2026-07-12' });
  const laterVisit = await addVisit(repositories, { horseId, visitDate: '2027-01-08' });
  await addTracing(repositories, { visitId: earlierVisit.id });
  await openTracing({ visitId: laterVisit.id, points: buildPoints(20) });
}

test('the answer about left and right can also open the comparison', async () => {
  await openFollowUpTracing();
  await pressControl('tab', 'Align');
  await pressButton('Flip');
  await pressButton('Yes, save and compare');
  expect(await screen.findByLabelText('Peak gap: 10.0 mm')).toBeOnTheScreen();
});

test('Save and compare opens the comparison with the previous visit', async () => {
  await openFollowUpTracing();
  await pressButton('Save and compare');
  expect(await screen.findByLabelText('Peak gap: 10.0 mm')).toBeOnTheScreen();
});

test('a tracing that was opened from Compare returns there', async () => {
  const { repositories } = store;
  const { id: horseId } = await addHorse(repositories);
  await addTracing(repositories, { horseId });
  await addTracing(repositories, { horseId, scaleLengthMm: null });
  await renderScreen('Compare', { horseId }, store);
  await pressButton(/^Open the tracing/);
  await pressButton('Save tracing');
  expect(await screen.findByRole('button', { name: 'Save comparison' })).toBeVisible();
});

test('a failed save is shown and keeps the edits', async () => {
  await openTracing();
  await clearScale();
  jest.spyOn(store.repositories.tracings, 'save').mockRejectedValue(new AppError('storageFull'));
  await pressButton('Save tracing');
  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByText('No scale yet')).toBeOnTheScreen();
});

describe('the draft', () => {
  async function openEditedTracing() {
    const tracing = await openTracing();
    await clearScale();
    await waitFor(async () => expect(await listDrafts()).toHaveLength(1));
    return tracing;
  }

  test('is deleted by saving', async () => {
    await saveTracing(await openEditedTracing());
    expect(await listDrafts()).toEqual([]);
  });

  test('is deleted by undoing every edit', async () => {
    await openEditedTracing();
    await pressButton('Undo');
    await waitFor(async () => expect(await listDrafts()).toEqual([]));
  });

  test('is deleted by leaving and discarding', async () => {
    await openEditedTracing();
    await pressButton('Back');
    await pressButton('Discard');
    await screen.findByRole('heading', { name: 'Horses' });
    expect(await listDrafts()).toEqual([]);
  });

  test('reports a failed write', async () => {
    await openTracing();
    jest.spyOn(store.repositories.drafts, 'save').mockRejectedValue(new AppError('storageFull'));
    await clearScale();
    expect(await screen.findByText(/No draft is being kept/)).toBeOnTheScreen();
  });
});
