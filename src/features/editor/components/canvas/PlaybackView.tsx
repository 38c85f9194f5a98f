import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LedMatrix } from '../../../../shared/components/LedMatrix';
import { useFramePlayback } from '../../../../shared/hooks/useFramePlayback';
import { decodeBitmap } from '../../../../shared/utils/bitmap';
import { createBitmapPath } from '../../../../shared/utils/bitmapPath';
import { useEditorStore } from '../../hooks/useEditorStore';
import { selectFrames } from '../../store/editorSelectors';
import { type CanvasSize, createViewport } from '../../utils/viewport';
import { CanvasBadge } from './CanvasBadge';
import { ViewportSvg } from './ViewportSvg';

interface PlaybackViewProps {
  canvasSize: CanvasSize;
}

/** Loops the animation from its first frame, on the whole display whatever the zoom. */
export function PlaybackView({ canvasSize }: PlaybackViewProps): ReactElement {
  const { t } = useTranslation();
  const size = useEditorStore(state => state.size);
  const frames = useEditorStore(selectFrames);
  const frameIndex = useFramePlayback(frames, true);
  const bitmap = decodeBitmap(frames[frameIndex].pixels, size);
  return (
    <>
      <ViewportSvg viewport={createViewport(size, canvasSize)}>
        <LedMatrix size={size} litPath={createBitmapPath(bitmap)} />
      </ViewportSvg>
      <CanvasBadge
        text={t('editor.frames.position', {
          number: frameIndex + 1,
          total: frames.length,
        })}
      />
    </>
  );
}
