import {
  type Bitmap,
  cloneBitmap,
  getPixel,
  isInBounds,
  type Point,
  setPixel,
} from '../../../shared/utils/bitmap';

/** Returns a copy of `bitmap` with the 4-connected area around `start` set to `isLit`. */
export function fillArea(bitmap: Bitmap, start: Point, isLit: boolean): Bitmap {
  const result = cloneBitmap(bitmap);
  const queue: Point[] = [];

  function visitPixel(x: number, y: number): void {
    if (getPixel(result, x, y) !== isLit && isInBounds(result, x, y)) {
      setPixel(result, x, y, isLit);
      queue.push({ x, y });
    }
  }

  visitPixel(start.x, start.y);
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const { x, y } = queue[queueIndex];
    visitPixel(x - 1, y);
    visitPixel(x + 1, y);
    visitPixel(x, y - 1);
    visitPixel(x, y + 1);
  }
  return result;
}
