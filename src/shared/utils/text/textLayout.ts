import type { DisplaySize } from '../../types/displaySize';
import type { Bitmap } from '../bitmap';
import { FONTS } from './fonts';
import {
  measureSegments,
  renderLines,
  type Segment,
  splitSegments,
  wrapSegments,
} from './textBlock';
import { findMissingGlyph, normalizeText } from './textInput';
import { getLineHeight, measureText, renderLine } from './textLine';

/** In UTF-16 code units, like the `maxLength` of a `TextInput`. */
export const MAX_TEXT_LENGTH = 120;

export type TextLayoutError =
  | { result: 'empty' }
  | { result: 'tooLong' }
  | { result: 'missingGlyph'; character: string };

export type TextLayout = { result: 'ok'; bitmap: Bitmap } | TextLayoutError;

function parseText(
  text: string,
): { result: 'ok'; segments: Segment[] } | TextLayoutError {
  if (text.length > MAX_TEXT_LENGTH) {
    return { result: 'tooLong' };
  }
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return { result: 'empty' };
  }
  const character = findMissingGlyph(normalizedText);
  if (character !== null) {
    return { result: 'missingGlyph', character };
  }
  return { result: 'ok', segments: splitSegments(normalizedText) };
}

function renderOnePhase(segments: Segment[], size: DisplaySize): Bitmap | null {
  for (const font of FONTS) {
    const lines = wrapSegments(measureSegments(segments, font), font, size);
    if (lines) {
      return renderLines(lines, font, size);
    }
  }
  return null;
}

/** Returns the segment indices at which a second phase can start: newlines first, then the most even split. */
function rankSplitIndices(segments: Segment[]): number[] {
  const middleIndex = segments.length / 2;
  const indices = segments
    .map((_, index) => index)
    .sort(
      (first, second) =>
        Math.abs(first - middleIndex) - Math.abs(second - middleIndex) ||
        first - second,
    );
  return [
    ...indices.filter(index => segments[index].separator === '\n'),
    ...indices.filter(index => segments[index].separator === ' '),
  ];
}

function renderTwoPhases(
  segments: Segment[],
  size: DisplaySize,
): Bitmap[] | null {
  const splitIndices = rankSplitIndices(segments);
  const tripleHeightSize = { width: size.width, height: 3 * size.height };
  for (const font of FONTS) {
    const measuredSegments = measureSegments(segments, font);
    // Trying every split is slow, so skip a font in which the text overflows even three displays.
    if (!wrapSegments(measuredSegments, font, tripleHeightSize)) {
      continue;
    }
    for (const splitIndex of splitIndices) {
      const first = wrapSegments(
        measuredSegments.slice(0, splitIndex),
        font,
        size,
      );
      const second =
        first && wrapSegments(measuredSegments.slice(splitIndex), font, size);
      if (first && second) {
        return [first, second].map(lines => renderLines(lines, font, size));
      }
    }
  }
  return null;
}

/** Centres `text` in the largest font that fits, wrapped at spaces, newlines and after hyphens. */
export function layOutText(text: string, size: DisplaySize): TextLayout {
  const parsedText = parseText(text);
  if (parsedText.result !== 'ok') {
    return parsedText;
  }
  const bitmap = renderOnePhase(parsedText.segments, size);
  return bitmap ? { result: 'ok', bitmap } : { result: 'tooLong' };
}

/** Like `layOutText`, but splits text that does not fit into two phases in one font. */
export function layOutTextPhases(
  text: string,
  size: DisplaySize,
): { result: 'ok'; bitmaps: Bitmap[] } | TextLayoutError {
  const parsedText = parseText(text);
  if (parsedText.result !== 'ok') {
    return parsedText;
  }
  const bitmap = renderOnePhase(parsedText.segments, size);
  const bitmaps = bitmap
    ? [bitmap]
    : renderTwoPhases(parsedText.segments, size);
  return bitmaps ? { result: 'ok', bitmaps } : { result: 'tooLong' };
}

/**
 * Renders one unwrapped line in the largest font that fits `maxHeight`, in a bitmap of the line's own size.
 * Throws when a glyph is missing or no font fits, so user input goes through `layOutText` instead.
 */
export function renderTextLine(text: string, maxHeight: number): Bitmap {
  const lineText = normalizeText(text).replace(/\n+/g, ' ');
  const character = findMissingGlyph(lineText);
  if (character !== null) {
    throw new RangeError(`text contains ${character}, which has no glyph`);
  }
  for (const font of FONTS) {
    const line = measureText(lineText, font);
    if (getLineHeight(line) <= maxHeight) {
      return renderLine(line, font);
    }
  }
  throw new RangeError(`text exceeds maxHeight ${maxHeight} in every font`);
}
