import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DisplaySize } from '../../../shared/types/displaySize';
import {
  type Bitmap,
  decodeBitmap,
  encodeBitmap,
} from '../../../shared/utils/bitmap';
import type { Draft, Stamp } from '../../../store/draftStore';
import {
  createHistory,
  type EditHistory,
  recordEdit,
  redoEdit,
  undoEdit,
} from '../utils/editHistory';
import { createStamp, paintStamp } from '../utils/stamp';
import type { DrawingTool, Stroke, ToolOptions } from '../utils/stroke';
import {
  createTimeline,
  getSelectedFrame,
  type Timeline,
  type TimelineFrame,
  updateSelectedFrame,
} from '../utils/timeline';
import {
  type CanvasSize,
  createViewport,
  resizeViewport,
  type Viewport,
} from '../utils/viewport';

export type Tool = DrawingTool | 'zoom';

/** It stays `saving` after a successful save, while the screen closes. */
type SaveState = 'idle' | 'saving' | 'duplicateName';

const DEFAULT_TOOL_OPTIONS: ToolOptions = {
  thickness: 1,
  shape: 'line',
  isFilled: false,
  symmetry: { horizontal: false, vertical: false },
  fillValue: 'lit',
};

/** The state of one open Editor screen. */
export interface EditorState {
  animationId: string;
  name: string;
  size: DisplaySize;
  history: EditHistory<Timeline>;
  /** The frames that need no saving, or null when the editor opened a draft. */
  savedFrames: readonly TimelineFrame[] | null;
  /** Outside `history` until it is released. Only the canvas reads it. */
  stroke: Stroke | null;
  /** Stays above whichever frame is selected until it is applied or cancelled. */
  stamp: Stamp | null;
  /** `stamp` at the position of the finger that drags it. Only the canvas reads it. */
  draggedStamp: Stamp | null;
  tool: Tool;
  toolOptions: ToolOptions;
  /** Null until the canvas has been measured. */
  viewport: Viewport | null;
  hasOnionSkin: boolean;
  isPlaying: boolean;
  saveState: SaveState;
  /** Records one undo step. */
  editTimeline(edit: (timeline: Timeline) => Timeline): void;
  /** Records one undo step on the selected frame. */
  editBitmap(edit: (bitmap: Bitmap) => Bitmap): void;
  undoEdit(): void;
  redoEdit(): void;
  selectFrame(selectedIndex: number): void;
  setName(name: string): void;
  setSaveState(saveState: SaveState): void;
  setStroke(stroke: Stroke | null): void;
  /** Also zooms out, so that the new stamp is in view. */
  insertStamp(kind: Stamp['kind'], bitmap: Bitmap): void;
  setStamp(stamp: Stamp | null): void;
  setDraggedStamp(draggedStamp: Stamp | null): void;
  applyStamp(): void;
  selectTool(tool: Tool): void;
  setToolOptions(changes: Partial<ToolOptions>): void;
  setCanvasSize(canvasSize: CanvasSize): void;
  updateViewport(update: (viewport: Viewport) => Viewport): void;
  toggleOnionSkin(): void;
  togglePlayback(): void;
}

export type EditorStore = StoreApi<EditorState>;

export interface EditorInput extends Draft {
  /** True when `content` comes from a draft, and so differs from the library. */
  isUnsaved: boolean;
}

export function createEditorStore({
  content,
  stamp,
  isUnsaved,
}: EditorInput): EditorStore {
  const size = { width: content.width, height: content.height };
  const initialTimeline = createTimeline(content.frames);

  return createStore<EditorState>((set, get) => {
    /** Drops a stroke in progress, because it holds the bitmap of the previous timeline. */
    function setHistory(history: EditHistory<Timeline>): void {
      set({ history, stroke: null, isPlaying: false });
    }

    return {
      animationId: content.id,
      name: content.name,
      size,
      history: createHistory(initialTimeline),
      savedFrames: isUnsaved ? null : initialTimeline.frames,
      stroke: null,
      stamp,
      draggedStamp: null,
      tool: 'pen',
      toolOptions: DEFAULT_TOOL_OPTIONS,
      viewport: null,
      hasOnionSkin: false,
      isPlaying: false,
      saveState: 'idle',

      editTimeline(edit) {
        const { history } = get();
        setHistory(recordEdit(history, edit(history.current)));
      },

      editBitmap(edit) {
        get().editTimeline(timeline => {
          const bitmap = decodeBitmap(getSelectedFrame(timeline).pixels, size);
          const pixels = encodeBitmap(edit(bitmap));
          return updateSelectedFrame(timeline, { pixels });
        });
      },

      undoEdit: () => setHistory(undoEdit(get().history)),
      redoEdit: () => setHistory(redoEdit(get().history)),

      selectFrame(selectedIndex) {
        const { history } = get();
        setHistory({
          ...history,
          current: { ...history.current, selectedIndex },
        });
      },

      setName: name => set({ name }),
      setSaveState: saveState =>
        set({ saveState, stroke: null, isPlaying: false }),
      setStroke: stroke => set({ stroke }),
      setStamp: nextStamp =>
        set({ stamp: nextStamp, draggedStamp: null, isPlaying: false }),
      setDraggedStamp: draggedStamp => set({ draggedStamp }),

      insertStamp(kind, bitmap) {
        get().setStamp(createStamp(kind, bitmap, size));
        get().updateViewport(({ canvasSize }) =>
          createViewport(size, canvasSize),
        );
      },

      applyStamp() {
        const pendingStamp = get().stamp;
        if (pendingStamp !== null) {
          get().editBitmap(bitmap => paintStamp(bitmap, pendingStamp));
          get().setStamp(null);
        }
      },

      selectTool: tool => set({ tool, isPlaying: false }),
      setToolOptions: changes =>
        set({ toolOptions: { ...get().toolOptions, ...changes } }),

      setCanvasSize(canvasSize) {
        const viewport = get().viewport ?? createViewport(size, canvasSize);
        set({ viewport: resizeViewport(viewport, canvasSize) });
      },

      updateViewport: update =>
        set(({ viewport }) => ({ viewport: viewport && update(viewport) })),
      toggleOnionSkin: () => set({ hasOnionSkin: !get().hasOnionSkin }),
      togglePlayback: () => set({ isPlaying: !get().isPlaying }),
    };
  });
}
