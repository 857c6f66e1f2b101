import { markHandled } from './fileJobs';

/** Keeps one file write in flight, so that it overlaps the preparation of the next. */
export class WriteBehindQueue {
  pendingWrite = Promise.resolve();

  /** Waits for the previous write, rejecting if it failed, and then calls `startWrite`. */
  async enqueue(startWrite) {
    await this.pendingWrite;
    this.pendingWrite = markHandled(startWrite());
  }

  flush() {
    return this.pendingWrite;
  }

  /** Await this before deleting a file after a failure: a late append would create it again. */
  waitUntilIdle() {
    return this.pendingWrite.catch(() => {});
  }
}
