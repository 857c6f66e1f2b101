import { createNodeServices } from '../dev/node/createNodeServices';
import { openStore } from '../src/data/openStore';

/** Resolves to the Node services with the real `repositories` over in-memory SQLite. */
export async function createTestStore() {
  const services = createNodeServices();
  return { ...services, repositories: await openStore(services) };
}
