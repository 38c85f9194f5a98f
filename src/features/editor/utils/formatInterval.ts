import type { TFunction } from 'i18next';
import type { FrameDurationMs } from '../../../shared/types/animation';

export function formatInterval(
  t: TFunction,
  durationMs: FrameDurationMs,
): string {
  return durationMs < 1000
    ? t('editor.frames.milliseconds', { value: durationMs })
    : t('editor.frames.seconds', { value: durationMs / 1000 });
}
