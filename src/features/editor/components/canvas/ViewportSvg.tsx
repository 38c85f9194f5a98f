import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';
import { getViewBox, type Viewport } from '../../utils/viewport';

interface ViewportSvgProps {
  viewport: Viewport;
  /** SVG elements in coordinates of one unit per pixel. */
  children: ReactNode;
}

/** Zooms with the view box, because a view transform would scale an already rasterised image. */
export function ViewportSvg({
  viewport,
  children,
}: ViewportSvgProps): ReactElement {
  const { x, y, width, height } = getViewBox(viewport);
  return (
    <Svg {...viewport.canvasSize} viewBox={`${x} ${y} ${width} ${height}`}>
      {children}
    </Svg>
  );
}
