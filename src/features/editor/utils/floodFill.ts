import {
  type Bitmap,
  cloneBitmap,
  isInBounds,
  type Point,
} from '../../../shared/utils/bitmap';

/** Returns a copy of `bitmap` with the 4-connected area around `start` set to `isLit`. */
export function fillArea(bitmap: Bitmap, start: Point, isLit: boolean): Bitmap {
  const result = cloneBitmap(bitmap);
  const { width, height, bytes } = result;
  const filledIndices: number[] = [];

  // Addresses the bit itself: calls to getPixel and setPixel double the time of a full-display fill on Hermes.
  function fillPixel(pixelIndex: number): void {
    const mask = 0x80 >> (pixelIndex & 7);
    const wasLit = (bytes[pixelIndex >> 3] & mask) !== 0;
    if (wasLit !== isLit) {
      bytes[pixelIndex >> 3] ^= mask;
      filledIndices.push(pixelIndex);
    }
  }

  if (isInBounds(result, start.x, start.y)) {
    fillPixel(start.y * width + start.x);
  }
  // The loop also visits the indices that it appends.
  for (const pixelIndex of filledIndices) {
    const x = pixelIndex % width;
    const y = (pixelIndex - x) / width;
    if (x > 0) {
      fillPixel(pixelIndex - 1);
    }
    if (x < width - 1) {
      fillPixel(pixelIndex + 1);
    }
    if (y > 0) {
      fillPixel(pixelIndex - width);
    }
    if (y < height - 1) {
      fillPixel(pixelIndex + width);
    }
  }
  return result;
}
