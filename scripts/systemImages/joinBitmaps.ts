import { type Bitmap, createBitmap } from '../../src/shared/utils/bitmap';
import { stampBitmap } from '../../src/shared/utils/bitmapTransforms';

/** Joins `bitmaps` from left to right, `gap` pixels apart and vertically centred. */
export function joinHorizontally(bitmaps: Bitmap[], gap: number): Bitmap {
  let result = createBitmap({
    width: bitmaps.reduce((sum, { width }) => sum + gap + width, -gap),
    height: Math.max(...bitmaps.map(({ height }) => height)),
  });
  let x = 0;
  for (const bitmap of bitmaps) {
    const y = Math.floor((result.height - bitmap.height) / 2);
    result = stampBitmap(result, bitmap, { x, y });
    x += bitmap.width + gap;
  }
  return result;
}

/** Joins `bitmaps` from top to bottom, `gap` pixels apart and horizontally centred. */
export function joinVertically(bitmaps: Bitmap[], gap: number): Bitmap {
  let result = createBitmap({
    width: Math.max(...bitmaps.map(({ width }) => width)),
    height: bitmaps.reduce((sum, { height }) => sum + gap + height, -gap),
  });
  let y = 0;
  for (const bitmap of bitmaps) {
    const x = Math.floor((result.width - bitmap.width) / 2);
    result = stampBitmap(result, bitmap, { x, y });
    y += bitmap.height + gap;
  }
  return result;
}
