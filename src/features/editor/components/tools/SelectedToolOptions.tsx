import type { ReactElement } from 'react';
import { centreBitmap } from '../../../../shared/utils/bitmapTransforms';
import { useEditorStore } from '../../hooks/useEditorStore';
import { translateBitmap } from '../../utils/stroke';
import { BrushOptions, FillOptions, ShapeOptions } from './DrawingOptions';
import { PositionOptions } from './PositionOptions';
import { ZoomOptions } from './ZoomOptions';

export function SelectedToolOptions(): ReactElement {
  const tool = useEditorStore(state => state.tool);
  const editBitmap = useEditorStore(state => state.editBitmap);
  switch (tool) {
    case 'pen':
    case 'eraser':
      return <BrushOptions />;
    case 'fill':
      return <FillOptions />;
    case 'shape':
      return <ShapeOptions />;
    case 'move':
      return (
        <PositionOptions
          onMove={offset =>
            editBitmap(bitmap => translateBitmap(bitmap, offset))
          }
          onCentre={() => editBitmap(bitmap => centreBitmap(bitmap, bitmap))}
        />
      );
    case 'zoom':
      return <ZoomOptions />;
  }
}
