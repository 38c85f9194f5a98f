import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { computeContentHash } from '../../../shared/services/controller/uploadPayload';
import {
  type Controller,
  getDisplaySize,
} from '../../../shared/types/controller';
import { useAppStore } from '../../../store/useAppStore';
import { useDisplayedContent, useSnapshot } from '../../../store/vehicleHooks';
import { createPresetFromStatus } from '../utils/presetForm';
import type { PresetDraft } from './PresetFormSheet';

interface SaveCurrentStateButtonProps {
  controller: Controller;
  onCreateDraft: (draft: PresetDraft) => void;
}

export function SaveCurrentStateButton({
  controller,
  onCreateDraft,
}: SaveCurrentStateButtonProps): ReactElement {
  const { t } = useTranslation();
  const snapshot = useSnapshot(status => status);
  const content = useDisplayedContent();
  const loadAnimation = useAppStore('library', state => state.loadAnimation);

  /** Quick text, a colleague's animation or an older version of one's own is in no library. */
  async function findUnsavedContent(): Promise<PresetDraft['unsavedContent']> {
    if (!content?.frames || content.isSystem) {
      return undefined;
    }
    const { id, name, frames } = content;
    const animation = await loadAnimation(id);
    const isSaved =
      animation !== null &&
      computeContentHash(animation.frames) === snapshot.contentHash;
    return isSaved
      ? undefined
      : { ...getDisplaySize(controller), id, name, frames };
  }

  async function createDraft(): Promise<void> {
    const display =
      content === null
        ? 'blank'
        : { id: content.id, name: content.name, isSystem: content.isSystem };
    onCreateDraft({
      preset: createPresetFromStatus(snapshot, display),
      unsavedContent: await findUnsavedContent(),
    });
  }

  return (
    <Button
      label={t('presets.saveCurrentState')}
      icon="car-pickup"
      isPending={content?.frames === null}
      onPress={createDraft}
    />
  );
}
