import {
  type DisplayContent,
  MAX_FRAME_COUNT,
} from '../../../shared/types/animation';
import {
  exportFrames,
  getSelectedFrame,
  type TimelineFrame,
} from '../utils/timeline';
import type { EditorState } from './editorStore';

export function selectFrames(state: EditorState): readonly TimelineFrame[] {
  return state.history.current.frames;
}

export function selectFrameCount(state: EditorState): number {
  return selectFrames(state).length;
}

export function selectCanAddFrame(state: EditorState): boolean {
  return selectFrameCount(state) < MAX_FRAME_COUNT;
}

export function selectFrameIndex(state: EditorState): number {
  return state.history.current.selectedIndex;
}

export function selectCurrentFrame(state: EditorState): TimelineFrame {
  return getSelectedFrame(state.history.current);
}

export function selectLoopDurationMs(state: EditorState): number {
  return selectFrames(state).reduce((sum, frame) => sum + frame.durationMs, 0);
}

/** The onion skin is the previous frame of the loop, so the last frame shows under the first. */
export function selectOnionSkinPixels(state: EditorState): string | null {
  const { frames, selectedIndex } = state.history.current;
  const previousIndex = (selectedIndex + frames.length - 1) % frames.length;
  return state.hasOnionSkin && frames.length > 1
    ? frames[previousIndex].pixels
    : null;
}

export function selectHasUnsavedChanges(state: EditorState): boolean {
  return selectFrames(state) !== state.savedFrames || state.stamp !== null;
}

export function selectContent({
  animationId,
  name,
  size,
  history,
}: EditorState): DisplayContent {
  return {
    id: animationId,
    name,
    ...size,
    frames: exportFrames(history.current),
  };
}
