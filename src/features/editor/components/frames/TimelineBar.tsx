import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../../shared/components/IconButton';
import {
  colors,
  spacing,
  touchTargets,
} from '../../../../shared/constants/theme';
import { createBitmap, encodeBitmap } from '../../../../shared/utils/bitmap';
import { useEditorStore } from '../../hooks/useEditorStore';
import { selectCanAddFrame } from '../../store/editorSelectors';
import { insertFrame } from '../../utils/timeline';
import { FrameStrip } from './FrameStrip';

/** Play, the frame strip and Add frame. */
export function TimelineBar(): ReactElement {
  const { t } = useTranslation();
  const size = useEditorStore(state => state.size);
  const isPlaying = useEditorStore(state => state.isPlaying);
  const canAddFrame = useEditorStore(selectCanAddFrame);
  const togglePlayback = useEditorStore(state => state.togglePlayback);
  const editTimeline = useEditorStore(state => state.editTimeline);

  function addBlankFrame(): void {
    const pixels = encodeBitmap(createBitmap(size));
    editTimeline(timeline => insertFrame(timeline, pixels));
  }

  return (
    <View style={styles.bar}>
      <IconButton
        label={t(isPlaying ? 'editor.stop' : 'editor.play')}
        icon={isPlaying ? 'stop' : 'play'}
        onPress={togglePlayback}
        style={styles.playButton}
      />
      <FrameStrip />
      <IconButton
        label={t('editor.frames.add')}
        icon="plus"
        isDisabled={!canAddFrame}
        onPress={addBlankFrame}
        style={[styles.addButton, !canAddFrame && styles.disabledButton]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  playButton: {
    height: touchTargets.vehicleControl,
    backgroundColor: colors.accentFill,
  },
  addButton: {
    height: touchTargets.vehicleControl,
    backgroundColor: colors.raised,
    borderColor: colors.outline,
    borderWidth: 1,
  },
  disabledButton: {
    backgroundColor: colors.disabledFill,
    borderColor: colors.disabledFill,
  },
});
