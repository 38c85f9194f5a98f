import { getPixel } from '../../src/shared/utils/bitmap';

/** The inverse of `parsePixelRows`: `#` is a lit pixel and `.` an unlit one. */
export function formatPixelRows(bitmap) {
  return Array.from({ length: bitmap.height }, (_row, y) =>
    Array.from({ length: bitmap.width }, (_column, x) =>
      getPixel(bitmap, x, y) ? '#' : '.',
    ).join(''),
  );
}
