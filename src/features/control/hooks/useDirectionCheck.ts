import { useTranslation } from 'react-i18next';
import type { Arrow } from '../../../shared/types/status';
import { describeDirectionConflict } from '../../../shared/utils/describeStatus';
import {
  type Direction,
  hasDirectionConflict,
} from '../../../shared/utils/direction';
import { useAppStore } from '../../../store/useAppStore';

/** Resolves with whether to go ahead. It asks the user only when image and arrow would disagree. */
type ConfirmDirections = (
  contentDirection: Direction,
  arrow: Arrow,
) => Promise<boolean>;

export function useDirectionCheck(): ConfirmDirections {
  const { t } = useTranslation();
  const requestConfirmation = useAppStore(
    'feedback',
    state => state.requestConfirmation,
  );

  return async (contentDirection, arrow) =>
    !hasDirectionConflict(contentDirection, arrow) ||
    requestConfirmation({
      title: t('warnings.directionConflict'),
      message: describeDirectionConflict(t, arrow),
      confirmLabel: t('direction.sendAnyway'),
      isDestructive: true,
    });
}
