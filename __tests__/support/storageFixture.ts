import { createStore } from 'zustand/vanilla';
import { createFakeAlerts } from '../../dev/platform/fakeAlerts';
import { createFakeDevice } from '../../dev/platform/fakeDevice';
import { createMemoryStorage } from '../../dev/platform/memoryStorage';
import { createI18n } from '../../src/i18n/createI18n';
import { createRecordStorage } from '../../src/shared/services/storage/recordStorage';
import { createFeedbackStore } from '../../src/store/feedbackStore';

/** The dependencies of a store after an app start, with a copy of `storedItems` in storage and `user-1` signed in. */
export function createStorageFixture(storedItems = new Map()) {
  const storage = createMemoryStorage();
  storedItems.forEach((value, key) => storage.items.set(key, value));
  const feedback = createFeedbackStore(
    {
      alerts: createFakeAlerts(),
      device: createFakeDevice(),
      errorReporter: { reportError: jest.fn() },
    },
    createI18n('en'),
  );
  return {
    storage,
    feedback,
    records: createRecordStorage(storage, jest.fn()),
    session: createStore(() => ({ session: { userId: 'user-1' } })),
  };
}

/** Lets `successCount` more writes or removals succeed, and rejects every later one, as if the app had been killed. */
export function failWritesAfter(storage, successCount) {
  let writeCount = 0;
  for (const methodName of ['setItem', 'removeItem']) {
    const write = storage[methodName];
    storage[methodName] = (...args) =>
      writeCount++ < successCount
        ? write(...args)
        : Promise.reject(new Error('disk full'));
  }
}
