import type { Point } from '../../../shared/utils/bitmap';
import { getDistance, getMidpoint } from '../utils/geometry';
import { transformViewport } from '../utils/viewport';
import { type CanvasDrag, startCanvasDrag } from './canvasDrag';
import type { EditorStore } from './editorStore';

/** A tapping finger moves a few dp, which is more than one pixel of the largest display. */
const TOUCH_SLOP_DP = 5;

/** Keeps the pinch scale finite when two touches report the same position. */
const MIN_PINCH_SPAN_DP = 1;

export interface CanvasTouch extends Point {
  id: number;
}

/** Each method takes only the touches that changed. */
export interface TouchTracker {
  addTouches(touches: CanvasTouch[]): void;
  moveTouches(touches: CanvasTouch[]): void;
  releaseTouches(touches: CanvasTouch[]): void;
  cancelTouches(): void;
}

interface Pinch {
  focus: Point;
  span: number;
}

/** One finger drags. A second one cancels that drag and pinches, and no drag starts until all have lifted. */
export function createTouchTracker(editor: EditorStore): TouchTracker {
  const positions = new Map<number, Point>();
  let drag: CanvasDrag | null = null;
  /** Null once the finger has moved beyond the touch slop. */
  let tapPosition: Point | null = null;

  function storePositions(touches: CanvasTouch[]): void {
    touches.forEach(({ id, x, y }) => positions.set(id, { x, y }));
  }

  function measurePinch(): Pinch | null {
    if (positions.size < 2) {
      return null;
    }
    const [first, second] = positions.values();
    return {
      focus: getMidpoint(first, second),
      span: Math.max(getDistance(first, second), MIN_PINCH_SPAN_DP),
    };
  }

  function moveDrag(position: Point): void {
    if (
      tapPosition === null ||
      getDistance(tapPosition, position) > TOUCH_SLOP_DP
    ) {
      tapPosition = null;
      drag?.moveTo(position);
    }
  }

  function cancelDrag(): void {
    drag?.cancelDrag?.();
    drag = null;
  }

  return {
    addTouches(touches) {
      storePositions(touches);
      cancelDrag();
      if (positions.size === 1) {
        tapPosition = touches[0];
        drag = startCanvasDrag(editor, tapPosition);
      }
    },

    moveTouches(touches) {
      const previousPinch = measurePinch();
      storePositions(touches.filter(touch => positions.has(touch.id)));
      const pinch = measurePinch();
      if (previousPinch === null || pinch === null) {
        moveDrag(touches[0]);
        return;
      }
      const scale = pinch.span / previousPinch.span;
      const { updateViewport } = editor.getState();
      updateViewport(viewport =>
        transformViewport(viewport, previousPinch.focus, pinch.focus, scale),
      );
    },

    releaseTouches(touches) {
      // Android sends a move to the release position first; iOS does not.
      moveDrag(touches[0]);
      drag?.commitDrag?.();
      drag = null;
      touches.forEach(touch => positions.delete(touch.id));
    },

    cancelTouches() {
      cancelDrag();
      positions.clear();
    },
  };
}
