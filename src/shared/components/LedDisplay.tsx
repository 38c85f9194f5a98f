import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { colors, radii } from '../constants/theme';
import type { DisplaySize } from '../types/displaySize';
import { createBitmap, decodeBitmap } from '../utils/bitmap';
import { createBitmapPath } from '../utils/bitmapPath';
import { LedMatrix } from './LedMatrix';

const BEZEL_WIDTH = 3;

/** Below this pixel pitch in dp, the grid only causes moiré. */
const MIN_GRID_PITCH = 2;

export interface LedDisplayProps {
  size: DisplaySize;
  /** Base64 bitmap, or null for a blank panel. */
  pixels: string | null;
  /** The panel keeps its aspect ratio within these bounds, in dp. */
  maxWidth: number;
  maxHeight: number;
}

function LedDisplayView({
  size,
  pixels,
  maxWidth,
  maxHeight,
}: LedDisplayProps): ReactElement {
  const { width, height } = size;
  const pitch = Math.min(
    (maxWidth - 2 * BEZEL_WIDTH) / width,
    (maxHeight - 2 * BEZEL_WIDTH) / height,
  );
  const bitmap =
    pixels === null ? createBitmap(size) : decodeBitmap(pixels, size);
  return (
    <View aria-hidden style={styles.bezel}>
      <Svg
        width={width * pitch}
        height={height * pitch}
        viewBox={`0 0 ${width} ${height}`}
      >
        <LedMatrix
          size={size}
          litPath={createBitmapPath(bitmap)}
          hasGrid={pitch >= MIN_GRID_PITCH}
        />
      </Svg>
    </View>
  );
}

export const LedDisplay = memo(LedDisplayView);

const styles = StyleSheet.create({
  bezel: {
    padding: BEZEL_WIDTH,
    backgroundColor: colors.ledPanel,
    borderRadius: radii.field,
    pointerEvents: 'none',
  },
});
