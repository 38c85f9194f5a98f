import { decodeBitmap, type Point } from '../../../shared/utils/bitmap';
import type { Stamp } from '../../../store/draftStore';
import { subtractPoints } from '../utils/geometry';
import { moveStamp } from '../utils/stamp';
import {
  type DrawingTool,
  extendStroke,
  finishStroke,
  startStroke,
} from '../utils/stroke';
import {
  getPixelAt,
  transformViewport,
  type Viewport,
} from '../utils/viewport';
import { selectCurrentFrame } from './editorSelectors';
import type { EditorStore } from './editorStore';

/** What one finger does on the canvas. Positions are in dp. */
export interface CanvasDrag {
  moveTo(position: Point): void;
  commitDrag?(): void;
  cancelDrag?(): void;
}

function startStrokeDrag(
  editor: EditorStore,
  tool: DrawingTool,
  viewport: Viewport,
  startPosition: Point,
): CanvasDrag {
  const state = editor.getState();
  const { setStroke, editBitmap } = state;
  const bitmap = decodeBitmap(selectCurrentFrame(state).pixels, state.size);
  const startPixel = getPixelAt(viewport, startPosition);
  setStroke(startStroke(tool, state.toolOptions, bitmap, startPixel));
  return {
    moveTo(position) {
      const { stroke } = editor.getState();
      setStroke(stroke && extendStroke(stroke, getPixelAt(viewport, position)));
    },
    commitDrag() {
      const { stroke } = editor.getState();
      if (stroke !== null) {
        editBitmap(() => finishStroke(stroke));
      }
    },
    cancelDrag: () => setStroke(null),
  };
}

function startStampDrag(
  editor: EditorStore,
  stamp: Stamp,
  viewport: Viewport,
  startPosition: Point,
): CanvasDrag {
  const { size, setStamp, setDraggedStamp } = editor.getState();
  const startPixel = getPixelAt(viewport, startPosition);
  setDraggedStamp(stamp);
  return {
    moveTo(position) {
      const { draggedStamp } = editor.getState();
      const offset = subtractPoints(getPixelAt(viewport, position), startPixel);
      setDraggedStamp(draggedStamp && moveStamp(stamp, offset, size));
    },
    commitDrag() {
      const { draggedStamp } = editor.getState();
      if (draggedStamp !== null) {
        setStamp(draggedStamp);
      }
    },
    cancelDrag: () => setDraggedStamp(null),
  };
}

function startViewportDrag(
  editor: EditorStore,
  viewport: Viewport,
  startPosition: Point,
): CanvasDrag {
  const { updateViewport } = editor.getState();
  return {
    moveTo: position =>
      updateViewport(() =>
        transformViewport(viewport, startPosition, position, 1),
      ),
  };
}

/** Returns null when the touch starts no drag. During playback, it only stops the preview. */
export function startCanvasDrag(
  editor: EditorStore,
  position: Point,
): CanvasDrag | null {
  const { viewport, isPlaying, stamp, tool, togglePlayback } =
    editor.getState();
  if (viewport === null) {
    return null;
  }
  if (isPlaying) {
    togglePlayback();
    return null;
  }
  if (stamp !== null) {
    return startStampDrag(editor, stamp, viewport, position);
  }
  return tool === 'zoom'
    ? startViewportDrag(editor, viewport, position)
    : startStrokeDrag(editor, tool, viewport, position);
}
