import { createTaskQueue } from '../../src/utils/taskQueue';

jest.useFakeTimers();

function createPendingTask() {
  return jest.fn(() => new Promise(() => {}));
}

it('refuses a task that gets no slot within waitTimeoutMs', async () => {
  const queue = createTaskQueue({ concurrency: 2, waitTimeoutMs: 100 });
  const task = createPendingTask();
  queue.runTask(task);
  queue.runTask(task);

  const rejection = queue.runTask(task).catch(error => error);
  await jest.advanceTimersByTimeAsync(100);

  expect((await rejection).reasonCode).toBe('UNAVAILABLE');
  expect(task).toHaveBeenCalledTimes(2);
});

it('frees the slot of a failed task', async () => {
  const queue = createTaskQueue({ concurrency: 1, waitTimeoutMs: 100 });

  const results = await Promise.allSettled([
    queue.runTask(() => Promise.reject(new Error('Task failed'))),
    queue.runTask(async () => 42),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 42 }]);
});
