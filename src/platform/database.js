import { open } from '@op-engineering/op-sqlite';
import { createQueuedDatabase } from '../services/createQueuedDatabase';

/** The file is in op-sqlite's default directory, which system device backups include. */
export function createDatabase() {
  return createQueuedDatabase(() => open({ name: 'witherline.sqlite' }));
}
