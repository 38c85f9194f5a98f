import { createEditorStore } from '../../../../src/features/editor/store/editorStore';
import { decodeBitmap } from '../../../../src/shared/utils/bitmap';
import { createContent } from '../../../support/animations';
import { formatPixelRows } from '../../../support/pixelRows';

export const DISPLAY_SIZE = { width: 48, height: 48 };

/** One pixel of `DISPLAY_SIZE` is 10 dp wide. */
export const CANVAS_SIZE = { width: 480, height: 480 };

/** Without `pixelPrefixes`, the animation has one blank frame. */
export function createTestEditor(pixelPrefixes = ['']) {
  const content = createContent('Arrow L', { pixelPrefixes });
  const editor = createEditorStore({ content, stamp: null, isUnsaved: false });
  editor.getState().setCanvasSize(CANVAS_SIZE);
  return editor;
}

/** Returns `x,y` for each lit pixel of a frame, in row-major order. */
export function listLitPixels({ pixels }) {
  return formatPixelRows(decodeBitmap(pixels, DISPLAY_SIZE)).flatMap((row, y) =>
    Array.from(row.matchAll(/#/g), match => `${match.index},${y}`),
  );
}
