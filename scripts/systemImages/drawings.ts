import type { DisplaySize } from '../../src/shared/types/displaySize';
import { type Bitmap, createBitmap } from '../../src/shared/utils/bitmap';
import {
  centreBitmap,
  mirrorBitmap,
  stampBitmap,
} from '../../src/shared/utils/bitmapTransforms';
import { joinHorizontally, joinVertically } from './joinBitmaps';
import { renderLettering } from './lettering';
import { readPictogram } from './pixelArt';

/** Renders one frame for a display. A result that is smaller than the display is centred on it. */
export type Drawing = (displaySize: DisplaySize) => Bitmap;

const CHEVRON_COUNT = 3;
const MIN_CAPTIONED_DISPLAY_WIDTH = 96;
const CAPTION_GAP = 3;
const TEXT_MARGIN_Y = 1;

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
    const width = size.width - symbol.width - CAPTION_GAP;
    const lettering = drawText(caption)({ width, height: size.height });
    return joinHorizontally([symbol, lettering], CAPTION_GAP);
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

/** Draws a lamp in each left corner. */
export function drawLampPair(): Drawing {
  return size => {
    const lamp = readPictogram('lamp', size);
    const pair = joinVertically([lamp, lamp], size.height - 2 * lamp.height);
    return stampBitmap(createBitmap(size), pair, { x: 0, y: 0 });
  };
}

export function drawSpeedLimit(speedKmh: number): Drawing {
  return size => {
    const ring = readPictogram('ring', size);
    // The largest box whose corners stay clear of the ring.
    const digits = renderLettering(String(speedKmh), {
      width: Math.round(ring.width * 0.6),
      height: ring.height / 2,
    });
    return stampBitmap(ring, centreBitmap(digits, ring), { x: 0, y: 0 });
  };
}
