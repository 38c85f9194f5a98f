import type { FrameDurationMs } from '../../src/shared/types/animation';
import type { SystemImage } from '../../src/shared/types/catalogue';
import type { Drawing } from './drawings';

export interface ImageSource {
  /** Stored in presets and reported by controllers, so it never changes. */
  id: string;
  names: SystemImage['names'];
  direction?: 'left' | 'right';
  frames: Drawing[];
  /** Applies to every frame. The default is 1000. */
  frameDurationMs?: FrameDurationMs;
}
