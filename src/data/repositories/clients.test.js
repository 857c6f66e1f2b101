import { addClient, addHorse } from '../../../test/addRecords';
import { setUpTestStore } from '../../../test/setUpTestStore';

const store = setUpTestStore();

test('list searches names and counts horses', async () => {
  const client = await addClient(store.repositories, { name: 'Zoë Marsh' });
  await addClient(store.repositories, { name: 'Tom Ashby' });
  await addHorse(store.repositories, { clientId: client.id });
  expect(await store.repositories.clients.list('zoe')).toEqual([{ ...client, horseCount: 1 }]);
});

test('deleting a client with horses is refused with their count', async () => {
  const client = await addClient(store.repositories);
  await addHorse(store.repositories, { clientId: client.id });
  await expect(store.repositories.clients.delete(client.id)).rejects.toMatchObject({
    code: 'clientHasHorses',
    details: { count: 1 },
  });
});

test('a client without horses can be deleted', async () => {
  const client = await addClient(store.repositories);
  await store.repositories.clients.delete(client.id);
  expect(await store.repositories.clients.get(client.id)).toBeNull();
});
