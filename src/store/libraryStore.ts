import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type AnimationIndex,
  type AnimationRepository,
  type AnimationSummary,
  createAnimationRepository,
} from '../shared/services/storage/animationRepository';
import type { RecordStorage } from '../shared/services/storage/recordStorage';
import type { Animation, DisplayContent } from '../shared/types/animation';
import { formatSize } from '../shared/types/displaySize';
import {
  createNameSchema,
  findFreeName,
  isNameTaken,
  normalizeName,
} from '../shared/utils/animationName';
import { countEncodedLitPixels } from '../shared/utils/contentSummary';
import { createTaskQueue } from '../shared/utils/taskQueue';
import type { FeedbackStore } from './feedbackStore';
import { observeStore } from './observeStore';
import { selectUserId, type SessionStore } from './sessionStore';

export type SaveOutcome =
  'saved' | 'duplicateName' | 'blankFrame' | 'writeFailed';

interface LibraryData {
  /** The signed-in user's animations, most recently updated first. Null until loaded. */
  summaries: AnimationSummary[] | null;
  unreadableIds: string[];
  hasLoadFailed: boolean;
  lastSavedSummary: AnimationSummary | null;
}

/** No action rejects. */
export interface LibraryState extends LibraryData {
  /** Reads storage on the first call, and again while any animation is unreadable. */
  loadSummaries(): Promise<void>;
  /** Resolves with null for a deleted or unreadable animation. */
  loadAnimation(id: string): Promise<Animation | null>;
  /** Creates or updates the animation with `content.id`. */
  saveAnimation(content: DisplayContent): Promise<SaveOutcome>;
  /** Saves under a new id and the first free name. On failure it shows a toast and resolves with null. */
  saveCopy(content: DisplayContent): Promise<Animation | null>;
  /** On failure it shows a toast and resolves with false. */
  deleteAnimation(id: string): Promise<boolean>;
}

export type LibraryStore = StoreApi<LibraryState>;

type SaveResult =
  | { outcome: 'saved'; animation: Animation }
  | { outcome: Exclude<SaveOutcome, 'saved'> };

interface Dependencies {
  records: RecordStorage;
  session: SessionStore;
  feedback: FeedbackStore;
}

const INITIAL_DATA: LibraryData = {
  summaries: null,
  unreadableIds: [],
  hasLoadFailed: false,
  lastSavedSummary: null,
};

const WRITE_FAILED: SaveResult = { outcome: 'writeFailed' };

function omitAnimation(index: AnimationIndex, id: string): AnimationIndex {
  return {
    summaries: index.summaries.filter(summary => summary.id !== id),
    unreadableIds: index.unreadableIds.filter(otherId => otherId !== id),
  };
}

function listNames({ summaries }: AnimationIndex): string[] {
  return summaries.map(summary => summary.name);
}

