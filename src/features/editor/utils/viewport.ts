import type { DisplaySize } from '../../../shared/types/displaySize';
import type { Point, Rectangle } from '../../../shared/utils/bitmap';
import { clampNumber } from './geometry';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 8;

/** In dp. */
export interface CanvasSize {
  width: number;
  height: number;
}

/** The part of the display that the canvas shows. A "position" is in dp from the canvas's top left corner. */
export interface Viewport {
  displaySize: DisplaySize;
  canvasSize: CanvasSize;
  /** At 1, the whole display fits the canvas. */
  zoom: number;
  /** The display coordinates, in pixels, in the middle of the canvas. */
  centre: Point;
}

export function createViewport(
  displaySize: DisplaySize,
  canvasSize: CanvasSize,
): Viewport {
  const centre = { x: displaySize.width / 2, y: displaySize.height / 2 };
  return { displaySize, canvasSize, zoom: MIN_ZOOM, centre };
}

/** Returns the size of one display pixel in dp. */
function getPitch({ displaySize, canvasSize, zoom }: Viewport): number {
  return (
    zoom *
    Math.min(
      canvasSize.width / displaySize.width,
      canvasSize.height / displaySize.height,
    )
  );
}

/** Returns the visible area in display pixels. */
export function getViewBox(viewport: Viewport): Rectangle {
  const { canvasSize, centre } = viewport;
  const width = canvasSize.width / getPitch(viewport);
  const height = canvasSize.height / getPitch(viewport);
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

function getCoordinatesAt(viewport: Viewport, position: Point): Point {
  const { x, y } = getViewBox(viewport);
  const pitch = getPitch(viewport);
  return { x: x + position.x / pitch, y: y + position.y / pitch };
}

/** The pixel can lie outside the display. */
export function getPixelAt(viewport: Viewport, position: Point): Point {
  const { x, y } = getCoordinatesAt(viewport, position);
  return { x: Math.floor(x), y: Math.floor(y) };
}

/** Keeps the display against the canvas edges, or centred on an axis where it is the smaller one. */
function clampViewport(viewport: Viewport): Viewport {
  const { displaySize, centre } = viewport;
  const viewBox = getViewBox(viewport);
  const marginX = Math.min(viewBox.width, displaySize.width) / 2;
  const marginY = Math.min(viewBox.height, displaySize.height) / 2;
  return {
    ...viewport,
    centre: {
      x: clampNumber(centre.x, marginX, displaySize.width - marginX),
      y: clampNumber(centre.y, marginY, displaySize.height - marginY),
    },
  };
}

export function resizeViewport(
  viewport: Viewport,
  canvasSize: CanvasSize,
): Viewport {
  return clampViewport({ ...viewport, canvasSize });
}

/** Multiplies the zoom by `scale`, and moves what was at `fromPosition` to `toPosition`. */
export function transformViewport(
  viewport: Viewport,
  fromPosition: Point,
  toPosition: Point,
  scale: number,
): Viewport {
  const zoom = clampNumber(viewport.zoom * scale, MIN_ZOOM, MAX_ZOOM);
  const anchor = getCoordinatesAt(viewport, fromPosition);
  const target = getCoordinatesAt({ ...viewport, zoom }, toPosition);
  const centre = {
    x: viewport.centre.x + anchor.x - target.x,
    y: viewport.centre.y + anchor.y - target.y,
  };
  return clampViewport({ ...viewport, zoom, centre });
}

/** Multiplies the zoom by `scale` around the middle of the canvas. */
export function zoomViewport(viewport: Viewport, scale: number): Viewport {
  const { width, height } = viewport.canvasSize;
  const middle = { x: width / 2, y: height / 2 };
  return transformViewport(viewport, middle, middle, scale);
}
