import fc from 'fast-check';
import {
  selectContent,
  selectFrameIndex,
  selectFrames,
  selectHasUnsavedChanges,
  selectOnionSkinPixels,
} from '../../../../src/features/editor/store/editorSelectors';
import { paintRectangles } from '../../../../src/features/editor/utils/paint';
import {
  applyDurationToAll,
  deleteSelectedFrame,
  duplicateSelectedFrame,
  insertFrame,
  moveFrame,
  updateSelectedFrame,
} from '../../../../src/features/editor/utils/timeline';
import {
  displayContentSchema,
  FRAME_DURATIONS_MS,
} from '../../../../src/shared/types/animation';
import { createBitmap } from '../../../../src/shared/utils/bitmap';
import { invertBitmap } from '../../../../src/shared/utils/bitmapTransforms';
import { createPixels } from '../../../support/animations';
import { createTestEditor } from '../support/testEditor';

/** Each frame is named after the first character of its pixels. */
function getFrameNames(editor) {
  return selectFrames(editor.getState())
    .map(frame => frame.pixels[0])
    .join('');
}

function repeatAction(count, action) {
  Array.from({ length: count }).forEach((_, index) => action(index));
}

function paintPixel(editor, pixelIndex) {
  const rectangle = {
    x: pixelIndex % 48,
    y: Math.floor(pixelIndex / 48),
    width: 1,
    height: 1,
  };
  editor
    .getState()
    .editBitmap(bitmap => paintRectangles(bitmap, [rectangle], true));
}

describe('frame operations', () => {
  it.each([
    [
      'inserts after the selection',
      timeline => insertFrame(timeline, createPixels('x')),
      'abxc',
      2,
    ],
    ['duplicates', duplicateSelectedFrame, 'abbc', 2],
    ['deletes', deleteSelectedFrame, 'ac', 1],
    ['moves later', timeline => moveFrame(timeline, 0, 2), 'bca', 2],
    ['moves earlier', timeline => moveFrame(timeline, 2, 0), 'cab', 0],
    [
      'ignores a move past the end',
      timeline => moveFrame(timeline, 2, 3),
      'abc',
      1,
    ],
  ])('%s', (_, edit, expectedNames, expectedIndex) => {
    const editor = createTestEditor(['a', 'b', 'c']);
    editor.getState().selectFrame(1);

    editor.getState().editTimeline(edit);

    expect(getFrameNames(editor)).toBe(expectedNames);
    expect(selectFrameIndex(editor.getState())).toBe(expectedIndex);
  });

  it('keeps the only frame', () => {
    const editor = createTestEditor(['a']);

    editor.getState().editTimeline(deleteSelectedFrame);

    expect(getFrameNames(editor)).toBe('a');
  });

  it('adds no frame beyond 60', () => {
    const editor = createTestEditor(Array(60).fill('a'));

    editor.getState().editTimeline(duplicateSelectedFrame);

    expect(selectFrames(editor.getState())).toHaveLength(60);
  });

  it('uses the last frame as the onion skin of the first', () => {
    const editor = createTestEditor(['a', 'b', 'c']);

    editor.getState().toggleOnionSkin();

    expect(selectOnionSkinPixels(editor.getState())).toBe(createPixels('c'));
  });
});

describe('undo and redo', () => {
  it('undoes the last 200 edits', () => {
    const editor = createTestEditor();
    paintPixel(editor, 2000);
    const expectedContent = selectContent(editor.getState());
    repeatAction(200, index => paintPixel(editor, index));

    repeatAction(201, editor.getState().undoEdit);

    expect(selectContent(editor.getState())).toEqual(expectedContent);
  });

  it('selects the frame that an undo changes', () => {
    const editor = createTestEditor(['a', 'b', 'c']);
    editor.getState().editBitmap(invertBitmap);
    editor.getState().selectFrame(2);

    editor.getState().undoEdit();

    expect(selectFrameIndex(editor.getState())).toBe(0);
  });

  it('cannot redo after a new edit', () => {
    const editor = createTestEditor(['a', 'b']);
    editor.getState().editTimeline(deleteSelectedFrame);
    editor.getState().undoEdit();
    editor.getState().editTimeline(duplicateSelectedFrame);

    editor.getState().redoEdit();

    expect(getFrameNames(editor)).toBe('aab');
  });

  it('records no step for an edit that changes nothing', () => {
    const editor = createTestEditor();

    editor.getState().editBitmap(createBitmap);

    expect(editor.getState().history.undoStack).toEqual([]);
  });

  it('has no unsaved changes after undoing to the start', () => {
    const editor = createTestEditor();
    editor.getState().editBitmap(invertBitmap);

    editor.getState().undoEdit();

    expect(selectHasUnsavedChanges(editor.getState())).toBe(false);
  });
});

describe('any sequence of edits', () => {
  const timelineEditArbitrary = fc.oneof(
    fc.constantFrom(
      duplicateSelectedFrame,
      deleteSelectedFrame,
      applyDurationToAll,
    ),
    fc.constant(timeline => insertFrame(timeline, createPixels(''))),
    fc
      .constantFrom(...FRAME_DURATIONS_MS)
      .map(
        durationMs => timeline => updateSelectedFrame(timeline, { durationMs }),
      ),
    fc
      .tuple(fc.nat(5), fc.nat(5))
      .map(indices => timeline => moveFrame(timeline, ...indices)),
  );
  const actionArbitrary = fc.oneof(
    timelineEditArbitrary.map(
      edit => editor => editor.getState().editTimeline(edit),
    ),
    fc
      .constantFrom(invertBitmap, createBitmap)
      .map(edit => editor => editor.getState().editBitmap(edit)),
    fc.nat(2303).map(pixelIndex => editor => paintPixel(editor, pixelIndex)),
    fc
      .nat()
      .map(
        index => editor =>
          editor
            .getState()
            .selectFrame(index % selectFrames(editor.getState()).length),
      ),
  );
  const actionsArbitrary = fc.array(actionArbitrary, {
    maxLength: 100,
    size: 'max',
  });

  it('undoes to the start and redoes to the end', () => {
    fc.assert(
      fc.property(actionsArbitrary, actions => {
        const editor = createTestEditor(['a', 'b']);
        const initialContent = selectContent(editor.getState());
        actions.forEach(action => action(editor));
        const finalContent = selectContent(editor.getState());

        repeatAction(actions.length, editor.getState().undoEdit);
        const undoneContent = selectContent(editor.getState());
        repeatAction(actions.length, editor.getState().redoEdit);

        expect(undoneContent).toEqual(initialContent);
        expect(selectContent(editor.getState())).toEqual(finalContent);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('leaves content that satisfies displayContentSchema', () => {
    fc.assert(
      fc.property(actionsArbitrary, actions => {
        const editor = createTestEditor(['a', 'b']);

        actions.forEach(action => action(editor));

        expect(
          displayContentSchema.safeParse(selectContent(editor.getState()))
            .error,
        ).toBeUndefined();
      }),
      { seed: 2, numRuns: 40 },
    );
  });
});
