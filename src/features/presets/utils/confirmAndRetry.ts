import type { TFunction } from 'i18next';
import type { PresetStep } from '../../../shared/types/preset';
import { createMastConfirmation } from '../../../shared/utils/describeCommand';
import { confirmDirections } from '../../../store/confirmDirections';
import type { Stores } from '../../../store/createStores';

/** The vehicle's state and position can have changed since Start, so a retry asks what the manual controls would. */
export async function confirmAndRetry(
  stores: Stores,
  t: TFunction,
  failedSteps: PresetStep[],
): Promise<void> {
  const stepContent = failedSteps.find(
    step => step.control === 'display',
  )?.content;
  const content = typeof stepContent === 'string' ? undefined : stepContent;
  const arrow = failedSteps.find(step => step.control === 'arrow')?.arrow;
  const mastMove = failedSteps.find(step => step.control === 'mast')?.action;
  const { requestConfirmation } = stores.feedback.getState();

  if (
    (content || arrow) &&
    !(await confirmDirections(stores, { content, arrow }))
  ) {
    return;
  }
  if (
    mastMove &&
    !(await requestConfirmation(createMastConfirmation(t, mastMove)))
  ) {
    return;
  }
  stores.presetRun.getState().retryFailedSteps();
}
