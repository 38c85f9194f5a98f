import { z } from 'zod';

const PLATE_CHARACTER_COUNT = 6;
const MAX_PLATE_INPUT_LENGTH = 64;

/** The issue messages of `plateSchema`. The app uses them as translation keys. */
export type PlateErrorCode = 'invalidCharacter' | 'invalidLength';

// Hyphen-minus, white space, the dashes U+2010 to U+2015, and the minus sign.
const SEPARATOR_PATTERN = /[-\s\u2010-\u2015\u2212]+/;

function normalizePlate(input: string): string {
  const groups = input.split(SEPARATOR_PATTERN).filter(group => group !== '');
  // Only ASCII is upper-cased: toUpperCase() would turn "ß" into a valid "SS".
  return groups.join('-').replace(/[a-z]/g, letter => letter.toUpperCase());
}

/** Parses a plate as typed to upper case, with one hyphen at each typed separator. */
export const plateSchema = z
  .string()
  .max(MAX_PLATE_INPUT_LENGTH, { error: 'invalidLength', abort: true })
  .overwrite(normalizePlate)
  .refine(plate => /^[A-Z0-9-]*$/.test(plate), {
    error: 'invalidCharacter',
    abort: true,
  })
  .refine(plate => plate.replaceAll('-', '').length === PLATE_CHARACTER_COUNT, {
    error: 'invalidLength',
  });
