import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../shared/constants/theme';
import { useEditorStore } from '../hooks/useEditorStore';
import { EditorCanvas } from './canvas/EditorCanvas';
import { FrameToolbar } from './frames/FrameToolbar';
import { TimelineBar } from './frames/TimelineBar';
import { ToolPanel } from './tools/ToolPanel';

/** Below this height in dp, two rows of tools would leave the canvas under 300 dp. */
const MIN_REGULAR_HEIGHT = 630;

export function EditorWorkspace(): ReactElement {
  const insets = useSafeAreaInsets();
  const isSaving = useEditorStore(state => state.saveState === 'saving');
  const [isCompact, setIsCompact] = useState(false);
  return (
    <View
      onLayout={event =>
        setIsCompact(event.nativeEvent.layout.height < MIN_REGULAR_HEIGHT)
      }
      style={[
        styles.workspace,
        { marginBottom: insets.bottom },
        isSaving && styles.lockedWorkspace,
      ]}
    >
      <EditorCanvas />
      <ToolPanel isCompact={isCompact} />
      <FrameToolbar />
      <TimelineBar />
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  // An edit during the write would be in neither the saved animation nor a draft.
  lockedWorkspace: { pointerEvents: 'none' },
});
