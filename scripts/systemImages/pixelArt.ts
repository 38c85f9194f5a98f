import {
  type Bitmap,
  createBitmap,
  setPixel,
} from '../../src/shared/utils/bitmap';

export function parsePixelRows(rows: string[], litCharacter: string): Bitmap {
  const bitmap = createBitmap({
    width: rows[0]?.length ?? 0,
    height: rows.length,
  });
  rows.forEach((row, y) => {
    for (let x = 0; x < row.length; x++) {
      setPixel(bitmap, x, y, row[x] === litCharacter);
    }
  });
  return bitmap;
}
