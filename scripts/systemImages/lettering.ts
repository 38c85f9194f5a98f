import { Resvg } from '@resvg/resvg-js';
import {
  type DisplaySize,
  formatSize,
} from '../../src/shared/types/displaySize';
import {
  type Bitmap,
  createBitmap,
  setPixel,
} from '../../src/shared/utils/bitmap';
import { joinHorizontally, joinVertically } from './joinBitmaps';
import { LETTER_SHAPES } from './letterShapes';

// Widths of the letter O. The minimum is two strokes of 2 pixels around a gap of 2.
const MIN_LETTER_WIDTH = 6;
const MAX_LETTER_WIDTH = 22;
// Letter height divided by letter width.
const MIN_ASPECT_RATIO = 1.3;
const MAX_ASPECT_RATIO = 2.5;
// Fractions of the letter width.
const STROKE_RATIO = 0.29;
const LETTER_SPACING_RATIO = 1 / 6;
// Fraction of the available height.
const LINE_SPACING_RATIO = 1 / 12;

const MIN_LIT_ALPHA = 128;
const BYTES_PER_RGBA_PIXEL = 4;

function rasterizePath(
  path: string,
  strokeWidth: number,
  { width, height }: DisplaySize,
): Bitmap {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <path d="${path}" transform="translate(${strokeWidth / 2} ${strokeWidth / 2})" fill="none"
      stroke="black" stroke-width="${strokeWidth}" stroke-linecap="square" stroke-miterlimit="20"/>
  </svg>`;
  const { pixels } = new Resvg(svg, {
    font: { loadSystemFonts: false },
  }).render();
  const bitmap = createBitmap({ width, height });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const alpha = pixels[(y * width + x + 1) * BYTES_PER_RGBA_PIXEL - 1];
      setPixel(bitmap, x, y, alpha >= MIN_LIT_ALPHA);
    }
  }
  return bitmap;
}

function renderLetter(character: string, letterSize: DisplaySize): Bitmap {
  const shape = LETTER_SHAPES[character];
  if (!shape) {
    throw new Error(`LETTER_SHAPES has no entry for "${character}"`);
  }
  const [widthRatio, path] = shape;
  const strokeWidth = Math.round(letterSize.width * STROKE_RATIO);
  const idealSpanX = Math.max(
    0,
    Math.round(letterSize.width * widthRatio) - strokeWidth,
  );
  // The stem of a T lies on whole pixels only if its span is even.
  const spanX = character === 'T' ? idealSpanX - (idealSpanX % 2) : idealSpanX;
  const spanY = letterSize.height - strokeWidth;
  // Rounding y keeps horizontal strokes on whole pixels.
  const scaledPath = path.replace(
    /(\d+),(\d+)/g,
    (_, x, y) => `${(x * spanX) / 100},${Math.round((y * spanY) / 100)}`,
  );
  return rasterizePath(scaledPath, strokeWidth, {
    width: spanX + strokeWidth,
    height: letterSize.height,
  });
}

function renderWord(word: string, letterSize: DisplaySize): Bitmap {
  const letters = [...word].map(letter => renderLetter(letter, letterSize));
  return joinHorizontally(
    letters,
    Math.round(letterSize.width * LETTER_SPACING_RATIO),
  );
}

/**
 * Renders one word per line, as large as fits in `maxSize`. The letters are drawn for that size,
 * because the app's bitmap fonts fit a word such as ONGEVAL in 48 pixels only with 1-pixel strokes.
 */
export function renderLettering(text: string, maxSize: DisplaySize): Bitmap {
  const words = text.split(' ');
  const lineSpacing = Math.round(maxSize.height * LINE_SPACING_RATIO);
  const maxLetterHeight = Math.floor(
    (maxSize.height - lineSpacing * (words.length - 1)) / words.length,
  );
  const maxLetterWidth = Math.min(
    MAX_LETTER_WIDTH,
    Math.floor(maxLetterHeight / MIN_ASPECT_RATIO),
  );
  for (let width = maxLetterWidth; width >= MIN_LETTER_WIDTH; width--) {
    const height = Math.min(
      maxLetterHeight,
      2 * Math.round((width * MAX_ASPECT_RATIO) / 2),
    );
    const lines = words.map(word => renderWord(word, { width, height }));
    if (lines.every(line => line.width <= maxSize.width)) {
      return joinVertically(lines, lineSpacing);
    }
  }
  throw new Error(`text "${text}" does not fit in ${formatSize(maxSize)}`);
}
