import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  type DisplaySize,
  formatSize,
} from '../../src/shared/types/displaySize';
import {
  type Bitmap,
  createBitmap,
  setPixel,
} from '../../src/shared/utils/bitmap';

export function parsePixelRows(rows: string[], litCharacter = '#'): Bitmap {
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

/**
 * Reads pictograms/`name`.txt. A blank line separates its drawings. The first line of a drawing
 * lists the display sizes that use it; in the other lines `#` is a lit pixel and `.` an unlit one.
 */
export function readPictogram(name: string, size: DisplaySize): Bitmap {
  const filePath = path.join(__dirname, 'pictograms', `${name}.txt`);
  const drawing = readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map(block => block.trim().split(/\r?\n/))
    .find(([header]) => header.includes(formatSize(size)));
  if (!drawing) {
    throw new Error(`${name}.txt has no drawing for ${formatSize(size)}`);
  }
  const [header, ...rows] = drawing;
  const width = rows[0].length;
  const rowIndex = rows.findIndex(
    row => row.length !== width || /[^#.]/.test(row),
  );
  if (rowIndex !== -1) {
    throw new Error(
      `${name}.txt, drawing ${header}: row ${rowIndex + 1} is not ${width} characters of "#" and "."`,
    );
  }
  return parsePixelRows(rows);
}