export function createLibraryStore({
  records,
  session,
  feedback,
}: Dependencies): LibraryStore {
  const { reportError, showToast } = feedback.getState();
  const enqueueTask = createTaskQueue();

  /**
   * Runs `operation` for the user who is signed in at the call, after all earlier operations,
   * so that a name cannot be taken between its check and its write.
   */
  async function runOperation<Result>(
    operation: (repository: AnimationRepository) => Promise<Result>,
    failureResult: Result,
  ): Promise<Result> {
    const ownerId = selectUserId(session.getState());
    if (ownerId === null) {
      return failureResult;
    }
    try {
      return await enqueueTask(() =>
        operation(createAnimationRepository(records, ownerId, reportError)),
      );
    } catch (error) {
      reportError(error);
      return failureResult;
    }
  }

  function isOwnerSignedIn({ ownerId }: AnimationRepository): boolean {
    return selectUserId(session.getState()) === ownerId;
  }

  function publishData(
    repository: AnimationRepository,
    data: Partial<LibraryData>,
  ): void {
    if (isOwnerSignedIn(repository)) {
      store.setState(data);
    }
  }

  async function loadIndex(
    repository: AnimationRepository,
  ): Promise<AnimationIndex> {
    const { summaries, unreadableIds } = store.getState();
    if (
      isOwnerSignedIn(repository) &&
      summaries &&
      unreadableIds.length === 0
    ) {
      return { summaries, unreadableIds };
    }
    const index = await repository.readIndex();
    publishData(repository, { ...index, hasLoadFailed: false });
    return index;
  }

  async function repairStaleSummary(
    repository: AnimationRepository,
    animation: Animation,
  ): Promise<void> {
    const summaries = store.getState().summaries ?? [];
    const cachedSummary = summaries.find(({ id }) => id === animation.id);
    if (cachedSummary && cachedSummary.updatedAt !== animation.updatedAt) {
      const rebuiltSummary = await repository.rebuildSummary(animation);
      publishData(repository, {
        summaries: summaries.map(summary =>
          summary === cachedSummary ? rebuiltSummary : summary,
        ),
      });
    }
  }

  async function saveContent(
    repository: AnimationRepository,
    index: AnimationIndex,
    content: DisplayContent,
  ): Promise<SaveResult> {
    const { id, frames } = content;
    const name = createNameSchema([]).parse(content.name);
    const remainingIndex = omitAnimation(index, id);
    if (isNameTaken(name, listNames(remainingIndex))) {
      return { outcome: 'duplicateName' };
    }
    if (frames.length === 1 && countEncodedLitPixels(frames[0].pixels) === 0) {
      return { outcome: 'blankFrame' };
    }
    const storedAnimation = await repository.readAnimation(id);
    const updatedAt = new Date().toISOString();
    const animation = {
      ...content,
      name,
      ownerId: repository.ownerId,
      createdAt: storedAnimation?.createdAt ?? updatedAt,
      updatedAt,
      isSystem: false,
    };
    const summary = await repository.writeAnimation(animation);
    publishData(repository, {
      summaries: [summary, ...remainingIndex.summaries],
      unreadableIds: remainingIndex.unreadableIds,
      lastSavedSummary: summary,
    });
    return { outcome: 'saved', animation };
  }

  const store = createStore<LibraryState>(set => ({
    ...INITIAL_DATA,

    async loadSummaries() {
      set({ hasLoadFailed: false });
      const index = await runOperation(loadIndex, null);
      set(({ summaries }) => ({
        hasLoadFailed: index === null && summaries === null,
      }));
    },

    loadAnimation(id) {
      return runOperation(async repository => {
        const animation = await repository.readAnimation(id);
        if (animation !== null) {
          await repairStaleSummary(repository, animation);
        }
        return isOwnerSignedIn(repository) ? animation : null;
      }, null);
    },

    async saveAnimation(content) {
      const { outcome } = await runOperation(
        async repository =>
          saveContent(repository, await loadIndex(repository), content),
        WRITE_FAILED,
      );
      return outcome;
    },

    async saveCopy(content) {
      const result = await runOperation(async repository => {
        const index = await loadIndex(repository);
        // Content that is read from a display can have no name.
        const name = normalizeName(content.name) || formatSize(content);
        return saveContent(repository, index, {
          ...content,
          id: createUuid(),
          name: findFreeName(name, listNames(index)),
        });
      }, WRITE_FAILED);
      if (result.outcome === 'saved') {
        return result.animation;
      }
      showToast('error', t => t(`library.saveErrors.${result.outcome}`));
      return null;
    },

    async deleteAnimation(id) {
      const isDeleted = await runOperation(async repository => {
        const index = await loadIndex(repository);
        await repository.removeAnimation(id);
        publishData(repository, omitAnimation(index, id));
        return true;
      }, false);
      if (!isDeleted) {
        showToast('error', t => t('library.delete.failed'));
      }
      return isDeleted;
    },
  }));

  observeStore(session, selectUserId).subscribe(() =>
    store.setState(INITIAL_DATA),
  );
  return store;
}
