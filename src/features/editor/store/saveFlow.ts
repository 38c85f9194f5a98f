import type { TFunction } from 'i18next';
import type { Stores } from '../../../store/createStores';
import { FLASH_SAFE_DURATION_MS, hasRapidFlashing } from '../utils/flashCheck';
import { applyMinDuration } from '../utils/timeline';
import { selectContent, selectFrameIndex } from './editorSelectors';
import type { EditorStore } from './editorStore';

type Dependencies = Pick<Stores, 'draft' | 'feedback' | 'library' | 'session'>;

/** Asks what to do with a stamp that is not applied yet. Resolves with whether to continue saving. */
async function resolvePendingStamp(
  editor: EditorStore,
  { feedback }: Dependencies,
  t: TFunction,
): Promise<boolean> {
  const state = editor.getState();
  if (state.stamp === null) {
    return true;
  }
  const answer = await feedback.getState().showAlert({
    title: t(`editor.stamp.pendingTitle.${state.stamp.kind}`),
    message: t('editor.stamp.pendingMessage', {
      number: selectFrameIndex(state) + 1,
    }),
    buttons: [
      { value: 'cancel', label: t('common.cancel'), style: 'cancel' },
      { value: 'omit', label: t('editor.stamp.omit'), style: 'destructive' },
      { value: 'apply', label: t('editor.stamp.apply') },
    ],
  });
  if (answer === 'apply') {
    state.applyStamp();
  } else if (answer === 'omit') {
    state.setStamp(null);
  }
  return answer === 'apply' || answer === 'omit';
}

/** Offers a slower interval for rapid flashing. Resolves with whether to continue saving. */
async function resolveRapidFlashing(
  editor: EditorStore,
  { feedback }: Dependencies,
  t: TFunction,
): Promise<boolean> {
  const state = editor.getState();
  if (!hasRapidFlashing(selectContent(state))) {
    return true;
  }
  const durationMs = FLASH_SAFE_DURATION_MS;
  const answer = await feedback.getState().showAlert({
    title: t('editor.flash.title'),
    message: t('editor.flash.message', { durationMs }),
    buttons: [
      { value: 'cancel', label: t('common.cancel'), style: 'cancel' },
      { value: 'keep', label: t('editor.flash.keep') },
      { value: 'slowDown', label: t('editor.flash.slowDown', { durationMs }) },
    ],
  });
  if (answer === 'slowDown') {
    state.editTimeline(timeline => applyMinDuration(timeline, durationMs));
  }
  return answer === 'slowDown' || answer === 'keep';
}

/** Writes to the library without a confirmation, and shows the outcome. Resolves with whether it saved. */
export async function writeEditorContent(
  editor: EditorStore,
  { draft, feedback, library, session }: Dependencies,
): Promise<boolean> {
  // A native alert outlives an expired session. The draft keeps the work for the next sign-in.
  if (session.getState().session === null) {
    return false;
  }
  const { setSaveState } = editor.getState();
  const { announceSuccess, showToast } = feedback.getState();
  const content = selectContent(editor.getState());
  setSaveState('saving');
  const outcome = await library.getState().saveAnimation(content);
  if (outcome === 'saved') {
    await draft.getState().removeDraft(content.id);
    announceSuccess(t => t('editor.save.saved', { name: content.name }));
  } else if (outcome === 'duplicateName') {
    setSaveState('duplicateName');
  } else {
    setSaveState('idle');
    showToast('error', t => t(`editor.save.${outcome}`));
  }
  return outcome === 'saved';
}

/** Requests the confirmations that apply, then writes. Resolves with whether it saved. */
export async function saveEditorContent(
  editor: EditorStore,
  stores: Dependencies,
  t: TFunction,
): Promise<boolean> {
  const { setSaveState } = editor.getState();
  setSaveState('saving');
  const isConfirmed =
    (await resolvePendingStamp(editor, stores, t)) &&
    (await resolveRapidFlashing(editor, stores, t));
  if (!isConfirmed) {
    setSaveState('idle');
    return false;
  }
  return writeEditorContent(editor, stores);
}
