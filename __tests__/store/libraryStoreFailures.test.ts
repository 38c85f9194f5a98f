import { createContent } from '../support/animations';
import {
  createLibrary,
  createLibraryWith,
  restartLibrary,
} from '../support/libraryFixture';
import { failWritesAfter } from '../support/storageFixture';

const QUEUE = createContent('Queue');
const ANIMATION_KEY = `animation/user-1/${QUEUE.id}`;
const SUMMARY_KEY = `animationSummary/user-1/${QUEUE.id}`;

const OPERATIONS = {
  create: actions => actions.saveAnimation(createContent('Fog')),
  update: actions =>
    actions.saveAnimation(createContent('Queue', { pixelPrefixes: ['/', ''] })),
  rename: actions => actions.saveAnimation({ ...QUEUE, name: 'Jam' }),
  duplicate: actions => actions.saveCopy(QUEUE),
  delete: actions => actions.deleteAnimation(QUEUE.id),
};

const CORRUPTIONS = [
  ['truncated', text => text.slice(0, 100)],
  ['empty', () => ''],
  [
    'of a newer schemaVersion',
    text => text.replace('"schemaVersion":1', '"schemaVersion":2'),
  ],
  ['missing pixels', text => text.replace('AAAA', '')],
  [
    'of another animation',
    text => text.replace(QUEUE.id, createContent('Oil').id),
  ],
];

function corruptRecord({ storage }, key, corruptText) {
  storage.items.set(key, corruptText(storage.items.get(key)));
}

function getFrameCountsByName({ store }) {
  return Object.fromEntries(
    store
      .getState()
      .summaries.map(({ name, frameCount }) => [name, frameCount]),
  );
}

describe('an interrupted operation', () => {
  it.each([
    ['create', 0, { Oil: 1, Queue: 1 }],
    ['create', 1, { Oil: 1, Queue: 1 }],
    ['create', 2, { Oil: 1, Queue: 1, Fog: 1 }],
    ['update', 0, { Oil: 1, Queue: 1 }],
    ['update', 1, { Oil: 1, Queue: 1 }],
    ['update', 2, { Oil: 1, Queue: 2 }],
    ['rename', 0, { Oil: 1, Queue: 1 }],
    ['rename', 1, { Oil: 1, Queue: 1 }],
    ['rename', 2, { Oil: 1, Jam: 1 }],
    ['duplicate', 0, { Oil: 1, Queue: 1 }],
    ['duplicate', 1, { Oil: 1, Queue: 1 }],
    ['duplicate', 2, { Oil: 1, Queue: 1, 'Queue (2)': 1 }],
    ['delete', 0, { Oil: 1, Queue: 1 }],
    ['delete', 1, { Oil: 1, Queue: 1 }],
  ])(
    '%s, after %i writes, lists %j before and after a restart',
    async (operationName, successCount, expectedFrameCounts) => {
      const library = await createLibraryWith('Oil', 'Queue');
      failWritesAfter(library.storage, successCount);

      await OPERATIONS[operationName](library.actions);

      expect(getFrameCountsByName(library)).toEqual(expectedFrameCounts);
      expect(getFrameCountsByName(await restartLibrary(library))).toEqual(
        expectedFrameCounts,
      );
    },
  );

  it.each([
    [0, 'writeFailed'],
    [1, 'writeFailed'],
    [2, 'saved'],
  ])(
    'a save, after %i writes, resolves with %s',
    async (successCount, expectedOutcome) => {
      const { actions, storage } = createLibrary();
      failWritesAfter(storage, successCount);

      expect(await actions.saveAnimation(QUEUE)).toBe(expectedOutcome);
    },
  );

  it.each([
    [
      'duplicate',
      'The animation could not be saved. Free up space on your phone and try again.',
    ],
    ['delete', 'The animation could not be deleted. Try again.'],
  ])('%s shows an error toast', async (operationName, text) => {
    const { actions, feedback, storage } = await createLibraryWith('Queue');
    failWritesAfter(storage, 0);

    await OPERATIONS[operationName](actions);

    expect(feedback.getState().toast).toEqual({ tone: 'error', text });
  });

  it('does not block the next save', async () => {
    const { actions, storage } = createLibrary();
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValueOnce(new Error('disk full'));
    await actions.saveAnimation(QUEUE);

    expect(await actions.saveAnimation(QUEUE)).toBe('saved');
  });
});

