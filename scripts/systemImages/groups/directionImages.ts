import { createBitmap } from '../../../src/shared/utils/bitmap';
import {
  drawChevrons,
  type Drawing,
  drawPictogram,
  mirrorDrawing,
} from '../drawings';
import type { ImageSource } from '../imageSource';

const BLANK_FRAME: Drawing = createBitmap;
const CHEVRON_FRAMES = [
  drawChevrons(1),
  drawChevrons(2),
  drawChevrons(3),
  BLANK_FRAME,
];

export const DIRECTION_IMAGES: ImageSource[] = [
  {
    id: 'arrow-left',
    names: { en: 'Arrow left', nl: 'Pijl links' },
    direction: 'left',
    frames: [drawPictogram('arrow'), BLANK_FRAME],
  },
  {
    id: 'arrow-right',
    names: { en: 'Arrow right', nl: 'Pijl rechts' },
    direction: 'right',
    frames: [mirrorDrawing(drawPictogram('arrow')), BLANK_FRAME],
  },
  {
    id: 'merge-left',
    names: { en: 'Merge left', nl: 'Verdrijfpijl links' },
    direction: 'left',
    frames: [drawPictogram('merge'), BLANK_FRAME],
  },
  {
    id: 'merge-right',
    names: { en: 'Merge right', nl: 'Verdrijfpijl rechts' },
    direction: 'right',
    frames: [mirrorDrawing(drawPictogram('merge')), BLANK_FRAME],
  },
  {
    id: 'chevrons-left',
    names: { en: 'Chevrons left', nl: 'Looppijl links' },
    direction: 'left',
    frameDurationMs: 500,
    frames: CHEVRON_FRAMES,
  },
  {
    id: 'chevrons-right',
    names: { en: 'Chevrons right', nl: 'Looppijl rechts' },
    direction: 'right',
    frameDurationMs: 500,
    frames: CHEVRON_FRAMES.map(mirrorDrawing),
  },
  {
    id: 'pass-left',
    names: { en: 'Pass left', nl: 'Links passeren' },
    direction: 'left',
    frames: [drawPictogram('d2-pass')],
  },
  {
    id: 'pass-right',
    names: { en: 'Pass right', nl: 'Rechts passeren' },
    direction: 'right',
    frames: [mirrorDrawing(drawPictogram('d2-pass'))],
  },
  {
    id: 'pass-either-side',
    names: { en: 'Pass either side', nl: 'Beide zijden passeren' },
    frames: [drawPictogram('d3-pass-either-side')],
  },
  {
    id: 'lane-closed',
    names: { en: 'Lane closed', nl: 'Kruis' },
    frames: [drawPictogram('cross')],
  },
];
