import { getBundledCatalogue } from '../../../../src/shared/services/catalogue/bundledCatalogue';
import { catalogueSchema } from '../../../../src/shared/types/catalogue';
import { formatSize } from '../../../../src/shared/types/displaySize';
import { decodeBitmap } from '../../../../src/shared/utils/bitmap';
import {
  countLitPixels,
  cropBitmap,
  getLitBounds,
  mirrorBitmap,
} from '../../../../src/shared/utils/bitmapTransforms';

const { images } = getBundledCatalogue();

function getVariants(id) {
  return images.find(image => image.id === id).variants;
}

function getIds(predicate) {
  return images.filter(predicate).map(image => image.id);
}

function decodeFrames(variant) {
  return variant.frames.map(frame => decodeBitmap(frame.pixels, variant));
}

function mirrorFrames(bitmaps, axis) {
  return bitmaps.map(bitmap => mirrorBitmap(bitmap, axis));
}

function formatTiming(variant) {
  return decodeFrames(variant)
    .map(
      (bitmap, index) =>
        `${variant.frames[index].durationMs} ${countLitPixels(bitmap) > 0 ? 'on' : 'off'}`,
    )
    .join(', ');
}

/** The column with the most lit pixels runs through the arrowhead. */
function getArrowheadSide(variant) {
  const [bitmap] = decodeFrames(variant);
  const { width, height } = bitmap;
  const litCounts = Array.from({ length: width }, (_, x) =>
    countLitPixels(cropBitmap(bitmap, { x, y: 0, width: 1, height })),
  );
  const arrowheadX = litCounts.indexOf(Math.max(...litCounts));
  return arrowheadX < width / 2 ? 'left' : 'right';
}

describe('the bundled catalogue', () => {
  it('satisfies catalogueSchema', () => {
    const { error } = catalogueSchema.safeParse(getBundledCatalogue());

    expect(error?.issues[0]).toBeUndefined();
  });

  it('has 40 images', () => {
    expect(images).toHaveLength(40);
  });

  it('has every image in all three sizes', () => {
    const sizeLists = images.map(image =>
      image.variants.map(formatSize).join(' '),
    );

    expect(new Set(sizeLists)).toEqual(new Set(['48×48 64×32 96×48']));
  });

  it('has no two variants with the same frames', () => {
    const variants = images.flatMap(image =>
      image.variants.map(variant => JSON.stringify(variant)),
    );

    expect(new Set(variants).size).toBe(120);
  });

  it('uses the English name in kebab case as id', () => {
    const expectedIds = images.map(image =>
      image.names.en.toLowerCase().replaceAll(' ', '-'),
    );

    expect(images.map(image => image.id)).toEqual(expectedIds);
  });
});

describe('timing', () => {
  const TIMINGS = [
    ['arrow-left', '1000 on, 1000 off'],
    ['arrow-right', '1000 on, 1000 off'],
    ['merge-left', '1000 on, 1000 off'],
    ['merge-right', '1000 on, 1000 off'],
    ['chevrons-left', '500 on, 500 on, 500 on, 500 off'],
    ['chevrons-right', '500 on, 500 on, 500 on, 500 off'],
    ['caution-lamps', '1000 on, 1000 on'],
    ['accident', '2000 on, 2000 on'],
    ['queue', '2000 on, 2000 on'],
    ['oil', '2000 on, 2000 on'],
  ];

  it.each(TIMINGS)('plays %s as %s in every size', (id, expectedTiming) => {
    expect(getVariants(id).map(formatTiming)).toEqual(
      Array(3).fill(expectedTiming),
    );
  });

  it('animates no other image', () => {
    const animatedIds = getIds(image =>
      image.variants.some(variant => variant.frames.length > 1),
    );

    expect(animatedIds).toEqual(TIMINGS.map(([id]) => id));
  });
});

describe('direction', () => {
  it.each([
    ['left', ['arrow-left', 'merge-left', 'chevrons-left', 'pass-left']],
    ['right', ['arrow-right', 'merge-right', 'chevrons-right', 'pass-right']],
  ])(
    'is %s for the images that send traffic there',
    (direction, expectedIds) => {
      expect(getIds(image => image.direction === direction)).toEqual(
        expectedIds,
      );
    },
  );

  it.each(['arrow-left', 'merge-left', 'pass-left'])(
    'has the arrowhead of %s in the left half',
    id => {
      const sides = getVariants(id).map(getArrowheadSide);

      expect(sides).toEqual(['left', 'left', 'left']);
    },
  );

  it('advances chevrons-left towards the left edge', () => {
    const [variant] = getVariants('chevrons-left');

    const leftEdges = decodeFrames(variant).map(
      bitmap => getLitBounds(bitmap)?.x,
    );

    expect(leftEdges).toEqual([24, 12, 0, undefined]);
  });

  it.each(['arrow', 'merge', 'chevrons', 'pass'])(
    'mirrors the left and right %s exactly',
    name => {
      const leftFrames = getVariants(`${name}-left`).flatMap(decodeFrames);
      const rightFrames = getVariants(`${name}-right`).flatMap(decodeFrames);

      expect(mirrorFrames(leftFrames, 'horizontal')).toEqual(rightFrames);
    },
  );
});

describe('symmetry', () => {
  // The 96×48 variant of these images has a caption beside the symbol.
  function decodeUncaptionedFrames(id) {
    return getVariants(id).slice(0, 2).flatMap(decodeFrames);
  }

  it.each([
    ['arrow-left', 'vertical'],
    ['chevrons-left', 'vertical'],
    ['pass-either-side', 'horizontal'],
    ['lane-closed', 'horizontal'],
    ['lane-closed', 'vertical'],
    ['caution-lamps', 'horizontal'],
    ['no-entry', 'horizontal'],
    ['no-entry', 'vertical'],
  ])('leaves %s unchanged by a %s mirror', (id, axis) => {
    const frames = getVariants(id).flatMap(decodeFrames);

    expect(mirrorFrames(frames, axis)).toEqual(frames);
  });

  it.each([
    ['danger', 'horizontal'],
    ['road-narrows', 'horizontal'],
    ['uneven-road', 'horizontal'],
    ['ice-or-snow', 'horizontal'],
    ['ice-or-snow', 'vertical'],
    ['closed-to-vehicles', 'horizontal'],
    ['closed-to-vehicles', 'vertical'],
  ])('leaves the symbol of %s unchanged by a %s mirror', (id, axis) => {
    const frames = decodeUncaptionedFrames(id);

    expect(mirrorFrames(frames, axis)).toEqual(frames);
  });

  it('mirrors the left and right road narrowing exactly', () => {
    const leftFrames = decodeUncaptionedFrames('road-narrows-on-the-left');
    const rightFrames = decodeUncaptionedFrames('road-narrows-on-the-right');

    expect(mirrorFrames(leftFrames, 'horizontal')).toEqual(rightFrames);
  });
});
