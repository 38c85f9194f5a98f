import { RefusalError } from './refusalError';

interface TaskQueueOptions {
  concurrency: number;
  waitTimeoutMs: number;
}

interface TaskQueue {
  /** Rejects with UNAVAILABLE, without running `task`, if it cannot start within `waitTimeoutMs`. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue({
  concurrency,
  waitTimeoutMs,
}: TaskQueueOptions): TaskQueue {
  const startCallbacks = new Set<() => void>();
  let runningCount = 0;

  function startNextTask(): void {
    const [startTask] = startCallbacks;
    if (startTask && runningCount < concurrency) {
      startCallbacks.delete(startTask);
      runningCount++;
      startTask();
    }
  }

  function waitForSlot(): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        startCallbacks.delete(startTask);
        reject(
          new RefusalError(
            'UNAVAILABLE',
            `The request was queued for ${waitTimeoutMs} ms`,
          ),
        );
      }, waitTimeoutMs);
      function startTask(): void {
        clearTimeout(timer);
        resolve();
      }
      startCallbacks.add(startTask);
      startNextTask();
    });
  }

  return {
    async runTask(task) {
      await waitForSlot();
      try {
        return await task();
      } finally {
        runningCount--;
        startNextTask();
      }
    },
  };
}
