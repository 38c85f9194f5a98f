import {
  type Bitmap,
  createBitmap,
  type Point,
  type Rectangle,
} from '../../../shared/utils/bitmap';
import { stampBitmap } from '../../../shared/utils/bitmapTransforms';
import { fillArea } from './floodFill';
import { isSamePoint, subtractPoints } from './geometry';
import { addReflections, paintRectangles, type Symmetry } from './paint';
import {
  rasterizeEllipse,
  rasterizeLine,
  rasterizeRectangle,
  type ShapeStyle,
} from './shapes';

export type DrawingTool = 'pen' | 'eraser' | 'fill' | 'shape' | 'move';

export interface ToolOptions extends ShapeStyle {
  shape: 'line' | 'rectangle' | 'ellipse';
  /** Applies to the pen and the eraser. */
  symmetry: Symmetry;
  fillValue: 'lit' | 'unlit';
}

/** One use of a tool, from touch to release. */
export interface Stroke {
  tool: DrawingTool;
  options: ToolOptions;
  startPixel: Point;
  endPixel: Point;
  initialBitmap: Bitmap;
  previewBitmap: Bitmap;
}

/** Pixels that leave the display are dropped. */
export function translateBitmap(bitmap: Bitmap, offset: Point): Bitmap {
  return stampBitmap(createBitmap(bitmap), bitmap, offset);
}

function rasterizeShape(
  start: Point,
  end: Point,
  options: ToolOptions,
): Rectangle[] {
  switch (options.shape) {
    case 'line':
      return rasterizeLine(start, end, options.thickness);
    case 'rectangle':
      return rasterizeRectangle(start, end, options);
    case 'ellipse':
      return rasterizeEllipse(start, end, options);
  }
}

function paintPreview(stroke: Stroke, pixel: Point): Bitmap {
  const { tool, options, startPixel, endPixel, initialBitmap } = stroke;
  switch (tool) {
    case 'pen':
    case 'eraser': {
      // A fast finger skips pixels between two samples.
      const segment = rasterizeLine(endPixel, pixel, options.thickness);
      return paintRectangles(
        stroke.previewBitmap,
        addReflections(segment, initialBitmap, options.symmetry),
        tool === 'pen',
      );
    }
    case 'shape':
      return paintRectangles(
        initialBitmap,
        rasterizeShape(startPixel, pixel, options),
        true,
      );
    case 'move':
      return translateBitmap(initialBitmap, subtractPoints(pixel, startPixel));
    case 'fill':
      // A preview would flash the whole area at the first touch of a pinch.
      return initialBitmap;
  }
}

export function startStroke(
  tool: DrawingTool,
  options: ToolOptions,
  bitmap: Bitmap,
  pixel: Point,
): Stroke {
  const stroke = {
    tool,
    options,
    startPixel: pixel,
    endPixel: pixel,
    initialBitmap: bitmap,
    previewBitmap: bitmap,
  };
  return { ...stroke, previewBitmap: paintPreview(stroke, pixel) };
}

export function extendStroke(stroke: Stroke, pixel: Point): Stroke {
  if (isSamePoint(pixel, stroke.endPixel)) {
    return stroke;
  }
  return {
    ...stroke,
    endPixel: pixel,
    previewBitmap: paintPreview(stroke, pixel),
  };
}

export function finishStroke({
  tool,
  options,
  endPixel,
  previewBitmap,
}: Stroke): Bitmap {
  return tool === 'fill'
    ? fillArea(previewBitmap, endPixel, options.fillValue === 'lit')
    : previewBitmap;
}
