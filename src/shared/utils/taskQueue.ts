import { noop } from 'rxjs';

export type EnqueueTask = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs tasks one at a time, in call order. A rejection reaches only that task's caller. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The queue does not retain the result, which can be a whole animation.
    lastTask = result.then(noop, noop);
    return result;
  };
}
