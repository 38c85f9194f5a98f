import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, spacing } from '../../../../shared/constants/theme';
import { formatSize } from '../../../../shared/types/displaySize';
import { useCanvasGesture } from '../../hooks/useCanvasGesture';
import { useEditorStore } from '../../hooks/useEditorStore';
import { DrawingView } from './DrawingView';
import { PlaybackView } from './PlaybackView';

export function EditorCanvas(): ReactElement {
  const { t } = useTranslation();
  const gesture = useCanvasGesture();
  const size = useEditorStore(state => state.size);
  const viewport = useEditorStore(state => state.viewport);
  const isPlaying = useEditorStore(state => state.isPlaying);
  const setCanvasSize = useEditorStore(state => state.setCanvasSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // react-native-svg truncates its size to whole dp, and touches must use the same scale.
    const width = Math.floor(layout.width);
    const height = Math.floor(layout.height);
    if (width > 0 && height > 0) {
      setCanvasSize({ width, height });
    }
  }

  return (
    <View style={styles.bezel}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('editor.canvas', { size: formatSize(size) })}
          onLayout={handleLayout}
          style={styles.canvas}
        >
          <View style={styles.content}>
            {viewport && isPlaying && (
              <PlaybackView canvasSize={viewport.canvasSize} />
            )}
            {viewport && !isPlaying && <DrawingView viewport={viewport} />}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    flex: 1,
    padding: spacing.xs,
    backgroundColor: colors.ledPanel,
    borderRadius: radii.field,
  },
  canvas: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', pointerEvents: 'none' },
});
