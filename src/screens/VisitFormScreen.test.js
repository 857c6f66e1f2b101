import { act, screen, waitFor } from '@testing-library/react-native';
import { addHorse, addVisit } from '../../test/addRecords';
import { buildMeasurement } from '../../test/builders';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';
import { pressButton, pressControl, typeText } from '../../test/userActions';

const store = setUpTestStore();

beforeEach(() => addHorse(store.repositories, { id: 'horse' }));

const renderForm = params => renderScreen('VisitForm', { horseId: 'horse', ...params }, store);

const expectDraftCount = draftCount =>
  waitFor(async () => expect(await store.repositories.drafts.list()).toHaveLength(draftCount));

/** Saves the form and resolves to the horse's latest visit. */
async function saveVisit() {
  await pressButton('Save visit');
  await screen.findByRole('button', { name: 'Edit visit' });
  const [{ id }] = await store.repositories.visits.listTimeline('horse');
  return store.repositories.visits.get(id);
}

test('a value typed with a decimal comma is saved as a number', async () => {
  await renderForm();
  await typeText('Value', ' 12,5 ');

  expect((await saveVisit()).measurements).toMatchObject([{ location: 'withers', valueMm: 12.5 }]);
});

test('an ambiguous value is refused beside the field', async () => {
  await renderForm();
  await typeText('Value', '1,250');

  await pressButton('Save visit');

  expect(await screen.findByRole('alert')).toHaveTextContent(/thousands or decimals/);
});

test('a row can be given a location of its own', async () => {
  await renderForm();
  await pressButton('Location: Withers');
  await pressControl('radio', 'Topline');

  expect((await saveVisit()).measurements).toMatchObject([
    { location: 'other', locationLabel: 'Topline' },
  ]);
});

test('removing a row with a value asks first, and keeps the other rows', async () => {
  const measurements = [
    buildMeasurement({ valueMm: 1 }),
    buildMeasurement({ id: 'kept', valueMm: 2 }),
  ];
  const visit = await addVisit(store.repositories, { horseId: 'horse', measurements });
  await renderForm({ visitId: visit.id });

  await pressButton('Remove measurement 1');
  await pressButton('Remove');

  expect((await saveVisit()).measurements).toMatchObject([{ id: 'kept', valueMm: 2 }]);
});

test('one tap selects an earlier saddle', async () => {
  await addVisit(store.repositories, {
    horseId: 'horse',
    visitDate: '2020-01-01',
    saddleModel: 'SLK',
  });
  await addVisit(store.repositories, { horseId: 'horse', visitDate: '2021-01-01' });
  await renderForm({ isFollowUp: true });

  await pressControl('radio', 'Albion SLK · 17.5 in · M');

  expect(screen.getByLabelText('Model')).toHaveDisplayValue('SLK');
});

test('an adjustment moves with the date of its visit', async () => {
  const DatePicker = jest.fn(() => null);
  await renderScreen('VisitForm', { horseId: 'horse' }, { ...store, datePicker: { DatePicker } });
  await pressButton('Add adjustment');
  await pressButton(/^Date: /);

  await act(() => DatePicker.mock.lastCall[0].onChange('2020-02-29'));

  expect((await saveVisit()).adjustments).toMatchObject([{ performedAt: '2020-02-29' }]);
});

describe('drafts', () => {
  test('Discard deletes the draft', async () => {
    await renderForm();
    await typeText('Notes', 'Half typed');
    await expectDraftCount(1);

    await pressButton('Back');
    await pressButton('Discard');

    await expectDraftCount(0);
  });

  test('undoing every change deletes the draft', async () => {
    await renderForm();
    await typeText('Notes', 'Half typed');
    await expectDraftCount(1);

    await typeText('Notes', '');

    await expectDraftCount(0);
  });

  test('saving straight after typing leaves no draft', async () => {
    await renderForm();
    await typeText('Notes', 'Typed');
    await saveVisit();

    await screen.unmountAsync();

    expect(await store.repositories.drafts.list()).toEqual([]);
  });

  async function interruptForm() {
    await renderForm();
    await typeText('Notes', 'Half typed');
    await screen.unmountAsync();
  }

  test('leaving a restored draft asks first', async () => {
    await interruptForm();
    await renderForm();
    await screen.findByDisplayValue('Half typed');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeVisible();
  });

  test('Start again replaces a restored draft with an empty form', async () => {
    await interruptForm();
    await renderForm();

    await pressButton('Start again');
    await pressButton('Discard');

    await waitFor(() => expect(screen.getByLabelText('Notes')).toHaveDisplayValue(''));
    await expectDraftCount(0);
  });
});
