import { parsePixelRows } from '../../../../scripts/systemImages/pixelArt';
import { selectFrames } from '../../../../src/features/editor/store/editorSelectors';
import { createTouchTracker } from '../../../../src/features/editor/store/touchTracker';
import { createStamp } from '../../../../src/features/editor/utils/stamp';
import { zoomViewport } from '../../../../src/features/editor/utils/viewport';
import {
  createTestEditor,
  DISPLAY_SIZE,
  listLitPixels,
} from '../support/testEditor';

let editor;
let tracker;

beforeEach(() => {
  editor = createTestEditor(['', '']);
  tracker = createTouchTracker(editor);
});

function createTouches(x, y, id = 0) {
  return [{ id, x, y }];
}

function tapAt(x, y) {
  tracker.addTouches(createTouches(x, y));
  tracker.releaseTouches(createTouches(x, y));
}

/** Doubles the zoom around the middle of the canvas, and leaves both fingers down. */
function startPinch() {
  tracker.addTouches(createTouches(180, 240));
  tracker.moveTouches(createTouches(200, 240));
  tracker.addTouches(createTouches(280, 240, 1));
  tracker.moveTouches([
    ...createTouches(160, 240),
    ...createTouches(320, 240, 1),
  ]);
}

function listAllLitPixels() {
  return selectFrames(editor.getState()).flatMap(listLitPixels);
}

describe('one finger', () => {
  it('sets one pixel for a tap that slips across a pixel edge', () => {
    tracker.addTouches(createTouches(29, 39));
    tracker.moveTouches(createTouches(32, 41));
    tracker.releaseTouches(createTouches(32, 42));

    expect(listAllLitPixels()).toEqual(['2,3']);
  });

  it('draws up to a release position that no move reported', () => {
    tracker.addTouches(createTouches(5, 5));
    tracker.releaseTouches(createTouches(25, 5));

    expect(listAllLitPixels()).toEqual(['0,0', '1,0', '2,0']);
  });

  it('commits a stroke as one undo step', () => {
    tracker.addTouches(createTouches(5, 5));
    tracker.moveTouches(createTouches(105, 5));
    tracker.moveTouches(createTouches(105, 105));
    tracker.releaseTouches(createTouches(105, 105));

    expect(editor.getState().history.undoStack).toHaveLength(1);
  });

  it('drops a stroke that the system cancels, and draws the next', () => {
    tracker.addTouches(createTouches(5, 5, 3));
    tracker.cancelTouches();

    tapAt(15, 15);

    expect(listAllLitPixels()).toEqual(['1,1']);
  });

  it('drops a stroke when another frame is selected before its release', () => {
    tracker.addTouches(createTouches(5, 5));
    editor.getState().selectFrame(1);

    tracker.releaseTouches(createTouches(55, 5));

    expect(listAllLitPixels()).toEqual([]);
  });

  it('stops playback without drawing', () => {
    editor.getState().togglePlayback();

    tapAt(5, 5);

    expect(editor.getState().isPlaying).toBe(false);
    expect(listAllLitPixels()).toEqual([]);
  });

  it('pans with the zoom tool', () => {
    editor.getState().updateViewport(viewport => zoomViewport(viewport, 2));
    editor.getState().selectTool('zoom');

    tracker.addTouches(createTouches(200, 200));
    tracker.releaseTouches(createTouches(300, 160));

    expect(editor.getState().viewport.centre).toEqual({ x: 19, y: 26 });
  });

  it('moves a pending stamp without applying it', () => {
    editor
      .getState()
      .setStamp(
        createStamp('image', parsePixelRows(['##', '##']), DISPLAY_SIZE),
      );

    tracker.addTouches(createTouches(105, 105));
    tracker.releaseTouches(createTouches(135, 85));

    expect(editor.getState().stamp).toMatchObject({ x: 26, y: 21 });
    expect(listAllLitPixels()).toEqual([]);
  });
});

describe('a pinch', () => {
  it.each(['pen', 'fill', 'shape'])(
    'draws nothing with %s when the fingers lift one at a time',
    tool => {
      editor.getState().selectTool(tool);
      startPinch();

      tracker.releaseTouches(createTouches(320, 240, 1));
      tracker.moveTouches(createTouches(100, 100));
      tracker.releaseTouches(createTouches(100, 100));

      expect(listAllLitPixels()).toEqual([]);
    },
  );

  it('draws nothing when both fingers arrive in one event, as on iOS', () => {
    const touches = [...createTouches(100, 100), ...createTouches(200, 200, 1)];

    tracker.addTouches(touches);
    tracker.releaseTouches(touches);

    expect(listAllLitPixels()).toEqual([]);
  });

  it('removes the preview of the stroke that it interrupts', () => {
    startPinch();

    expect(editor.getState().stroke).toBeNull();
  });

  it('pans with both fingers', () => {
    startPinch();

    tracker.moveTouches([
      ...createTouches(160, 300),
      ...createTouches(320, 300, 1),
    ]);

    expect(editor.getState().viewport).toMatchObject({
      zoom: 2,
      centre: { x: 24, y: 21 },
    });
  });

  it('makes the next tap draw the magnified pixel', () => {
    startPinch();
    tracker.releaseTouches(createTouches(160, 240));
    tracker.releaseTouches(createTouches(320, 240, 1));

    tapAt(10, 30);

    expect(listAllLitPixels()).toEqual(['12,13']);
  });
});
