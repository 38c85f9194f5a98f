import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../types/animation';
import { splitGraphemes } from './graphemes';

/** The controller protocol's limit in UTF-8. Only stacked accents or many compound emoji reach it. */
const MAX_NAME_BYTE_LENGTH = 256;

// Control and format characters, except the joiner and the tags, which emoji need.
const INVISIBLE_PATTERN = /(?![\s\u200d\u{e0020}-\u{e007f}])[\p{Cc}\p{Cf}]/gu;
const STRAY_JOINER_PATTERN = /\u200d(?!\p{Extended_Pictographic})/gu;
const COPY_SUFFIX_PATTERN = / \(\d+\)$/;

/** Returns trimmed NFC text on one line, with single spaces and no invisible characters. */
export function normalizeName(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(STRAY_JOINER_PATTERN, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Cuts a normalised name between graphemes, leaving room for `reservedLength` more characters. */
export function truncateName(name: string, reservedLength = 0): string {
  const graphemes = splitGraphemes(name).slice(
    0,
    MAX_NAME_LENGTH - reservedLength,
  );
  while (
    utf8ToBytes(graphemes.join('')).length >
    MAX_NAME_BYTE_LENGTH - reservedLength
  ) {
    graphemes.pop();
  }
  return graphemes.join('').trimEnd();
}

function foldCase(name: string): string {
  // Upper case first, so that "ß" equals "SS".
  return name.toUpperCase().toLowerCase();
}

/** Compares normalised names, ignoring case. */
export function isNameTaken(
  name: string,
  takenNames: readonly string[],
): boolean {
  return takenNames.map(foldCase).includes(foldCase(name));
}

/** Returns `text` as a valid name if that is free, and otherwise the first free `Name (2)`. */
export function findFreeName(
  text: string,
  takenNames: readonly string[],
): string {
  const foldedNames = new Set(takenNames.map(foldCase));
  let name = truncateName(normalizeName(text));
  const baseName = name.replace(COPY_SUFFIX_PATTERN, '');
  for (let copyNumber = 2; foldedNames.has(foldCase(name)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    name = truncateName(baseName, suffix.length) + suffix;
  }
  return name;
}

export type NameErrorMessages = Record<
  'empty' | 'tooLong' | 'duplicate',
  string
>;

/** Outputs the normalised name. */
export function createNameSchema(
  takenNames: readonly string[],
  messages?: NameErrorMessages,
): z.ZodString {
  return z
    .string()
    .overwrite(normalizeName)
    .min(1, messages?.empty)
    .refine(name => truncateName(name) === name, messages?.tooLong)
    .refine(name => !isNameTaken(name, takenNames), messages?.duplicate);
}
