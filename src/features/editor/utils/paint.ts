import type { DisplaySize } from '../../../shared/types/displaySize';
import {
  type Bitmap,
  cloneBitmap,
  setPixel,
  type Rectangle,
} from '../../../shared/utils/bitmap';

/** `horizontal` repeats a stroke left and right; `vertical` repeats it top and bottom. */
export interface Symmetry {
  horizontal: boolean;
  vertical: boolean;
}

/** Returns a copy of `bitmap` with every pixel of `rectangles` set to `isLit`. */
export function paintRectangles(
  bitmap: Bitmap,
  rectangles: Rectangle[],
  isLit: boolean,
): Bitmap {
  const result = cloneBitmap(bitmap);
  for (const { x: left, y: top, width, height } of rectangles) {
    for (let y = top; y < top + height; y++) {
      for (let x = left; x < left + width; x++) {
        setPixel(result, x, y, isLit);
      }
    }
  }
  return result;
}

/** Returns `rectangles` together with their reflections in the centre lines of `size`. */
export function addReflections(
  rectangles: Rectangle[],
  size: DisplaySize,
  symmetry: Symmetry,
): Rectangle[] {
  return rectangles.flatMap(({ x, y, width, height }) => {
    const leftEdges = symmetry.horizontal ? [x, size.width - x - width] : [x];
    const topEdges = symmetry.vertical ? [y, size.height - y - height] : [y];
    return leftEdges.flatMap(left =>
      topEdges.map(top => ({ x: left, y: top, width, height })),
    );
  });
}
