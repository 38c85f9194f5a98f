import { useEffect, useMemo, useState } from 'react';
import { findSystemImageContent } from '../../../shared/services/catalogue/systemImageContent';
import type { Animation } from '../../../shared/types/animation';
import {
  type DisplaySize,
  isSameSize,
} from '../../../shared/types/displaySize';
import type { Preset, StepContent } from '../../../shared/types/preset';
import { useAppStore } from '../../../store/useAppStore';

export interface PresetContentState {
  /** Null when the preset leaves the display as it is. */
  content: StepContent | null;
  /** Why `content` is unavailable. */
  unavailableReason?: 'loading' | 'deleted' | 'otherSize';
}

/** Undefined while loading, and null for a deleted animation. */
function useAnimation(
  animationId: string | null,
): Animation | null | undefined {
  const loadAnimation = useAppStore('library', state => state.loadAnimation);
  const [animation, setAnimation] = useState<Animation | null>();
  useEffect(() => {
    if (animationId !== null) {
      loadAnimation(animationId).then(setAnimation);
    }
  }, [animationId, loadAnimation]);
  return animation;
}

/** Resolves a preset's display setting, which must not change while mounted, for a display of `size`. */
export function usePresetContent(
  display: Preset['display'],
  size: DisplaySize,
): PresetContentState {
  const catalogue = useAppStore('catalogue', state => state.catalogue);
  const language = useAppStore('settings', state => state.language);
  const reference = display === 'blank' ? null : display;
  const imageId = reference?.isSystem ? reference.id : null;
  const systemImage = useMemo(
    () =>
      imageId === null
        ? null
        : findSystemImageContent(catalogue, imageId, size, language),
    [catalogue, imageId, language, size],
  );
  const animation = useAnimation(
    reference?.isSystem === false ? reference.id : null,
  );

  if (display === null || display === 'blank') {
    return { content: display };
  }
  const content = display.isSystem ? systemImage : animation;
  if (content === undefined) {
    return { content: 'unavailable', unavailableReason: 'loading' };
  }
  if (content === null) {
    return {
      content: 'unavailable',
      unavailableReason: display.isSystem ? 'otherSize' : 'deleted',
    };
  }
  return isSameSize(content, size)
    ? { content }
    : { content: 'unavailable', unavailableReason: 'otherSize' };
}
