export interface DisplaySize {
  width: number;
  height: number;
}

/** Every width is a multiple of 8, so each bitmap row starts on a byte boundary. */
export const DISPLAY_SIZES: readonly DisplaySize[] = [
  { width: 48, height: 48 },
  { width: 64, height: 32 },
  { width: 96, height: 48 },
];

export function isSameSize(first: DisplaySize, second: DisplaySize): boolean {
  return first.width === second.width && first.height === second.height;
}

export function isSupportedSize(size: DisplaySize): boolean {
  return DISPLAY_SIZES.some(supportedSize => isSameSize(supportedSize, size));
}

export function formatSize({ width, height }: DisplaySize): string {
  return `${width}×${height}`;
}
