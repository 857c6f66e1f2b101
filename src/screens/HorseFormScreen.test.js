import { screen } from '@testing-library/react-native';
import { addClient, addHorse } from '../../test/addRecords';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';
import { pressButton, typeText } from '../../test/userActions';

const store = setUpTestStore();

test('an age over 50 is refused beside the field, and the name stays', async () => {
  await renderScreen('HorseForm', {}, store);
  await typeText('Name', 'Bramble');
  await typeText('Age', '51');

  await pressButton('Save horse');

  expect(await screen.findByRole('alert')).toHaveTextContent(/0 to 50/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bramble');
});

test('adding a client from the picker links it and keeps the form', async () => {
  await renderScreen('HorseForm', {}, store);
  await typeText('Name', 'Bramble');
  await pressButton('Client: No client');
  await typeText('Search or type a new name', "Sinéad O'Neill");

  await pressButton("Add “Sinéad O'Neill” as a client");

  expect(await screen.findByRole('button', { name: "Client: Sinéad O'Neill" })).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bramble');
});

test('Keep editing returns to the typed text', async () => {
  await renderScreen('HorseForm', {}, store);
  await typeText('Name', 'Bramble');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Bramble');
});

test('an age of 0 is shown for editing', async () => {
  const horse = await addHorse(store.repositories, { ageYears: 0 });

  await renderScreen('HorseForm', { horseId: horse.id }, store);

  expect(await screen.findByLabelText('Age')).toHaveDisplayValue('0');
});

test('deleting a horse leaves every one of its screens', async () => {
  const client = await addClient(store.repositories, { name: 'Harriet Cole' });
  const horse = await addHorse(store.repositories, { clientId: client.id });
  await renderScreen('HorseDetail', { horseId: horse.id }, store);
  await pressButton(/^Harriet Cole/);
  await pressButton(/^Bramble/);
  await pressButton('Edit horse');

  await pressButton('Delete horse');
  await pressButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Horses' })).toBeVisible();
});
