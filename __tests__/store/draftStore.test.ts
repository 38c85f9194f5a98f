import { createDraftStore } from '../../src/store/draftStore';
import { createContent } from '../support/animations';
import {
  createStorageFixture,
  failWritesAfter,
} from '../support/storageFixture';

const FIRST_DRAFT = { content: createContent('First'), stamp: null };
const SECOND_DRAFT = {
  content: createContent('Second'),
  stamp: { kind: 'text', x: 3, y: 4, width: 4, height: 2, pixels: '/w==' },
};

async function startStore(fixture) {
  const store = createDraftStore(fixture);
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...fixture,
    ...store.getState(),
    listNames: () => store.getState().summaries.map(({ name }) => name),
  };
}

function restartStore({ storage }) {
  return startStore(createStorageFixture(storage.items));
}

function switchUser({ session }, userId) {
  session.setState({ session: { userId } });
  return jest.advanceTimersByTimeAsync(0);
}

let drafts;

beforeEach(async () => {
  drafts = await startStore(createStorageFixture());
  await drafts.saveDraft(FIRST_DRAFT);
  jest.advanceTimersByTime(1000);
  await drafts.saveDraft(SECOND_DRAFT);
});

it('lists one draft per animation after a restart, newest first', async () => {
  const restartedDrafts = await restartStore(drafts);

  expect(restartedDrafts.listNames()).toEqual(['Second', 'First']);
});

it('restores the frames and the pending stamp', async () => {
  const restartedDrafts = await restartStore(drafts);

  expect(await restartedDrafts.loadDraft(SECOND_DRAFT.content.id)).toEqual(
    SECOND_DRAFT,
  );
});

it('reads no frame data at start-up', async () => {
  const fixture = createStorageFixture(drafts.storage.items);
  const getItem = jest.spyOn(fixture.storage, 'getItem');

  await startStore(fixture);

  const readTexts = getItem.mock.calls.map(([key]) =>
    fixture.storage.items.get(key),
  );
  expect(readTexts).toEqual([
    expect.not.stringContaining('pixels'),
    expect.not.stringContaining('pixels'),
  ]);
});

it('hides drafts from another user', async () => {
  await switchUser(drafts, 'user-2');

  expect(drafts.listNames()).toEqual([]);
  expect(await drafts.loadDraft(FIRST_DRAFT.content.id)).toBeNull();
});

it('ignores summaries that arrive after the user has changed', async () => {
  await switchUser(drafts, 'user-2');

  await Promise.all([
    switchUser(drafts, 'user-1'),
    switchUser(drafts, 'user-2'),
  ]);

  expect(drafts.listNames()).toEqual([]);
});

it('removes a draft whose last write is still running', async () => {
  await Promise.all([
    drafts.saveDraft(SECOND_DRAFT),
    drafts.removeDraft(SECOND_DRAFT.content.id),
  ]);

  const restartedDrafts = await restartStore(drafts);
  expect(restartedDrafts.listNames()).toEqual(['First']);
  expect(await restartedDrafts.loadDraft(SECOND_DRAFT.content.id)).toBeNull();
});

it('shows an error when a draft cannot be written', async () => {
  failWritesAfter(drafts.storage, 0);

  await drafts.saveDraft(FIRST_DRAFT);

  expect(drafts.feedback.getState().toast.tone).toBe('error');
});
