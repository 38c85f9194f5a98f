import type { Frame, FrameSequence } from '../../../shared/types/animation';
import type { DisplaySize } from '../../../shared/types/displaySize';
import { decodeBase64 } from '../../../shared/utils/base64';
import { createBitmap } from '../../../shared/utils/bitmap';
import { countLitPixels } from '../../../shared/utils/bitmapTransforms';

/** Frames that last this long flash at most twice a second. */
export const FLASH_SAFE_DURATION_MS = 250;

/** WCAG 2.3.1 allows three flashes a second. A fourth makes eight transitions between on and off. */
const FLASH_TRANSITION_COUNT = 8;
const WINDOW_MS = 1000;

/** About the lit area of one bold word. Scrolling text stays well below it. */
const MIN_FLASHING_AREA_RATIO = 0.05;

/** Returns the indices of the frame at `firstIndex` and of those that start within `WINDOW_MS` of its end, looping. */
function listWindowIndices(
  frames: readonly Frame[],
  firstIndex: number,
): number[] {
  const frameIndices = [firstIndex];
  let elapsedMs = 0;
  while (elapsedMs <= WINDOW_MS) {
    const frameIndex = (firstIndex + frameIndices.length) % frames.length;
    frameIndices.push(frameIndex);
    elapsedMs += frames[frameIndex].durationMs;
  }
  return frameIndices;
}

/**
 * Counts the transitions of 32 pixels at a time in a bit-sliced 3-bit counter, which overflows at
 * `FLASH_TRANSITION_COUNT`. A counter per pixel would take 3 million steps for the largest animation.
 */
function countFlashingPixels(
  bitmapWords: Int32Array[],
  size: DisplaySize,
): number {
  const flashingPixels = createBitmap(size);
  const flashingWords = new Int32Array(flashingPixels.bytes.buffer);
  for (let wordIndex = 0; wordIndex < flashingWords.length; wordIndex++) {
    let previousWord = bitmapWords[0][wordIndex];
    let ones = 0;
    let twos = 0;
    let fours = 0;
    let overflow = 0;
    for (let frameIndex = 1; frameIndex < bitmapWords.length; frameIndex++) {
      const word = bitmapWords[frameIndex][wordIndex];
      const transitions = word ^ previousWord;
      overflow |= transitions & ones & twos & fours;
      fours ^= transitions & ones & twos;
      twos ^= transitions & ones;
      ones ^= transitions;
      previousWord = word;
    }
    flashingWords[wordIndex] = overflow;
  }
  return countLitPixels(flashingPixels);
}

/** Whether a large part of the display goes on and off more than three times in any second of the loop. */
export function hasRapidFlashing(sequence: FrameSequence): boolean {
  const { width, height, frames } = sequence;
  const fastWindows = frames
    .map((_, index) => listWindowIndices(frames, index))
    .filter(frameIndices => frameIndices.length > FLASH_TRANSITION_COUNT);
  if (fastWindows.length === 0) {
    return false;
  }
  // Every supported display size is a multiple of 32 pixels.
  const bitmapWords = frames.map(
    ({ pixels }) => new Int32Array(decodeBase64(pixels).buffer),
  );
  const minPixelCount = width * height * MIN_FLASHING_AREA_RATIO;
  return fastWindows
    .map(frameIndices => frameIndices.map(index => bitmapWords[index]))
    .some(
      windowWords =>
        countFlashingPixels(windowWords, sequence) >= minPixelCount,
    );
}
