import { DISPLAY_SIZES } from '../../src/shared/types/displaySize';
import { createContent } from '../support/animations';
import {
  createLibrary,
  createLibraryWith,
  restartLibrary,
} from '../support/libraryFixture';

const QUEUE = createContent('Queue');
const OTHER_USER = { session: { userId: 'user-2' } };

describe('saveAnimation', () => {
  it.each(DISPLAY_SIZES)(
    'keeps a $width×$height animation across a restart',
    async size => {
      const content = createContent('Queue', size);
      const library = createLibrary();
      await library.actions.saveAnimation(content);

      const { actions } = await restartLibrary(library);

      expect(await actions.loadAnimation(content.id)).toMatchObject({
        ...content,
        ownerId: 'user-1',
        isSystem: false,
      });
    },
  );

  it('lists the most recently saved animation first', async () => {
    const library = await createLibraryWith('Oil', 'Queue', 'Fog');

    await library.actions.saveAnimation(QUEUE);

    expect(library.listNames()).toEqual(['Queue', 'Fog', 'Oil']);
  });

  it('keeps createdAt when it updates an animation', async () => {
    jest.setSystemTime(new Date('2026-03-01T10:00:00Z'));
    const { actions } = await createLibraryWith('Queue');

    await actions.saveAnimation(QUEUE);

    expect(await actions.loadAnimation(QUEUE.id)).toMatchObject({
      createdAt: '2026-03-01T10:00:00.000Z',
      updatedAt: '2026-03-01T10:00:01.000Z',
    });
  });

  it('stores the normalised name', async () => {
    const library = await createLibraryWith(' Road\nclosed ');

    expect(library.listNames()).toEqual(['Road closed']);
  });

  it('refuses a name that differs only in case', async () => {
    const { actions } = await createLibraryWith('Queue');

    expect(await actions.saveAnimation(createContent('QUEUE '))).toBe(
      'duplicateName',
    );
  });

  it('refuses the second of two concurrent saves with one name', async () => {
    const { actions } = createLibrary();

    const outcomes = await Promise.all([
      actions.saveAnimation(QUEUE),
      actions.saveAnimation(createContent('queue')),
    ]);

    expect(outcomes).toEqual(['saved', 'duplicateName']);
  });

  it.each([
    ['refuses a single blank frame', [''], 'blankFrame'],
    ['accepts a blank frame among several', ['', '/'], 'saved'],
  ])('%s', async (_, pixelPrefixes, expectedOutcome) => {
    const { actions } = createLibrary();

    expect(
      await actions.saveAnimation(createContent('Queue', { pixelPrefixes })),
    ).toBe(expectedOutcome);
  });

  it('keeps the stored animation when the new content is invalid', async () => {
    const { actions } = await createLibraryWith('Queue');

    await actions.saveAnimation({ ...QUEUE, width: 64 });

    expect(await actions.loadAnimation(QUEUE.id)).toMatchObject(QUEUE);
  });
});

describe('saveCopy', () => {
  it('gives concurrent copies different names', async () => {
    const library = await createLibraryWith('Queue');

    await Promise.all([
      library.actions.saveCopy(QUEUE),
      library.actions.saveCopy(QUEUE),
    ]);

    expect(library.listNames()).toEqual(['Queue (3)', 'Queue (2)', 'Queue']);
  });

  it('names content without a name after its size', async () => {
    const { actions } = createLibrary();

    const copy = await actions.saveCopy(createContent(' '));

    expect(copy.name).toBe('48×48');
  });
});

describe('deleteAnimation', () => {
  it('leaves nothing in storage', async () => {
    const { actions, storage } = await createLibraryWith('Queue');

    await actions.deleteAnimation(QUEUE.id);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('frees the name', async () => {
    const { actions } = await createLibraryWith('Queue');

    await actions.deleteAnimation(QUEUE.id);

    expect(await actions.saveAnimation(createContent('QUEUE'))).toBe('saved');
  });
});

describe('storage reads', () => {
  it.each(DISPLAY_SIZES)(
    'lists a $width×$height animation without reading its frames',
    async size => {
      const library = createLibrary();
      await library.actions.saveAnimation(createContent('Queue', size));
      const { actions, storage } = createLibrary(library.storage.items);
      const getItem = jest.spyOn(storage, 'getItem');

      await actions.loadSummaries();

      expect(getItem.mock.calls).toEqual([
        [`animationSummary/user-1/${QUEUE.id}`],
      ]);
    },
  );
});

describe('after another user signs in', () => {
  it('lists none of the first user’s animations', async () => {
    const library = await createLibraryWith('Queue');
    library.session.setState(OTHER_USER);

    await library.actions.loadSummaries();

    expect(library.listNames()).toEqual([]);
  });

  it('does not return an animation that was being loaded', async () => {
    const { actions, session } = await createLibraryWith('Queue');
    const pendingAnimation = actions.loadAnimation(QUEUE.id);

    session.setState(OTHER_USER);

    expect(await pendingAnimation).toBeNull();
  });

  it('does not list an animation that was being saved', async () => {
    const library = createLibrary();
    library.actions.saveAnimation(QUEUE);
    library.session.setState(OTHER_USER);

    await library.actions.loadSummaries();

    expect(library.listNames()).toEqual([]);
  });

  it('finishes a save for the user who started it', async () => {
    const library = createLibrary();
    const pendingSave = library.actions.saveAnimation(QUEUE);

    library.session.setState(OTHER_USER);
    await pendingSave;

    expect((await restartLibrary(library)).listNames()).toEqual(['Queue']);
  });
});
