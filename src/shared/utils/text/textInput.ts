import { splitGraphemes } from '../graphemes';
import { hasGlyph } from './fonts';

const REPLACEMENTS: readonly [pattern: RegExp, replacement: string][] = [
  [/[‘’‚‛′ʼ]/g, "'"],
  [/[“”„‟″]/g, '"'],
  // Typographic hyphens and dashes, and the minus sign.
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/…/g, '...'],
  [/•/g, '·'],
  [/ĳ/g, 'ij'],
  [/Ĳ/g, 'IJ'],
  // A stressed Dutch "ij" has an acute accent on the j, which has no precomposed form.
  [/(j)\u0301/gi, '$1'],
  // Phone keyboards offer arrows as emoji.
  [/\u2b05/g, '←'],
  [/\u2b06/g, '↑'],
  [/\u27a1/g, '→'],
  [/\u2b07/g, '↓'],
  // Soft hyphens, zero-width spaces and directional marks in pasted text.
  [/[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, ''],
  // A variation selector or joiner after a plain character, except in a keycap emoji.
  [/([ -ÿ←-↓])(?:\ufe0e|\ufe0f|\u200d)(?!\u20e3)/g, '$1'],
  [/\r\n?|[\u2028\u2029]/g, '\n'],
  [/[^\S\n]+/g, ' '],
  [/ ?\n ?/g, '\n'],
];

/** Returns trimmed NFC text with plain punctuation, whose only whitespace is single spaces and `\n`. */
export function normalizeText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.normalize('NFC'),
  ).trim();
}

/** Returns the first grapheme of `normalizedText` that the fonts cannot draw. */
export function findMissingGlyph(normalizedText: string): string | null {
  return (
    splitGraphemes(normalizedText).find(grapheme => !hasGlyph(grapheme)) ?? null
  );
}
