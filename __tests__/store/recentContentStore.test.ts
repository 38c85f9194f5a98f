import { createRecentContentStore } from '../../src/store/recentContentStore';
import { createContent } from '../support/animations';
import {
  createStorageFixture,
  failWritesAfter,
} from '../support/storageFixture';

function createContentWithId(id, size = {}) {
  return { ...createContent(id, size), id };
}

async function addAndLoadEntries(fixture, contents) {
  const store = createRecentContentStore(fixture);
  contents.forEach(store.getState().addRecentContent);
  await store.getState().loadRecentContent();
  return store.getState().entries;
}

describe('recentContentStore', () => {
  it('lists content once, most recent first', async () => {
    const contents = ['oil', 'queue', 'stop', 'oil'].map(id =>
      createContentWithId(id),
    );

    const entries = await addAndLoadEntries(createStorageFixture(), contents);

    expect(entries.map(({ id }) => id)).toEqual(['oil', 'stop', 'queue']);
  });

  it('keeps quick text with its frames across a restart', async () => {
    const fixture = createStorageFixture();
    const quickText = createContentWithId('text:1');
    await addAndLoadEntries(fixture, [quickText]);

    const entries = await addAndLoadEntries(
      createStorageFixture(fixture.storage.items),
      [],
    );

    expect(entries).toEqual([
      { id: 'text:1', width: 48, height: 48, quickText },
    ]);
  });

  it('keeps 12 entries per display size', async () => {
    const squareContents = Array.from({ length: 13 }, (_, index) =>
      createContentWithId(`image-${index}`),
    );

    const entries = await addAndLoadEntries(createStorageFixture(), [
      createContentWithId('oil', { width: 96 }),
      ...squareContents,
    ]);

    expect(entries.map(({ width }) => width)).toEqual([
      ...Array(12).fill(48),
      96,
    ]);
  });

  it('does not show one user what another has sent', async () => {
    const fixture = createStorageFixture();
    const store = createRecentContentStore(fixture);
    store.getState().addRecentContent(createContentWithId('oil'));

    fixture.session.setState({ session: { userId: 'user-2' } });
    await store.getState().loadRecentContent();

    expect(store.getState().entries).toEqual([]);
  });

  it('shows an error when the list cannot be stored', async () => {
    const fixture = createStorageFixture();
    failWritesAfter(fixture.storage, 0);

    await addAndLoadEntries(fixture, [createContentWithId('oil')]);

    expect(fixture.feedback.getState().toast.tone).toBe('error');
  });
});
