import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { DisplaySize } from '../../../../shared/types/displaySize';
import { decodeBitmap } from '../../../../shared/utils/bitmap';
import { createBitmapPath } from '../../../../shared/utils/bitmapPath';
import { cropBitmap } from '../../../../shared/utils/bitmapTransforms';

interface BitmapPathProps extends DisplaySize {
  /** Base64 bitmap of any width. */
  pixels: string;
  color: string;
  opacity?: number;
}

function BitmapPathView({
  pixels,
  width,
  height,
  color,
  opacity,
}: BitmapPathProps): ReactElement {
  const byteAlignedBitmap = cropBitmap(
    decodeBitmap(pixels, { width, height }),
    {
      x: 0,
      y: 0,
      width: Math.ceil(width / 8) * 8,
      height,
    },
  );
  return (
    <Path
      d={createBitmapPath(byteAlignedBitmap)}
      stroke={color}
      strokeOpacity={opacity}
    />
  );
}

/** Memoised, so that a pointer move does not decode the onion skin or the stamp again. */
export const BitmapPath = memo(BitmapPathView);
