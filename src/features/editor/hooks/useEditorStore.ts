import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { EditorState, EditorStore } from '../store/editorStore';

export const EditorContext = createContext<EditorStore | null>(null);

/** For event handlers that read the latest state without subscribing to it. */
export function useEditor(): EditorStore {
  const editor = useContext(EditorContext);
  if (editor === null) {
    throw new Error('useEditor requires an EditorContext ancestor');
  }
  return editor;
}

/** Re-renders the component when the selected value changes. */
export function useEditorStore<Value>(
  selectValue: (state: EditorState) => Value,
): Value {
  return useStore(useEditor(), selectValue);
}
