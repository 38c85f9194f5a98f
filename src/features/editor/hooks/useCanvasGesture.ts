import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { createTouchTracker } from '../store/touchTracker';
import { useEditor } from './useEditorStore';

/**
 * Only the pan's raw touches are used: its own events skip taps and start after a threshold.
 * A manual gesture gives the same touches, but can only be ended from a worklet.
 * `allTouches` is not used, because on Android and iOS it still holds a finger that has lifted.
 */
export function useCanvasGesture(): PanGesture {
  const editor = useEditor();
  return useMemo(() => {
    const tracker = createTouchTracker(editor);
    return Gesture.Pan()
      .withTestId('canvas')
      .runOnJS(true)
      .onTouchesDown(event => tracker.addTouches(event.changedTouches))
      .onTouchesMove(event => tracker.moveTouches(event.changedTouches))
      .onTouchesUp(event => tracker.releaseTouches(event.changedTouches))
      .onTouchesCancelled(() => tracker.cancelTouches());
  }, [editor]);
}
