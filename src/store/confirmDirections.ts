import type { DisplayContent } from '../shared/types/animation';
import type { Arrow } from '../shared/types/status';
import { describeDirectionConflict } from '../shared/utils/describeStatus';
import {
  findContentDirection,
  hasDirectionConflict,
} from '../shared/utils/direction';
import type { Stores } from './createStores';

/** What is about to be sent. An absent field stays as it is, or as an unanswered command will set it. */
interface DirectionChange {
  content?: DisplayContent;
  arrow?: Arrow;
}

/** Resolves with whether to send `change`. It asks for confirmation only when image and arrow would conflict. */
export async function confirmDirections(
  { catalogue, command, display, feedback, settings, status }: Stores,
  change: DirectionChange,
): Promise<boolean> {
  const { snapshot } = status.getState();
  const { framesByContentHash, uploadingContent } = display.getState();
  const displayedContent = {
    id: snapshot?.displayContentId ?? '',
    frames: framesByContentHash.get(snapshot?.contentHash ?? '') ?? null,
  };
  const pendingArrow = command
    .getState()
    .pendingCommands.flatMap(({ type, payload }) =>
      type === 'signal' ? (payload.arrow ?? []) : [],
    )
    .at(-1);

  const content = change.content ?? uploadingContent ?? displayedContent;
  const arrow =
    change.arrow ?? pendingArrow ?? snapshot?.signals.arrow ?? 'none';
  if (
    !hasDirectionConflict(
      findContentDirection(catalogue.getState().catalogue, content),
      arrow,
    )
  ) {
    return true;
  }

  const { t } = settings.getState().i18n;
  return feedback.getState().requestConfirmation({
    title: t('warnings.directionConflict'),
    message: describeDirectionConflict(t, arrow),
    confirmLabel: t('direction.sendAnyway'),
    isDestructive: true,
  });
}
