import { timestampSchema } from '@wegbaken/contracts/api';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from '../shared/services/storage/recordStorage';
import { displayContentSchema, pixelsSchema } from '../shared/types/animation';
import type { FeedbackStore } from './feedbackStore';
import { observeStore } from './observeStore';
import { selectUserId, type SessionStore } from './sessionStore';

/** Text or a system image that the author is still positioning. `x` and `y` are its top left pixel. */
const stampSchema = z.object({
  kind: z.enum(['text', 'image']),
  x: z.int(),
  y: z.int(),
  width: z.int().positive(),
  height: z.int().positive(),
  pixels: pixelsSchema,
});
export type Stamp = z.infer<typeof stampSchema>;

const draftSchema = z.object({
  content: displayContentSchema,
  stamp: stampSchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

/** A record of its own, so that start-up reads no frame data. */
const draftSummarySchema = z.object({
  animationId: z.string(),
  name: z.string(),
  updatedAt: timestampSchema,
});
export type DraftSummary = z.infer<typeof draftSummarySchema>;

/** Unsaved work of the signed-in user: one draft per animation. No method rejects. */
export interface DraftState {
  /** Newest first. */
  summaries: DraftSummary[];
  loadDraft(animationId: string): Promise<Draft | null>;
  saveDraft(draft: Draft): Promise<void>;
  removeDraft(animationId: string): Promise<void>;
}

export type DraftStore = StoreApi<DraftState>;

interface Dependencies {
  records: RecordStorage;
  session: SessionStore;
  feedback: FeedbackStore;
}

function getDraftKey(userId: string, animationId: string): string {
  return `drafts/${userId}/${animationId}`;
}

function getSummaryKeyPrefix(userId: string): string {
  return `draftSummaries/${userId}/`;
}

export function createDraftStore({
  records,
  session,
  feedback,
}: Dependencies): DraftStore {
  const { reportError, showWriteError } = feedback.getState();

  function getUserId(): string | null {
    return selectUserId(session.getState());
  }

  function getOtherSummaries(animationId: string): DraftSummary[] {
    const { summaries } = store.getState();
    return summaries.filter(summary => summary.animationId !== animationId);
  }

  async function loadSummaries(userId: string): Promise<void> {
    const summaries = await records.readRecords(
      getSummaryKeyPrefix(userId),
      draftSummarySchema,
    );
    summaries.sort(
      (first, second) =>
        Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );
    if (userId === getUserId()) {
      store.setState({ summaries });
    }
  }

  const store = createStore<DraftState>(set => ({
    summaries: [],

    async loadDraft(animationId) {
      const userId = getUserId();
      if (userId === null) {
        return null;
      }
      const key = getDraftKey(userId, animationId);
      const draft = await records.readRecord(key, draftSchema);
      return userId === getUserId() ? draft : null;
    },

    async saveDraft(draft) {
      const userId = getUserId();
      if (userId === null) {
        return;
      }
      const { id, name } = draft.content;
      const updatedAt = new Date().toISOString();
      const summary = { animationId: id, name, updatedAt };
      set({ summaries: [summary, ...getOtherSummaries(id)] });
      await Promise.all([
        records.writeRecord(getDraftKey(userId, id), draft),
        records.writeRecord(getSummaryKeyPrefix(userId) + id, summary),
      ]).catch(showWriteError);
    },

    async removeDraft(animationId) {
      const userId = getUserId();
      if (userId === null) {
        return;
      }
      set({ summaries: getOtherSummaries(animationId) });
      await Promise.all([
        records.removeRecord(getSummaryKeyPrefix(userId) + animationId),
        records.removeRecord(getDraftKey(userId, animationId)),
      ]).catch(showWriteError);
    },
  }));

  observeStore(session, selectUserId).subscribe(userId => {
    store.setState({ summaries: [] });
    if (userId !== null) {
      loadSummaries(userId).catch(reportError);
    }
  });
  return store;
}