describe('a summary record', () => {
  it.each(CORRUPTIONS)('is rebuilt when it is %s', async (_, corruptText) => {
    const library = await createLibraryWith('Oil', 'Queue');
    corruptRecord(library, SUMMARY_KEY, corruptText);

    const { store } = await restartLibrary(library);

    expect(store.getState().summaries).toEqual(
      library.store.getState().summaries,
    );
  });

  it('is stored again when it is missing', async () => {
    const library = await createLibraryWith('Queue');
    const summaryText = library.storage.items.get(SUMMARY_KEY);
    library.storage.items.delete(SUMMARY_KEY);

    const { storage } = await restartLibrary(library);

    expect(storage.items.get(SUMMARY_KEY)).toBe(summaryText);
  });

  it('is rebuilt on opening the animation when it is stale', async () => {
    const library = await createLibraryWith('Queue');
    const staleText = library.storage.items.get(SUMMARY_KEY);
    await OPERATIONS.rename(library.actions);
    library.storage.items.set(SUMMARY_KEY, staleText);
    const { actions, listNames } = await restartLibrary(library);

    await actions.loadAnimation(QUEUE.id);

    expect(listNames()).toEqual(['Jam']);
  });

  it('is ignored when its animation is gone', async () => {
    const library = await createLibraryWith('Oil', 'Queue');
    library.storage.items.delete(ANIMATION_KEY);

    expect((await restartLibrary(library)).listNames()).toEqual(['Oil']);
  });
});

describe('an unreadable animation', () => {
  it.each(CORRUPTIONS)(
    'is reported and hides no other when its record is %s',
    async (_, corruptText) => {
      const library = await createLibraryWith('Oil', 'Queue');
      library.storage.items.delete(SUMMARY_KEY);
      corruptRecord(library, ANIMATION_KEY, corruptText);

      const { store } = await restartLibrary(library);

      expect(store.getState()).toMatchObject({
        summaries: [{ name: 'Oil' }],
        unreadableIds: [QUEUE.id],
      });
    },
  );

  it.each(CORRUPTIONS)(
    'does not open when its record is %s',
    async (_, corruptText) => {
      const library = await createLibraryWith('Queue');
      corruptRecord(library, ANIMATION_KEY, corruptText);

      expect(await library.actions.loadAnimation(QUEUE.id)).toBeNull();
    },
  );

  it('is kept when a save reuses its id', async () => {
    const library = await createLibraryWith('Queue');
    corruptRecord(library, ANIMATION_KEY, () => 'corrupt');

    await library.actions.saveAnimation(QUEUE);

    expect([...library.storage.items.values()]).toContain('corrupt');
  });

  it('is listed again once storage can read it', async () => {
    const library = createLibrary(
      (await createLibraryWith('Queue')).storage.items,
    );
    const getItem = jest
      .spyOn(library.storage, 'getItem')
      .mockRejectedValue(new Error('database locked'));
    await library.actions.loadSummaries();
    getItem.mockRestore();

    await library.actions.loadSummaries();

    expect(library.listNames()).toEqual(['Queue']);
  });
});

describe('when the keys cannot be listed', () => {
  it('refuses a save, whose name it cannot check', async () => {
    const { actions, storage } = createLibrary();
    jest
      .spyOn(storage, 'getAllKeys')
      .mockRejectedValue(new Error('database locked'));

    expect(await actions.saveAnimation(QUEUE)).toBe('writeFailed');
  });
});
