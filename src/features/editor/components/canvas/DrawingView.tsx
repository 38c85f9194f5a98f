import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';
import { LedMatrix } from '../../../../shared/components/LedMatrix';
import { colors } from '../../../../shared/constants/theme';
import { decodeBitmap, isInBounds } from '../../../../shared/utils/bitmap';
import { createBitmapPath } from '../../../../shared/utils/bitmapPath';
import { useEditorStore } from '../../hooks/useEditorStore';
import {
  selectCurrentFrame,
  selectOnionSkinPixels,
} from '../../store/editorSelectors';
import { MIN_ZOOM, type Viewport } from '../../utils/viewport';
import { BitmapPath } from './BitmapPath';
import { CanvasBadge } from './CanvasBadge';
import { SymmetryAxes } from './SymmetryAxes';
import { ViewportSvg } from './ViewportSvg';

const ONION_SKIN_OPACITY = 0.3;
const GUIDE_OPACITY = 0.2;

interface DrawingViewProps {
  viewport: Viewport;
}

/** The selected frame with its overlays. This is the only component that a pointer move re-renders. */
export function DrawingView({ viewport }: DrawingViewProps): ReactElement {
  const { t } = useTranslation();
  const { displaySize: size, zoom } = viewport;
  const { pixels } = useEditorStore(selectCurrentFrame);
  const onionSkinPixels = useEditorStore(selectOnionSkinPixels);
  const stroke = useEditorStore(state => state.stroke);
  const stamp = useEditorStore(state => state.draggedStamp ?? state.stamp);
  const previewBitmap = stroke?.previewBitmap;
  const litPath = useMemo(
    () => createBitmapPath(previewBitmap ?? decodeBitmap(pixels, size)),
    [pixels, previewBitmap, size],
  );

  return (
    <>
      <ViewportSvg viewport={viewport}>
        <LedMatrix size={size} litPath={litPath}>
          {onionSkinPixels !== null && (
            <BitmapPath
              {...size}
              pixels={onionSkinPixels}
              color={colors.ledLit}
              opacity={ONION_SKIN_OPACITY}
            />
          )}
          {/* The finger hides its own pixel, so a crosshair marks that row and column. */}
          {stroke !== null &&
            isInBounds(size, stroke.endPixel.x, stroke.endPixel.y) && (
              <Path
                d={`M0 ${stroke.endPixel.y}.5H${size.width}M${stroke.endPixel.x}.5 0V${size.height}`}
                stroke={colors.accentText}
                strokeOpacity={GUIDE_OPACITY}
              />
            )}
        </LedMatrix>
        <SymmetryAxes />
        {stamp !== null && (
          <G fill="none" transform={`translate(${stamp.x} ${stamp.y})`}>
            <Rect
              width={stamp.width}
              height={stamp.height}
              fill={colors.accentText}
              fillOpacity={GUIDE_OPACITY}
            />
            <BitmapPath
              width={stamp.width}
              height={stamp.height}
              pixels={stamp.pixels}
              color={colors.text}
            />
          </G>
        )}
      </ViewportSvg>
      {zoom > MIN_ZOOM && (
        <CanvasBadge
          text={t('editor.zoom.level', { percent: Math.round(zoom * 100) })}
        />
      )}
    </>
  );
}
