import { createLibraryStore } from '../../src/store/libraryStore';
import { createContent } from './animations';
import { createStorageFixture } from './storageFixture';

export function createLibrary(storedItems = new Map()) {
  const fixture = createStorageFixture(storedItems);
  const store = createLibraryStore(fixture);
  return {
    ...fixture,
    store,
    actions: store.getState(),
    listNames: () => store.getState().summaries.map(({ name }) => name),
  };
}

/** Saves one animation per name, a second apart. */
export async function createLibraryWith(...names) {
  const library = createLibrary();
  for (const name of names) {
    await library.actions.saveAnimation(createContent(name));
    jest.advanceTimersByTime(1000);
  }
  return library;
}

export async function restartLibrary({ storage }) {
  const library = createLibrary(storage.items);
  await library.actions.loadSummaries();
  return library;
}
