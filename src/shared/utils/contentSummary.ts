import type { ContentSummary, DisplayContent, Frame } from '../types/animation';
import { normalizeName } from './animationName';

const BASE64_ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

// Indexed by character code. Counting in base64 avoids decoding 60 frames on each save.
const SET_BIT_COUNTS = Uint8Array.from({ length: 128 }, (_, characterCode) => {
  const value = BASE64_ALPHABET.indexOf(String.fromCharCode(characterCode));
  return Math.max(value, 0).toString(2).replace(/0/g, '').length;
});

export function countEncodedLitPixels(pixels: string): number {
  let litCount = 0;
  for (let index = 0; index < pixels.length; index++) {
    litCount += SET_BIT_COUNTS[pixels.charCodeAt(index)];
  }
  return litCount;
}

/** The thumbnail is the first frame with the most lit pixels. */
export function findThumbnailPixels(frames: Frame[]): string {
  const counts = frames.map(frame => countEncodedLitPixels(frame.pixels));
  return frames[counts.indexOf(Math.max(...counts))].pixels;
}

export function summarizeContent(
  { id, name, width, height, frames }: DisplayContent,
  { isSystem }: Pick<ContentSummary, 'isSystem'>,
): ContentSummary {
  return {
    id,
    name,
    width,
    height,
    frameCount: frames.length,
    thumbnailPixels: findThumbnailPixels(frames),
    isSystem,
  };
}

function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

/** Keeps the summaries whose name contains every word of `query`, ignoring case and diacritics. */
export function searchSummaries(
  summaries: readonly ContentSummary[],
  query: string,
): ContentSummary[] {
  const words: string[] =
    foldSearchText(normalizeName(query)).match(/\S+/g) ?? [];
  return summaries.filter(({ name }) =>
    words.every(word => foldSearchText(name).includes(word)),
  );
}
