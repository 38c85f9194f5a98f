import typefaces from '../../assets/generated/fonts.json';
import type { Typeface } from './typeface';

export interface Font {
  typeface: Typeface;
  /** Each glyph pixel becomes `scale` × `scale` display pixels. */
  scale: number;
}

const { bold11, condensed11, regular9, regular7 } = typefaces;

/** Ordered by capital height, from 44 pixels down to 7; at equal height, the bolder font is first. */
export const FONTS: readonly Font[] = [
  { typeface: bold11, scale: 4 },
  { typeface: bold11, scale: 3 },
  { typeface: regular9, scale: 3 },
  { typeface: bold11, scale: 2 },
  { typeface: condensed11, scale: 2 },
  { typeface: regular9, scale: 2 },
  { typeface: regular7, scale: 2 },
  { typeface: bold11, scale: 1 },
  { typeface: condensed11, scale: 1 },
  { typeface: regular9, scale: 1 },
  { typeface: regular7, scale: 1 },
];

/** Every typeface has the same characters. */
export function hasGlyph(character: string): boolean {
  return character in regular7.glyphs;
}
