import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFramePlayback } from '../hooks/useFramePlayback';
import type { Frame } from '../types/animation';
import { LedDisplay, type LedDisplayProps } from './LedDisplay';

interface AnimationPreviewProps extends Omit<LedDisplayProps, 'pixels'> {
  /** Null shows a blank panel. */
  frames: readonly Omit<Frame, 'index'>[] | null;
}

/** Plays `frames` in a loop while its screen has focus. */
export function AnimationPreview({
  frames,
  ...displayProps
}: AnimationPreviewProps): ReactElement {
  const frameIndex = useFramePlayback(frames ?? [], useIsFocused());
  return (
    <LedDisplay
      pixels={frames?.[frameIndex].pixels ?? null}
      {...displayProps}
    />
  );
}
