import { renderAsync, screen } from '@testing-library/react-native';
import { createNodeServices } from '../dev/node/createNodeServices';
import { pressButton } from '../test/userActions';
import { App } from './App';

// Keeps the query cache's garbage collection timers from outliving the tests.
jest.useFakeTimers({ advanceTimers: true });

let services;
beforeEach(async () => {
  services = createNodeServices();
  jest.spyOn(services.database, 'open').mockRejectedValueOnce(new Error('file is not a database'));
  await renderAsync(<App services={services} />);
});
afterEach(() => services.dispose());

test('a database that fails to open is reported', async () => {
  expect(await screen.findByText(/Nothing has been changed or deleted/)).toBeVisible();
});

test('Try again opens the database again', async () => {
  await pressButton('Try again');

  expect(await screen.findByText('No horses yet')).toBeVisible();
});
