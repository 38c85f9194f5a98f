import type { Locator } from 'playwright-core';
import {
  type DisplaySize,
  formatSize,
} from '../../src/shared/types/displaySize';
import type { Point } from '../../src/shared/utils/bitmap';
import type { PreviewPage } from './previewPage';

export type PixelCoordinates = [x: number, y: number];

/** The Editor steps that tests and screenshots share. */
export interface EditorPage {
  /** Returns the page position of the middle of a pixel, as it is rendered now. */
  getPixelPosition(pixel: PixelCoordinates): Promise<Point>;
  /** Sends one pointer sample per pixel. */
  drawStroke(...pixels: PixelCoordinates[]): Promise<void>;
  /** Selects a tool, a tool option or a frame. */
  selectRadio(name: string): Promise<void>;
  selectInterval(label: string): Promise<void>;
}

export async function getBoundingBox(
  locator: Locator,
): Promise<Point & DisplaySize> {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} has no bounding box`);
  }
  return box;
}

/** From any tab to the Editor. */
export async function openNewAnimation(
  { page, t, openTab, pressButton }: PreviewPage,
  animationName: string,
  size: DisplaySize,
): Promise<EditorPage> {
  const sizeLabel = formatSize(size);
  await openTab('Library');
  await pressButton(t('library.newAnimation.title'));
  await page
    .getByLabel(t('library.name.label'), { exact: true })
    .fill(animationName);
  await page
    .getByLabel(t('library.displaySize'))
    .selectOption({ label: sizeLabel });
  await pressButton(t('library.newAnimation.create'));
  const panel = page
    .getByRole('img', { name: t('editor.canvas', { size: sizeLabel }) })
    .locator('rect')
    .first();
  await panel.waitFor();

  async function getPixelPosition([x, y]: PixelCoordinates): Promise<Point> {
    const box = await getBoundingBox(panel);
    const pitch = box.width / size.width;
    return { x: box.x + (x + 0.5) * pitch, y: box.y + (y + 0.5) * pitch };
  }

  async function movePointer(pixel: PixelCoordinates): Promise<void> {
    const { x, y } = await getPixelPosition(pixel);
    await page.mouse.move(x, y);
  }

  return {
    getPixelPosition,

    async drawStroke(firstPixel, ...otherPixels) {
      await movePointer(firstPixel);
      await page.mouse.down();
      for (const pixel of otherPixels) {
        await movePointer(pixel);
      }
      await page.mouse.up();
    },

    selectRadio: name => page.getByRole('radio', { name, exact: true }).click(),

    async selectInterval(label) {
      await page
        .getByLabel(t('editor.frames.interval'))
        .selectOption({ label });
    },
  };
}
