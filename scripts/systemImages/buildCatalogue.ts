import type { FrameSequence } from '../../src/shared/types/animation';
import type { Catalogue } from '../../src/shared/types/catalogue';
import {
  DISPLAY_SIZES,
  type DisplaySize,
  formatSize,
} from '../../src/shared/types/displaySize';
import { createBitmap, encodeBitmap } from '../../src/shared/utils/bitmap';
import { stampBitmap } from '../../src/shared/utils/bitmapTransforms';
import { DIRECTION_IMAGES } from './groups/directionImages';
import { REGULATION_IMAGES } from './groups/regulationImages';
import { TEXT_IMAGES } from './groups/textImages';
import { WARNING_IMAGES } from './groups/warningImages';
import type { ImageSource } from './imageSource';

/** Increase it when a released image changes: the app keeps the catalogue with the highest version. */
const CATALOGUE_VERSION = 1;

const IMAGE_SOURCES = [
  ...DIRECTION_IMAGES,
  ...WARNING_IMAGES,
  ...REGULATION_IMAGES,
  ...TEXT_IMAGES,
];

function buildVariant(
  { id, frames, frameDurationMs = 1000 }: ImageSource,
  size: DisplaySize,
): FrameSequence {
  return {
    ...size,
    frames: frames.map((drawing, index) => {
      const bitmap = drawing(size);
      if (bitmap.width > size.width || bitmap.height > size.height) {
        throw new RangeError(
          `frame ${index} of ${id} is ${formatSize(bitmap)}; the display is ${formatSize(size)}`,
        );
      }
      const frame = stampBitmap(createBitmap(size), bitmap, {
        x: Math.floor((size.width - bitmap.width) / 2),
        y: Math.floor((size.height - bitmap.height) / 2),
      });
      return {
        index,
        durationMs: frameDurationMs,
        pixels: encodeBitmap(frame),
      };
    }),
  };
}

export function buildCatalogue(): Catalogue {
  return {
    version: CATALOGUE_VERSION,
    images: IMAGE_SOURCES.map(source => ({
      id: source.id,
      names: source.names,
      direction: source.direction ?? null,
      variants: DISPLAY_SIZES.map(size => buildVariant(source, size)),
    })),
  };
}
