import { copyFileSync, createReadStream, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { $Font, type Font as BdfFont } from 'bdfparser';
import { encodeBitmap } from '../src/shared/utils/bitmap';
import { cropBitmap, getLitBounds } from '../src/shared/utils/bitmapTransforms';
import {
  type Glyph,
  GLYPH_SPACING,
  type Typeface,
} from '../src/shared/utils/text/typeface';
import { parsePixelRows } from './systemImages/pixelArt';

const GALMURI_DIRECTORY = path.join(__dirname, '../node_modules/galmuri/dist');
const ASSET_DIRECTORY = path.join(__dirname, '../src/shared/assets');

function listCharacters(first: string, last: string): string[] {
  const firstCode = first.charCodeAt(0);
  const length = last.charCodeAt(0) - firstCode + 1;
  return Array.from({ length }, (_, index) =>
    String.fromCharCode(firstCode + index),
  );
}

// Printable ASCII and Latin-1 without the soft hyphen, four arrows and the euro sign.
const CHARACTERS = [
  ...listCharacters(' ', '~'),
  ...listCharacters('¡', '¬'),
  ...listCharacters('®', 'ÿ'),
  ...listCharacters('←', '↓'),
  '€',
];

function extractGlyph(font: BdfFont, character: string): Glyph {
  const bdfGlyph = font.glyph(character);
  if (!bdfGlyph) {
    throw new Error(`${font.headers?.fontname} has no glyph for ${character}`);
  }
  const { bbh, bbyoff, dwx0 } = bdfGlyph.meta;
  // Draw mode 1 uses the glyph's own bounding box.
  const bitmap = parsePixelRows(bdfGlyph.draw(1).bindata, '1');
  const bounds = getLitBounds(bitmap);
  if (!bounds) {
    // The advance of a space includes the spacing after it.
    const width = Number(dwx0) - GLYPH_SPACING;
    return { width, height: 0, ascent: 0, pixels: '' };
  }
  return {
    width: bounds.width,
    height: bounds.height,
    ascent: bbh + bbyoff - bounds.y,
    pixels: encodeBitmap(cropBitmap(bitmap, bounds)),
  };
}

async function readTypeface(fileName: string): Promise<Typeface> {
  const input = createReadStream(path.join(GALMURI_DIRECTORY, fileName));
  const font = await $Font(createInterface({ input })[Symbol.asyncIterator]());
  return {
    capHeight: extractGlyph(font, 'H').height,
    glyphs: Object.fromEntries(
      CHARACTERS.map(character => [character, extractGlyph(font, character)]),
    ),
  };
}

async function generateFonts(): Promise<void> {
  const typefaces = {
    bold11: await readTypeface('Galmuri11-Bold.bdf'),
    condensed11: await readTypeface('Galmuri11-Condensed.bdf'),
    regular9: await readTypeface('Galmuri9.bdf'),
    regular7: await readTypeface('Galmuri7.bdf'),
  };
  writeFileSync(
    path.join(ASSET_DIRECTORY, 'generated/fonts.json'),
    `${JSON.stringify(typefaces)}\n`,
  );
  copyFileSync(
    path.join(GALMURI_DIRECTORY, 'LICENSE.txt'),
    path.join(ASSET_DIRECTORY, 'GALMURI-LICENSE.txt'),
  );
}

generateFonts();
