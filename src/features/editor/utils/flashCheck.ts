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

/** About the lit area of one bold word. */
const MIN_FLASHING_AREA_RATIO = 0.05;

/** One bit per pixel. Every supported width is a multiple of 16, so a word is 16 adjacent pixels of one row. */
type PixelWords = Uint16Array;

/** Returns the indices of the frames that start within `WINDOW_MS` of the one at `firstIndex`, looping. */
function listWindowIndices(
  frames: readonly Frame[],
  firstIndex: number,
): number[] {
  const frameIndices: number[] = [];
  let elapsedMs = 0;
  while (elapsedMs <= WINDOW_MS) {
    const frameIndex = (firstIndex + frameIndices.length) % frames.length;
    frameIndices.push(frameIndex);
    elapsedMs += frames[frameIndex].durationMs;
  }
  return frameIndices;
}

/** Returns the pixels that change, except in words where some go on while others go off: that is motion, such as scrolling. */
function findTransitions(
  previousWords: PixelWords,
  words: PixelWords,
): PixelWords {
  return words.map((word, wordIndex) => {
    const risingBits = word & ~previousWords[wordIndex];
    const fallingBits = ~word & previousWords[wordIndex];
    const isMotion = risingBits !== 0 && fallingBits !== 0;
    return isMotion ? 0 : risingBits | fallingBits;
  });
}

/**
 * Counts the transitions of a whole word at a time in a bit-sliced 3-bit counter, which overflows at
 * `FLASH_TRANSITION_COUNT`. A counter per pixel would take 3 million steps for the largest animation.
 */
function countFlashingPixels(
  windowTransitions: PixelWords[],
  size: DisplaySize,
): number {
  const flashingPixels = createBitmap(size);
  const flashingWords = new Uint16Array(flashingPixels.bytes.buffer);
  for (let wordIndex = 0; wordIndex < flashingWords.length; wordIndex++) {
    let ones = 0;
    let twos = 0;
    let fours = 0;
    let overflow = 0;
    for (const transitions of windowTransitions) {
      const bits = transitions[wordIndex];
      overflow |= bits & ones & twos & fours;
      fours ^= bits & ones & twos;
      twos ^= bits & ones;
      ones ^= bits;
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
    .filter(frameIndices => frameIndices.length >= FLASH_TRANSITION_COUNT);
  if (fastWindows.length === 0) {
    return false;
  }
  const frameWords = frames.map(
    ({ pixels }) => new Uint16Array(decodeBase64(pixels).buffer),
  );
  const transitions = frameWords.map((words, index) => {
    const previousIndex = (index + frames.length - 1) % frames.length;
    return findTransitions(frameWords[previousIndex], words);
  });
  const minPixelCount = width * height * MIN_FLASHING_AREA_RATIO;
  return fastWindows.some(frameIndices => {
    const windowTransitions = frameIndices.map(index => transitions[index]);
    return countFlashingPixels(windowTransitions, sequence) >= minPixelCount;
  });
}
