import { useEffect, useState } from 'react';
import type { EditorParams } from '../../../shared/types/navigation';
import { useStores } from '../../../store/useAppStore';
import { startDraftSync } from '../store/draftSync';
import { createEditorStore, type EditorStore } from '../store/editorStore';
import { loadEditorInput } from '../store/loadEditorInput';

interface LoadedEditor {
  isLoading: boolean;
  /** Null while loading, and when the animation cannot be read. */
  editor: EditorStore | null;
}

/** Opens what `params` names, and keeps its draft up to date while the screen is mounted. */
export function useLoadedEditor(params: EditorParams): LoadedEditor {
  const stores = useStores();
  const [result, setResult] = useState<LoadedEditor>({
    isLoading: true,
    editor: null,
  });
  const { editor } = result;

  useEffect(() => {
    let isCurrent = true;
    loadEditorInput(stores, params).then(input => {
      if (isCurrent) {
        setResult({
          isLoading: false,
          editor: input && createEditorStore(input),
        });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [params, stores]);

  useEffect(() => {
    if (editor !== null) {
      return startDraftSync(editor, stores.draft);
    }
  }, [editor, stores]);

  return result;
}
