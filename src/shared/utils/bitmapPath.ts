import type { Bitmap } from './bitmap';

/** Relative path commands that advance 8 pixels: `h` over a lit run, `m` over an unlit run. */
function createBytePath(byte: number): string {
  const bits = byte.toString(2).padStart(8, '0');
  return bits.replace(/1+|0+/g, run =>
    run[0] === '1' ? `h${run.length}` : `m${run.length} 0`,
  );
}

// One lookup per byte replaces a loop over pixels, which is slow without a JIT.
const BYTE_PATHS = Array.from({ length: 256 }, (_, byte) =>
  createBytePath(byte),
);

/**
 * Returns SVG path data that covers the lit pixels when stroked with width 1.
 * `bitmap.width` must be a multiple of 8.
 */
export function createBitmapPath({ width, height, bytes }: Bitmap): string {
  const bytesPerRow = width / 8;
  const commands: string[] = [];
  for (let y = 0; y < height; y++) {
    commands.push(`M0 ${y}.5`);
    for (
      let byteIndex = y * bytesPerRow;
      byteIndex < (y + 1) * bytesPerRow;
      byteIndex++
    ) {
      commands.push(BYTE_PATHS[bytes[byteIndex]]);
    }
  }
  return commands.join('');
}
