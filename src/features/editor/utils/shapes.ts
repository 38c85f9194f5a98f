import type { Point, Rectangle } from '../../../shared/utils/bitmap';

export interface ShapeStyle {
  /** In pixels. An outline grows inwards. */
  thickness: number;
  isFilled: boolean;
}

/** Returns one brush square for each pixel of the line, both ends included. */
export function rasterizeLine(
  start: Point,
  end: Point,
  thickness: number,
): Rectangle[] {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const stepCount = Math.max(Math.abs(deltaX), Math.abs(deltaY), 1);
  const brushOffset = Math.floor((thickness - 1) / 2);
  return Array.from({ length: stepCount + 1 }, (_, step) => ({
    x: start.x + Math.round((deltaX * step) / stepCount) - brushOffset,
    y: start.y + Math.round((deltaY * step) / stepCount) - brushOffset,
    width: thickness,
    height: thickness,
  }));
}

function getBounds(corner: Point, oppositeCorner: Point): Rectangle {
  return {
    x: Math.min(corner.x, oppositeCorner.x),
    y: Math.min(corner.y, oppositeCorner.y),
    width: Math.abs(corner.x - oppositeCorner.x) + 1,
    height: Math.abs(corner.y - oppositeCorner.y) + 1,
  };
}

/** Returns the inset of a row after erosion by a disc, or Infinity when nothing of the row is left. */
function erodeRow(insets: number[], rowIndex: number, radius: number): number {
  let erodedInset = 0;
  for (let deltaY = -radius; deltaY <= radius; deltaY++) {
    const deltaX = Math.floor(Math.sqrt(radius ** 2 - deltaY ** 2));
    erodedInset = Math.max(
      erodedInset,
      (insets[rowIndex + deltaY] ?? Infinity) + deltaX,
    );
  }
  return erodedInset;
}

/** `insets` holds, per row, the number of pixels between each side of `bounds` and the shape. */
function rasterizeRows(
  bounds: Rectangle,
  insets: number[],
  { thickness, isFilled }: ShapeStyle,
): Rectangle[] {
  return insets.flatMap((inset, rowIndex) => {
    const row = {
      x: bounds.x + inset,
      y: bounds.y + rowIndex,
      width: bounds.width - 2 * inset,
      height: 1,
    };
    const innerInset = erodeRow(insets, rowIndex, thickness);
    if (isFilled || 2 * innerInset >= bounds.width) {
      return [row];
    }
    const width = innerInset - inset;
    return [
      { ...row, width },
      { ...row, width, x: bounds.x + bounds.width - innerInset },
    ];
  });
}

export function rasterizeRectangle(
  corner: Point,
  oppositeCorner: Point,
  style: ShapeStyle,
): Rectangle[] {
  const bounds = getBounds(corner, oppositeCorner);
  return rasterizeRows(bounds, new Array<number>(bounds.height).fill(0), style);
}

/** The ellipse touches all four sides of the rectangle between the two corners. */
export function rasterizeEllipse(
  corner: Point,
  oppositeCorner: Point,
  style: ShapeStyle,
): Rectangle[] {
  const bounds = getBounds(corner, oppositeCorner);
  const { width, height } = bounds;
  const relativeWidths = Array.from({ length: height }, (_, rowIndex) =>
    Math.sqrt(1 - ((2 * rowIndex + 1) / height - 1) ** 2),
  );
  const maxRelativeWidth = Math.max(...relativeWidths);
  const maxInset = Math.floor((width - 1) / 2);
  const insets = relativeWidths.map(relativeWidth =>
    Math.min(
      Math.round((width / 2) * (1 - relativeWidth / maxRelativeWidth)),
      maxInset,
    ),
  );
  return rasterizeRows(bounds, insets, style);
}
