import fc from 'fast-check';
import {
  FLASH_SAFE_DURATION_MS,
  hasRapidFlashing,
} from '../../../../src/features/editor/utils/flashCheck';
import { paintRectangles } from '../../../../src/features/editor/utils/paint';
import {
  applyMinDuration,
  createTimeline,
  exportFrames,
} from '../../../../src/features/editor/utils/timeline';
import { DISPLAY_SIZES } from '../../../../src/shared/types/displaySize';
import {
  createBitmap,
  encodeBitmap,
} from '../../../../src/shared/utils/bitmap';
import { stampBitmap } from '../../../../src/shared/utils/bitmapTransforms';
import {
  layOutText,
  renderTextLine,
} from '../../../../src/shared/utils/text/textLayout';

const SIZE = { width: 48, height: 48 };

function createBlockPixels(x, width, height) {
  return encodeBitmap(
    paintRectangles(createBitmap(SIZE), [{ x, y: 0, width, height }], true),
  );
}

const PIXELS_BY_NAME = {
  on: createBlockPixels(0, 48, 48),
  off: createBlockPixels(0, 0, 0),
  left: createBlockPixels(0, 24, 48),
  right: createBlockPixels(24, 24, 48),
  dot: createBlockPixels(0, 6, 6),
  word: encodeBitmap(layOutText('STOP', SIZE).bitmap),
};

/** Parses frames written as `name:durationMs`, separated by spaces. */
function parseSequence(text) {
  const frames = text.split(' ').map((token, index) => {
    const [name, durationMs] = token.split(':');
    return {
      index,
      durationMs: Number(durationMs),
      pixels: PIXELS_BY_NAME[name],
    };
  });
  return { ...SIZE, frames };
}

function createScrollingText(size, lineHeight, pixelsPerFrame) {
  const line = renderTextLine(
    'ONGEVAL RIJSTROOK DICHT, VOLG DE OMLEIDING',
    lineHeight,
  );
  const frames = Array.from({ length: 60 }, (_, index) => {
    const offset = { x: -index * pixelsPerFrame, y: 0 };
    return {
      index,
      durationMs: 100,
      pixels: encodeBitmap(stampBitmap(createBitmap(size), line, offset)),
    };
  });
  return { ...size, frames };
}

it.each([
  ['five flashes a second', 'on:100 off:100'],
  ['a blinking word', 'word:100 off:100'],
  ['halves that alternate at constant brightness', 'left:100 right:100'],
  ['3.3 flashes a second', 'on:100 on:100 off:100'],
  [
    'one burst of four flashes',
    'on:100 off:100 on:100 off:100 on:100 off:100 on:100 off:5000',
  ],
  [
    'a burst across the end of the loop',
    'on:100 off:100 on:100 off:5000 on:100 off:100 on:100 off:100',
  ],
])('reports %s', (_, frames) => {
  expect(hasRapidFlashing(parseSequence(frames))).toBe(true);
});

it.each([
  ['a still image', 'on:100'],
  ['identical fast frames', 'on:100 on:100'],
  ['2.9 flashes a second', 'on:100 off:250'],
  ['2.5 flashes a second in fast frames', 'on:100 on:100 off:100 off:100'],
  [
    'one burst of three flashes',
    'on:100 off:100 on:100 off:100 on:100 off:5000',
  ],
  ['a small blinking dot', 'dot:100 off:100'],
])('accepts %s', (_, frames) => {
  expect(hasRapidFlashing(parseSequence(frames))).toBe(false);
});

describe.each(DISPLAY_SIZES)('scrolling text on $width×$height', size => {
  it.each([
    [8, 1],
    [8, 3],
    [12, 1],
    [12, 2],
    [12, 4],
    [24, 2],
    [24, 4],
    [size.height, 1],
    [size.height, 4],
  ])(
    'is accepted %i pixels high at %i pixels per 100 ms',
    (lineHeight, pixelsPerFrame) => {
      expect(
        hasRapidFlashing(createScrollingText(size, lineHeight, pixelsPerFrame)),
      ).toBe(false);
    },
  );
});

it('accepts any animation once the offered interval is applied', () => {
  const flashArbitrary = fc.constantFrom(
    'on:100 off:100',
    'on:100 off:250',
    'left:100 right:100',
    'on:100',
  );
  fc.assert(
    fc.property(
      fc.array(flashArbitrary, { minLength: 1, maxLength: 30 }),
      flashes => {
        const timeline = createTimeline(
          parseSequence(flashes.join(' ')).frames,
        );

        const frames = exportFrames(
          applyMinDuration(timeline, FLASH_SAFE_DURATION_MS),
        );

        expect(hasRapidFlashing({ ...SIZE, frames })).toBe(false);
      },
    ),
    { seed: 1 },
  );
});
