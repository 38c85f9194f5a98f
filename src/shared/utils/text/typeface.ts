/** Unlit columns between two glyphs, before scaling. */
export const GLYPH_SPACING = 1;

/** A glyph is cropped to its lit pixels. */
export interface Glyph {
  width: number;
  height: number;
  /** Rows from the top of the glyph down to the baseline. */
  ascent: number;
  /** Base64 bitmap, decoded only when the glyph is drawn. */
  pixels: string;
}

export interface Typeface {
  capHeight: number;
  glyphs: Record<string, Glyph>;
}
