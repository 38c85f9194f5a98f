import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../../store/useAppStore';
import { selectHasUnsavedChanges } from '../store/editorSelectors';
import { saveEditorContent, writeEditorContent } from '../store/saveFlow';
import { useEditor, useEditorStore } from './useEditorStore';

export const OPEN_LIBRARY_ACTION = StackActions.popTo('Tabs', {
  screen: 'Library',
});

interface SaveActions {
  saveAndExit(): Promise<void>;
  /** Completes a save that was refused for a duplicate name. */
  renameAndExit(name: string): Promise<void>;
}

/** Asks Discard or Save on every way back. A successful save opens Library. */
export function useEditorExit(): SaveActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const editor = useEditor();
  const hasUnsavedChanges = useEditorStore(selectHasUnsavedChanges);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  async function saveAndExit(): Promise<void> {
    if (await saveEditorContent(editor, stores, t)) {
      setExitAction(OPEN_LIBRARY_ACTION);
    }
  }

  async function renameAndExit(name: string): Promise<void> {
    editor.getState().setName(name);
    if (await writeEditorContent(editor, stores)) {
      setExitAction(OPEN_LIBRARY_ACTION);
    }
  }

  async function confirmExit(action: NavigationAction): Promise<void> {
    const { animationId, name } = editor.getState();
    const answer = await stores.feedback.getState().showAlert({
      title: t('editor.leave.title'),
      message: t('editor.leave.message', { name }),
      buttons: [
        { value: 'cancel', label: t('common.cancel'), style: 'cancel' },
        { value: 'discard', label: t('common.discard'), style: 'destructive' },
        { value: 'save', label: t('common.save') },
      ],
    });
    if (answer === 'save') {
      await saveAndExit();
    } else if (answer === 'discard') {
      stores.draft.getState().removeDraft(animationId);
      setExitAction(action);
    }
  }

  // Session expiry removes the route without a navigation action, so this does not block it.
  usePreventRemove(hasUnsavedChanges && exitAction === null, ({ data }) => {
    if (editor.getState().saveState !== 'saving') {
      confirmExit(data.action);
    }
  });

  // Dispatching after the render lets `usePreventRemove` see `exitAction` first.
  useEffect(() => {
    if (exitAction !== null) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  return { saveAndExit, renameAndExit };
}
