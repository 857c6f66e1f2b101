/** Returns `enqueue(task)`, which runs asynchronous tasks one at a time, in call order. */
export function createTaskQueue() {
  let queueTail = Promise.resolve();
  return function enqueue(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  };
}
