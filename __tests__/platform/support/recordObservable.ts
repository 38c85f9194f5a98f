/** Subscribes, runs pending promise callbacks, and returns a record that keeps updating. */
export async function recordObservable(observable) {
  const record = { values: [], errors: [] };
  record.subscription = observable.subscribe({
    next: value => record.values.push(value),
    error: error => record.errors.push(error),
  });
  await jest.advanceTimersByTimeAsync(0);
  return record;
}
