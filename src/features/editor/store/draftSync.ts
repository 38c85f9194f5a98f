import type { DraftStore } from '../../../store/draftStore';
import {
  selectContent,
  selectFrames,
  selectHasUnsavedChanges,
} from './editorSelectors';
import type { EditorStore } from './editorStore';

/**
 * Stores the draft after each committed edit, and returns the function that stops doing so.
 * A debounced write could run during the next stroke, or be lost when the app is killed.
 */
export function startDraftSync(
  editor: EditorStore,
  draft: DraftStore,
): () => void {
  const { saveDraft, removeDraft } = draft.getState();
  return editor.subscribe((state, previousState) => {
    if (
      selectFrames(state) === selectFrames(previousState) &&
      state.stamp === previousState.stamp
    ) {
      return;
    }
    if (selectHasUnsavedChanges(state)) {
      saveDraft({ content: selectContent(state), stamp: state.stamp });
    } else {
      removeDraft(state.animationId);
    }
  });
}
