import {
  DISPLAY_SIZES,
  type DisplaySize,
  formatSize,
} from '../../../shared/types/displaySize';

/** The native picker needs string values. */
export const SIZE_OPTIONS = DISPLAY_SIZES.map(formatSize).map(label => ({
  value: label,
  label,
}));

export function findDisplaySize(optionValue: string): DisplaySize | null {
  return DISPLAY_SIZES.find(size => formatSize(size) === optionValue) ?? null;
}
