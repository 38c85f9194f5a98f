import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { AppText } from '../../../../shared/components/AppText';
import { LedDisplay } from '../../../../shared/components/LedDisplay';
import { Touchable } from '../../../../shared/components/Touchable';
import {
  colors,
  radii,
  touchTargets,
} from '../../../../shared/constants/theme';
import { useEditorStore } from '../../hooks/useEditorStore';
import { selectFrameIndex, selectFrames } from '../../store/editorSelectors';
import { formatInterval } from '../../utils/formatInterval';

export const THUMBNAIL_CELL_WIDTH = 60;
const THUMBNAIL_WIDTH = 54;
const THUMBNAIL_HEIGHT = touchTargets.vehicleControl;
const BORDER_WIDTH = 2;
const DRAG_DELAY_MS = 300;

interface FrameThumbnailProps {
  frameId: number;
  index: number;
}

/** Reads its own frame, so that an edit re-renders one thumbnail and not the strip. */
export function FrameThumbnail({
  frameId,
  index,
}: FrameThumbnailProps): ReactElement | null {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const size = useEditorStore(state => state.size);
  const selectFrame = useEditorStore(state => state.selectFrame);
  const isSelected = useEditorStore(state => selectFrameIndex(state) === index);
  const frame = useEditorStore(state =>
    selectFrames(state).find(({ id }) => id === frameId),
  );

  if (frame === undefined) {
    return null;
  }
  const interval = formatInterval(t, frame.durationMs);
  return (
    <Touchable
      role="radio"
      aria-label={t('editor.frames.thumbnail', { number: index + 1, interval })}
      aria-checked={isSelected}
      delayLongPress={DRAG_DELAY_MS}
      onPress={() => selectFrame(index)}
      onLongPress={startDrag}
      style={styles.cell}
    >
      <View style={[styles.thumbnail, isSelected && styles.selectedThumbnail]}>
        <LedDisplay
          size={size}
          pixels={frame.pixels}
          maxWidth={THUMBNAIL_WIDTH - 2 * BORDER_WIDTH}
          maxHeight={THUMBNAIL_HEIGHT - 2 * BORDER_WIDTH}
        />
      </View>
      <AppText
        variant="tiny"
        numberOfLines={1}
        color={isSelected ? colors.text : colors.secondaryText}
      >
        {interval}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: THUMBNAIL_CELL_WIDTH, alignItems: 'center', gap: 2 },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ledPanel,
    borderColor: colors.border,
    borderRadius: radii.field + BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
  },
  selectedThumbnail: { borderColor: colors.accentText },
});
