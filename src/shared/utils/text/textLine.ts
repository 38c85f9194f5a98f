import {
  type Bitmap,
  createBitmap,
  decodeBitmap,
  getPixel,
  type Point,
  setPixel,
} from '../bitmap';
import type { Font } from './fonts';
import { type Glyph, GLYPH_SPACING } from './typeface';

/** Unwrapped text with its extent in display pixels. */
export interface MeasuredText {
  text: string;
  width: number;
  /** Rows above the baseline: the capital height, or more under an accent. */
  ascent: number;
  descent: number;
}

export function measureText(
  text: string,
  { typeface, scale }: Font,
): MeasuredText {
  let advance = 0;
  let ascent = typeface.capHeight;
  let descent = 0;
  for (const character of text) {
    const glyph = typeface.glyphs[character];
    advance += glyph.width + GLYPH_SPACING;
    ascent = Math.max(ascent, glyph.ascent);
    descent = Math.max(descent, glyph.height - glyph.ascent);
  }
  return {
    text,
    width: Math.max(0, advance - GLYPH_SPACING) * scale,
    ascent: ascent * scale,
    descent: descent * scale,
  };
}

export function getLineHeight({ ascent, descent }: MeasuredText): number {
  return ascent + descent;
}

function fillSquare(
  target: Bitmap,
  left: number,
  top: number,
  sideLength: number,
): void {
  for (let y = top; y < top + sideLength; y++) {
    for (let x = left; x < left + sideLength; x++) {
      setPixel(target, x, y, true);
    }
  }
}

function drawGlyph(
  target: Bitmap,
  glyph: Glyph,
  offset: Point,
  scale: number,
): void {
  const glyphBitmap = decodeBitmap(glyph.pixels, glyph);
  for (let y = 0; y < glyph.height; y++) {
    for (let x = 0; x < glyph.width; x++) {
      if (getPixel(glyphBitmap, x, y)) {
        fillSquare(target, offset.x + x * scale, offset.y + y * scale, scale);
      }
    }
  }
}

export function renderLine(
  line: MeasuredText,
  { typeface, scale }: Font,
): Bitmap {
  const bitmap = createBitmap({
    width: line.width,
    height: getLineHeight(line),
  });
  let x = 0;
  for (const character of line.text) {
    const glyph = typeface.glyphs[character];
    const y = line.ascent - glyph.ascent * scale;
    drawGlyph(bitmap, glyph, { x, y }, scale);
    x += (glyph.width + GLYPH_SPACING) * scale;
  }
  return bitmap;
}
