import { createTestStore } from './createTestStore';

/** Returns an object that holds a new, empty store's services during each test of the file. */
export function setUpTestStore() {
  const store = {};
  beforeEach(async () => {
    Object.assign(store, await createTestStore());
  });
  afterEach(() => store.dispose());
  return store;
}
