import { screen } from '@testing-library/react-native';
import { addClient, addHorse } from '../../test/addRecords';
import { renderScreen } from '../../test/renderScreen';
import { setUpTestStore } from '../../test/setUpTestStore';
import { pressButton, typeText } from '../../test/userActions';

const store = setUpTestStore();

test('a name of spaces is refused', async () => {
  await renderScreen('ClientForm', {}, store);
  await typeText('Name', '   ');

  await pressButton('Save client');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a name.');
});

test('a client with a horse cannot be deleted', async () => {
  const client = await addClient(store.repositories);
  await addHorse(store.repositories, { clientId: client.id });
  await renderScreen('ClientForm', { clientId: client.id }, store);

  await pressButton('Delete client');

  expect(await screen.findByText(/still has a horse/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('a client without horses is deleted after a confirmation', async () => {
  const client = await addClient(store.repositories);
  await renderScreen('ClientForm', { clientId: client.id }, store);

  await pressButton('Delete client');
  await pressButton('Delete');
  await screen.findByText('No horses yet');

  expect(await store.repositories.clients.get(client.id)).toBeNull();
});
