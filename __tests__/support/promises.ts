export function createPendingPromise() {
  return new Promise(() => {});
}

export function resolveAfter(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Returns an object whose `value` is 'pending' until `promise` resolves. */
export function trackPromise(promise) {
  const tracker = { value: 'pending' };
  promise.then(value => {
    tracker.value = value;
  });
  return tracker;
}
