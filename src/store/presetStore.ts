import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordStorage } from '../shared/services/storage/recordStorage';
import { type Preset, presetSchema } from '../shared/types/preset';
import type { FeedbackStore } from './feedbackStore';
import { observeStore } from './observeStore';
import { selectUserId, type SessionStore } from './sessionStore';

const presetOrderSchema = z.array(z.string());

/** Each action resolves with whether it was stored, and shows a toast when it was not. */
export interface PresetState {
  /** The signed-in user's own presets, in their order. */
  presets: Preset[];
  savePreset(preset: Preset): Promise<boolean>;
  deletePreset(presetId: string): Promise<boolean>;
  movePreset(presetId: string, toIndex: number): Promise<boolean>;
}

export type PresetStore = StoreApi<PresetState>;

interface Dependencies {
  records: RecordStorage;
  session: SessionStore;
  feedback: FeedbackStore;
}

/** A preset that `orderedIds` lacks was created after the last reorder, and comes last. */
function sortPresets(presets: Preset[], orderedIds: string[]): Preset[] {
  return [
    ...orderedIds.flatMap(id => presets.filter(preset => preset.id === id)),
    ...presets.filter(preset => !orderedIds.includes(preset.id)),
  ];
}

function upsertPreset(presets: Preset[], preset: Preset): Preset[] {
  return presets.some(({ id }) => id === preset.id)
    ? presets.map(candidate =>
        candidate.id === preset.id ? preset : candidate,
      )
    : [...presets, preset];
}

export function createPresetStore({
  records,
  session,
  feedback,
}: Dependencies): PresetStore {
  const { reportError, showToast } = feedback.getState();
  const getUserId = (): string | null => selectUserId(session.getState());
  const getKeyPrefix = (): string => `presets/${getUserId()}/`;
  const getOrderKey = (): string => `presetOrder/${getUserId()}`;

  async function applyAfterWrite(
    writeOperation: Promise<void>,
    updatePresets: (presets: Preset[]) => Preset[],
  ): Promise<boolean> {
    const userId = getUserId();
    try {
      await writeOperation;
    } catch (error) {
      reportError(error);
      showToast('error', t => t('storage.writeFailed'));
      return false;
    }
    if (getUserId() === userId) {
      store.setState({ presets: updatePresets(store.getState().presets) });
    }
    return true;
  }

  async function loadPresets(userId: string): Promise<void> {
    const [presets, orderedIds] = await Promise.all([
      records.readRecords(getKeyPrefix(), presetSchema),
      records.readRecord(getOrderKey(), presetOrderSchema),
    ]);
    if (getUserId() === userId) {
      store.setState({ presets: sortPresets(presets, orderedIds ?? []) });
    }
  }

  const store = createStore<PresetState>((_set, get) => ({
    presets: [],

    savePreset: preset =>
      applyAfterWrite(
        records.writeRecord(getKeyPrefix() + preset.id, preset),
        presets => upsertPreset(presets, preset),
      ),

    deletePreset: presetId =>
      applyAfterWrite(
        records.removeRecord(getKeyPrefix() + presetId),
        presets => presets.filter(({ id }) => id !== presetId),
      ),

    movePreset(presetId, toIndex) {
      const orderedIds = get()
        .presets.map(({ id }) => id)
        .filter(id => id !== presetId);
      orderedIds.splice(toIndex, 0, presetId);
      return applyAfterWrite(
        records.writeRecord(getOrderKey(), orderedIds),
        presets => sortPresets(presets, orderedIds),
      );
    },
  }));

  observeStore(session, selectUserId).subscribe(userId => {
    store.setState({ presets: [] });
    if (userId !== null) {
      loadPresets(userId).catch(reportError);
    }
  });

  return store;
}
