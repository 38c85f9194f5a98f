import { Resvg } from '@resvg/resvg-js';
import { colors } from '../../src/shared/constants/theme';
import type { Catalogue, SystemImage } from '../../src/shared/types/catalogue';
import { decodeBitmap } from '../../src/shared/utils/bitmap';
import { createBitmapPath } from '../../src/shared/utils/bitmapPath';
import { cropBitmap } from '../../src/shared/utils/bitmapTransforms';
import { findThumbnailPixels } from '../../src/shared/utils/contentSummary';
import { renderTextLine } from '../../src/shared/utils/text/textLayout';

const COLUMN_COUNT = 4;
const ZOOM = 2;
// In display pixels, before ZOOM.
const CELL_WIDTH = 232;
const CELL_HEIGHT = 66;
const CELL_PADDING = 8;
const LABEL_HEIGHT = 10;
const LABEL_TEXT_HEIGHT = 8;
const PANEL_GAP = 4;

function createCellSvg(image: SystemImage): string {
  const name = renderTextLine(image.names.en.toUpperCase(), LABEL_TEXT_HEIGHT);
  // createBitmapPath needs a width that is a multiple of 8, as CELL_WIDTH is.
  const label = cropBitmap(name, {
    x: 0,
    y: 0,
    width: CELL_WIDTH,
    height: LABEL_HEIGHT,
  });
  let svg = `<path d="${createBitmapPath(label)}" stroke="${colors.text}"/>`;
  let x = 0;
  for (const variant of image.variants) {
    svg += `<g transform="translate(${x} ${LABEL_HEIGHT})">
      <rect width="${variant.width}" height="${variant.height}" fill="${colors.ledPanel}"/>
      <path d="${createBitmapPath(decodeBitmap(findThumbnailPixels(variant.frames), variant))}" stroke="${colors.ledLit}"/>
    </g>`;
    x += variant.width + PANEL_GAP;
  }
  return svg;
}

/** Returns a PNG with one frame of every image in every size. */
export function renderContactSheet({ images }: Catalogue): Buffer {
  const cells = images.map((image, index) => {
    const x = CELL_PADDING + (index % COLUMN_COUNT) * CELL_WIDTH;
    const y = CELL_PADDING + Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
    return `<g transform="translate(${x} ${y})">${createCellSvg(image)}</g>`;
  });
  const width = COLUMN_COUNT * CELL_WIDTH;
  const height =
    CELL_PADDING + Math.ceil(images.length / COLUMN_COUNT) * CELL_HEIGHT;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${cells.join('')}</svg>`;
  return new Resvg(svg, {
    background: colors.border,
    fitTo: { mode: 'zoom', value: ZOOM },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}
