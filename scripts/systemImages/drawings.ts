import type { DisplaySize } from '../../src/shared/types/displaySize';
import { type Bitmap, createBitmap } from '../../src/shared/utils/bitmap';
import {
  centreBitmap,
  mirrorBitmap,
  stampBitmap,
} from '../../src/shared/utils/bitmapTransforms';
import { joinHorizontally } from './joinBitmaps';
import { renderLettering } from './lettering';
import { readPictogram } from './pixelArt';

/** Renders one frame for a display. A result that is smaller than the display is centred on it. */
export type Drawing = (displaySize: DisplaySize) => Bitmap;

const CHEVRON_COUNT = 3;
const MIN_CAPTIONED_DISPLAY_WIDTH = 96;
const MIN_CAPTION_GAP = 3;
const TEXT_MARGIN_Y = 1;
// Fractions of the ring's diameter: the largest box whose corners stay clear of the ring.
const DIGITS_WIDTH_RATIO = 0.62;
const DIGITS_HEIGHT_RATIO = 0.5;

export function drawPictogram(name: string): Drawing {
  return size => readPictogram(name, size);
}

export function drawText(text: string): Drawing {
  return ({ width, height }) =>
    renderLettering(text, { width, height: height - 2 * TEXT_MARGIN_Y });
}

export function mirrorDrawing(drawing: Drawing): Drawing {
  return size => mirrorBitmap(drawing(size), 'horizontal');
}

/** Puts `caption` to the right of `drawing` on displays that are wide enough. */
export function addCaption(drawing: Drawing, caption: string): Drawing {
  return size => {
    const symbol = drawing(size);
    if (size.width < MIN_CAPTIONED_DISPLAY_WIDTH) {
      return symbol;
    }
    const width = size.width - symbol.width - MIN_CAPTION_GAP;
    const lettering = drawText(caption)({ width, height: size.height });
    const extraGap = Math.floor((width - lettering.width) / 2);
    return joinHorizontally([symbol, lettering], MIN_CAPTION_GAP + extraGap);
  };
}

/** Draws the rightmost `litCount` of a row of chevrons that point left. */
export function drawChevrons(litCount: number): Drawing {
  return size => {
    const chevron = readPictogram('chevron', size);
    const firstX = size.width - chevron.width;
    const stepX = Math.floor(firstX / (CHEVRON_COUNT - 1));
    let row = createBitmap({ width: size.width, height: chevron.height });
    for (let index = 0; index < litCount; index++) {
      row = stampBitmap(row, chevron, { x: firstX - index * stepX, y: 0 });
    }
    return row;
  };
}

/** Draws a lamp in both corners of `edge`. */
export function drawLampPair(edge: 'top' | 'bottom'): Drawing {
  return size => {
    const lamp = readPictogram('lamp', size);
    const pair = joinHorizontally([lamp, lamp], size.width - 2 * lamp.width);
    const y = edge === 'top' ? 0 : size.height - lamp.height;
    return stampBitmap(createBitmap(size), pair, { x: 0, y });
  };
}

export function drawSpeedLimit(speedKmh: number): Drawing {
  return size => {
    const ring = readPictogram('ring', size);
    const digits = renderLettering(String(speedKmh), {
      width: Math.round(ring.width * DIGITS_WIDTH_RATIO),
      height: Math.round(ring.height * DIGITS_HEIGHT_RATIO),
    });
    return stampBitmap(ring, centreBitmap(digits, ring), { x: 0, y: 0 });
  };
}
