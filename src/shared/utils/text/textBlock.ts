import type { DisplaySize } from '../../types/displaySize';
import { type Bitmap, createBitmap } from '../bitmap';
import { centreBitmap, stampBitmap } from '../bitmapTransforms';
import type { Font } from './fonts';
import {
  getLineHeight,
  type MeasuredText,
  measureText,
  renderLine,
} from './textLine';
import { GLYPH_SPACING } from './typeface';

/** Unlit rows between two lines, before scaling. */
const MIN_LINE_SPACING = 1;
const MAX_LINE_SPACING = 3;

/** Text that is never wrapped: a word, or the part of a word up to and including a hyphen. */
export interface Segment {
  /** What precedes the segment; empty after a hyphen. */
  separator: string;
  text: string;
}

type MeasuredSegment = Segment & MeasuredText;

// Leading hyphens belong to the segment, so that "-5" stays whole.
const SEGMENT_PATTERN = /(?!$)([ \n]?)(-*[^ \n-]*-*)/g;

export function splitSegments(normalizedText: string): Segment[] {
  return Array.from(
    normalizedText.matchAll(SEGMENT_PATTERN),
    ([, separator, text]) => ({ separator, text }),
  );
}

export function measureSegments(
  segments: Segment[],
  font: Font,
): MeasuredSegment[] {
  return segments.map(({ separator, text }) => {
    const { width, ascent, descent } = measureText(text, font);
    return { separator, text, width, ascent, descent };
  });
}

function appendSegment(
  line: MeasuredText,
  segment: MeasuredSegment,
  { typeface, scale }: Font,
): MeasuredText {
  const separatorWidth =
    segment.separator === ' '
      ? typeface.glyphs[' '].width + 2 * GLYPH_SPACING
      : GLYPH_SPACING;
  return {
    text: line.text + segment.separator + segment.text,
    width: line.width + separatorWidth * scale + segment.width,
    ascent: Math.max(line.ascent, segment.ascent),
    descent: Math.max(line.descent, segment.descent),
  };
}

/** Returns the wrapped lines, or null when they do not fit in `size`. */
export function wrapSegments(
  segments: MeasuredSegment[],
  font: Font,
  size: DisplaySize,
): MeasuredText[] | null {
  const lines: MeasuredText[] = [];
  let remainingHeight = size.height;
  let nextIndex = 0;
  while (nextIndex < segments.length) {
    let line: MeasuredText = segments[nextIndex++];
    while (
      nextIndex < segments.length &&
      segments[nextIndex].separator !== '\n'
    ) {
      const longerLine = appendSegment(line, segments[nextIndex], font);
      if (longerLine.width > size.width) {
        break;
      }
      line = longerLine;
      nextIndex++;
    }
    if (line.width > size.width || getLineHeight(line) > remainingHeight) {
      return null;
    }
    lines.push(line);
    remainingHeight -= getLineHeight(line) + MIN_LINE_SPACING * font.scale;
  }
  return lines;
}

function getLineSpacing(
  lines: MeasuredText[],
  font: Font,
  size: DisplaySize,
): number {
  const textHeight = lines.reduce((sum, line) => sum + getLineHeight(line), 0);
  const gapCount = Math.max(1, lines.length - 1);
  return Math.min(
    MAX_LINE_SPACING * font.scale,
    Math.floor((size.height - textHeight) / gapCount),
  );
}

/** Centres `lines`, a result of `wrapSegments`, in a bitmap of `size`. */
export function renderLines(
  lines: MeasuredText[],
  font: Font,
  size: DisplaySize,
): Bitmap {
  const lineSpacing = getLineSpacing(lines, font, size);
  let bitmap = createBitmap(size);
  let y = 0;
  for (const line of lines) {
    const x = Math.floor((size.width - line.width) / 2);
    bitmap = stampBitmap(bitmap, renderLine(line, font), { x, y });
    y += getLineHeight(line) + lineSpacing;
  }
  return centreBitmap(bitmap, size);
}
