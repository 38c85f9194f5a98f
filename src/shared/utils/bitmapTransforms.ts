import type { DisplaySize } from '../types/displaySize';
import {
  type Bitmap,
  cloneBitmap,
  createBitmap,
  getPixel,
  type Point,
  type Rectangle,
  setPixel,
} from './bitmap';

/** Returns up to 8 pixels from `pixelIndex` on, in the high bits of one byte. */
function readPixelByte(
  bytes: Uint8Array,
  pixelIndex: number,
  maxPixelCount: number,
): number {
  const byteIndex = pixelIndex >> 3;
  const word = (bytes[byteIndex] << 8) | (bytes[byteIndex + 1] ?? 0);
  const mask = maxPixelCount < 8 ? 0xff ^ (0xff >> maxPixelCount) : 0xff;
  return (word >> (8 - (pixelIndex & 7))) & mask;
}

/** Mutates `bytes`: ORs the 8 pixels of `pixelByte` in, from `pixelIndex` on. */
function mergePixelByte(
  bytes: Uint8Array,
  pixelIndex: number,
  pixelByte: number,
): void {
  const byteIndex = pixelIndex >> 3;
  const word = pixelByte << (8 - (pixelIndex & 7));
  bytes[byteIndex] |= word >> 8;
  if ((word & 0xff) !== 0) {
    bytes[byteIndex + 1] |= word & 0xff;
  }
}

/** Returns `target` plus the lit pixels of `stamp`, clipped to `target`. `offset` is in whole pixels. */
export function stampBitmap(
  target: Bitmap,
  stamp: Bitmap,
  offset: Point,
): Bitmap {
  const result = cloneBitmap(target);
  const startX = Math.max(0, -offset.x);
  const endX = Math.min(stamp.width, target.width - offset.x);
  const startY = Math.max(0, -offset.y);
  const endY = Math.min(stamp.height, target.height - offset.y);
  for (let y = startY; y < endY; y++) {
    const stampRowStart = y * stamp.width;
    const targetRowStart = (y + offset.y) * target.width + offset.x;
    // 8 pixels per step, because this runs on every pointer move without a JIT.
    for (let x = startX; x < endX; x += 8) {
      const pixelByte = readPixelByte(stamp.bytes, stampRowStart + x, endX - x);
      if (pixelByte !== 0) {
        mergePixelByte(result.bytes, targetRowStart + x, pixelByte);
      }
    }
  }
  return result;
}

export function cropBitmap(bitmap: Bitmap, bounds: Rectangle): Bitmap {
  return stampBitmap(createBitmap(bounds), bitmap, {
    x: -bounds.x,
    y: -bounds.y,
  });
}

/** `horizontal` swaps left and right; `vertical` swaps top and bottom. */
export function mirrorBitmap(
  bitmap: Bitmap,
  axis: 'horizontal' | 'vertical',
): Bitmap {
  const { width, height } = bitmap;
  const result = createBitmap(bitmap);
  for (let y = 0; y < height; y++) {
    const mirroredY = axis === 'vertical' ? height - 1 - y : y;
    for (let x = 0; x < width; x++) {
      if (getPixel(bitmap, x, y)) {
        const mirroredX = axis === 'horizontal' ? width - 1 - x : x;
        setPixel(result, mirroredX, mirroredY, true);
      }
    }
  }
  return result;
}

export function invertBitmap(bitmap: Bitmap): Bitmap {
  const inverted = { ...bitmap, bytes: bitmap.bytes.map(byte => ~byte) };
  // Stamping leaves the unused bits of the last byte at 0.
  return stampBitmap(createBitmap(bitmap), inverted, { x: 0, y: 0 });
}

function countSetBits(byte: number): number {
  return byte === 0 ? 0 : (byte & 1) + countSetBits(byte >> 1);
}

const SET_BIT_COUNTS = Array.from({ length: 256 }, (_, byte) =>
  countSetBits(byte),
);

export function countLitPixels({ bytes }: Bitmap): number {
  let litPixelCount = 0;
  for (let byteIndex = 0; byteIndex < bytes.length; byteIndex++) {
    litPixelCount += SET_BIT_COUNTS[bytes[byteIndex]];
  }
  return litPixelCount;
}

/** Returns the index, 0 to 7 from the left, of the first lit pixel of a non-zero byte. */
function getFirstLitIndex(pixelByte: number): number {
  return Math.clz32(pixelByte) - 24;
}

function getLastLitIndex(pixelByte: number): number {
  const lowestSetBit = pixelByte & -pixelByte;
  return getFirstLitIndex(lowestSetBit);
}

/** Returns the smallest rectangle that holds every lit pixel, or null for a blank bitmap. */
export function getLitBounds({
  width,
  height,
  bytes,
}: Bitmap): Rectangle | null {
  let minX = width;
  let maxX = -1;
  let minY = height;
  let maxY = -1;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x += 8) {
      const pixelByte = readPixelByte(bytes, y * width + x, width - x);
      if (pixelByte !== 0) {
        minX = Math.min(minX, x + getFirstLitIndex(pixelByte));
        maxX = Math.max(maxX, x + getLastLitIndex(pixelByte));
        minY = Math.min(minY, y);
        maxY = y;
      }
    }
  }
  return maxY < 0
    ? null
    : { x: minX, y: minY, width: maxX - minX + 1, height: maxY - minY + 1 };
}

/** Returns a bitmap of `size` with the lit pixels of `bitmap` in its centre. */
export function centreBitmap(bitmap: Bitmap, size: DisplaySize): Bitmap {
  const bounds = getLitBounds(bitmap);
  if (!bounds) {
    return createBitmap(size);
  }
  return stampBitmap(createBitmap(size), bitmap, {
    x: Math.floor((size.width - bounds.width) / 2) - bounds.x,
    y: Math.floor((size.height - bounds.height) / 2) - bounds.y,
  });
}
