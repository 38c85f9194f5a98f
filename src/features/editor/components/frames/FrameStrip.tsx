import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { useShallow } from 'zustand/react/shallow';
import { useEditorStore } from '../../hooks/useEditorStore';
import { selectFrameIndex, selectFrames } from '../../store/editorSelectors';
import { moveFrame } from '../../utils/timeline';
import { FrameThumbnail, THUMBNAIL_CELL_WIDTH } from './FrameThumbnail';

/** In strip widths. The default of 21 would mount all 60 thumbnails. */
const WINDOW_SIZE = 5;

/** The frames in order. A tap selects one, and a long press starts dragging it. */
export function FrameStrip(): ReactElement {
  const listRef = useRef<FlatList<number>>(null);
  const frameIds = useEditorStore(
    useShallow(state => selectFrames(state).map(frame => frame.id)),
  );
  const selectedIndex = useEditorStore(selectFrameIndex);
  const editTimeline = useEditorStore(state => state.editTimeline);

  const revealSelectedFrame = useCallback(() => {
    listRef.current?.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
  }, [selectedIndex]);

  useEffect(revealSelectedFrame, [revealSelectedFrame]);

  return (
    <View style={styles.strip}>
      <ReorderableList
        ref={listRef}
        horizontal
        data={frameIds}
        keyExtractor={String}
        renderItem={({ item, index }) => (
          <FrameThumbnail frameId={item} index={index} />
        )}
        getItemLayout={(_, index) => ({
          index,
          length: THUMBNAIL_CELL_WIDTH,
          offset: index * THUMBNAIL_CELL_WIDTH,
        })}
        onReorder={({ from, to }) =>
          editTimeline(timeline => moveFrame(timeline, from, to))
        }
        // A new last frame can only be scrolled to once the content has grown.
        onContentSizeChange={revealSelectedFrame}
        showsHorizontalScrollIndicator={false}
        windowSize={WINDOW_SIZE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
});
