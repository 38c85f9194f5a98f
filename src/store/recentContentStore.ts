import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from '../shared/services/storage/recordStorage';
import type { DisplayContent } from '../shared/types/animation';
import { isSameSize } from '../shared/types/displaySize';
import {
  QUICK_TEXT_ID_PREFIX,
  type RecentEntry,
  recentEntrySchema,
} from '../shared/types/recentContent';
import { createTaskQueue } from '../shared/utils/taskQueue';
import type { FeedbackStore } from './feedbackStore';
import { observeStore } from './observeStore';
import { selectUserId, type SessionStore } from './sessionStore';

/** More than the picker shows, so that older entries replace deleted animations. */
const MAX_ENTRIES_PER_SIZE = 12;

export interface RecentContentState {
  /** What the signed-in user has sent, most recent first. Empty until loaded. */
  entries: RecentEntry[];
  loadRecentContent(): Promise<void>;
  addRecentContent(content: DisplayContent): void;
}

export type RecentContentStore = StoreApi<RecentContentState>;

interface Dependencies {
  records: RecordStorage;
  session: SessionStore;
  feedback: FeedbackStore;
}

function getRecordKey(userId: string): string {
  return `recentContent/${userId}`;
}

function prependEntry(
  entries: RecentEntry[],
  content: DisplayContent,
): RecentEntry[] {
  const { id, width, height } = content;
  const quickText = id.startsWith(QUICK_TEXT_ID_PREFIX) ? content : null;
  const sameSizeEntries = [
    { id, width, height, quickText },
    ...entries.filter(entry => isSameSize(entry, content) && entry.id !== id),
  ];
  return [
    ...sameSizeEntries.slice(0, MAX_ENTRIES_PER_SIZE),
    ...entries.filter(entry => !isSameSize(entry, content)),
  ];
}

export function createRecentContentStore({
  records,
  session,
  feedback,
}: Dependencies): RecentContentStore {
  const enqueueTask = createTaskQueue();

  async function readEntries(userId: string): Promise<RecentEntry[]> {
    const key = getRecordKey(userId);
    return (await records.readRecord(key, recentEntrySchema.array())) ?? [];
  }

  function publishEntries(userId: string, entries: RecentEntry[]): void {
    if (selectUserId(session.getState()) === userId) {
      store.setState({ entries });
    }
  }

  async function runOperation(
    operation: (userId: string) => Promise<void>,
  ): Promise<void> {
    const userId = selectUserId(session.getState());
    if (userId !== null) {
      await enqueueTask(() => operation(userId));
    }
  }

  const store = createStore<RecentContentState>(() => ({
    entries: [],

    loadRecentContent() {
      return runOperation(async userId =>
        publishEntries(userId, await readEntries(userId)),
      );
    },

    addRecentContent(content) {
      runOperation(async userId => {
        const entries = prependEntry(await readEntries(userId), content);
        await records.writeRecord(getRecordKey(userId), entries);
        publishEntries(userId, entries);
      }).catch(feedback.getState().showWriteError);
    },
  }));

  observeStore(session, selectUserId).subscribe(() =>
    store.setState({ entries: [] }),
  );
  return store;
}
