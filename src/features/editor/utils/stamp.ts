import type { DisplaySize } from '../../../shared/types/displaySize';
import {
  type Bitmap,
  decodeBitmap,
  encodeBitmap,
  type Point,
} from '../../../shared/utils/bitmap';
import {
  cropBitmap,
  getLitBounds,
  stampBitmap,
} from '../../../shared/utils/bitmapTransforms';
import type { Stamp } from '../../../store/draftStore';
import { clampNumber } from './geometry';

export function centreStamp(stamp: Stamp, size: DisplaySize): Stamp {
  return {
    ...stamp,
    x: Math.floor((size.width - stamp.width) / 2),
    y: Math.floor((size.height - stamp.height) / 2),
  };
}

/** Returns the lit part of `bitmap` in the centre of `size`, or null for a blank bitmap. */
export function createStamp(
  kind: Stamp['kind'],
  bitmap: Bitmap,
  size: DisplaySize,
): Stamp | null {
  const bounds = getLitBounds(bitmap);
  if (bounds === null) {
    return null;
  }
  const pixels = encodeBitmap(cropBitmap(bitmap, bounds));
  return centreStamp({ ...bounds, kind, pixels }, size);
}

/** Text stays wholly on the display. An image may leave it partly, so that it can slide in over several frames. */
export function moveStamp(
  stamp: Stamp,
  offset: Point,
  size: DisplaySize,
): Stamp {
  const minVisible = stamp.kind === 'text' ? stamp : { width: 1, height: 1 };
  return {
    ...stamp,
    x: clampNumber(
      stamp.x + offset.x,
      minVisible.width - stamp.width,
      size.width - minVisible.width,
    ),
    y: clampNumber(
      stamp.y + offset.y,
      minVisible.height - stamp.height,
      size.height - minVisible.height,
    ),
  };
}

export function paintStamp(bitmap: Bitmap, stamp: Stamp): Bitmap {
  return stampBitmap(bitmap, decodeBitmap(stamp.pixels, stamp), stamp);
}
