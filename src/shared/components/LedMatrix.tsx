import { type ReactElement, type ReactNode, useMemo } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { colors } from '../constants/theme';
import type { DisplaySize } from '../types/displaySize';

/** The gap between two LEDs, as a fraction of their pitch. */
const GAP_WIDTH = 0.16;

interface LedMatrixProps {
  size: DisplaySize;
  /** From `createBitmapPath`. */
  litPath: string;
  hasGrid?: boolean;
  /** SVG elements drawn between the unlit and the lit pixels. */
  children?: ReactNode;
}

function createGridPath(width: number, height: number): string {
  const columnLines = Array.from(
    { length: width + 1 },
    (_, x) => `M${x} 0V${height}`,
  );
  const rowLines = Array.from(
    { length: height + 1 },
    (_, y) => `M0 ${y}H${width}`,
  );
  return [...columnLines, ...rowLines].join('');
}

/** The SVG content of an LED panel, in coordinates of one unit per pixel. */
export function LedMatrix({
  size: { width, height },
  litPath,
  hasGrid = true,
  children,
}: LedMatrixProps): ReactElement {
  const gridPath = useMemo(
    () => createGridPath(width, height),
    [width, height],
  );
  return (
    <G fill="none">
      <Rect width={width} height={height} fill={colors.ledUnlit} />
      {children}
      <Path d={litPath} stroke={colors.ledLit} />
      {hasGrid && (
        <Path d={gridPath} stroke={colors.ledPanel} strokeWidth={GAP_WIDTH} />
      )}
    </G>
  );
}
