import type { TFunction } from 'i18next';
import {
  isMastMoving,
  type Signals,
  type StatusSnapshot,
} from '../types/status';

export function describeMast(
  t: TFunction,
  {
    mastState,
    mastPositionPercent,
  }: Pick<StatusSnapshot, 'mastState' | 'mastPositionPercent'>,
): string {
  if (mastState === 'up' && mastPositionPercent < 100) {
    return t('mast.states.partlyRaised');
  }
  const stateText = t(`mast.states.${mastState}`);
  return isMastMoving(mastState)
    ? `${stateText} ${mastPositionPercent}%`
    : stateText;
}

export function describeSignals(
  t: TFunction,
  { amber, arrow }: Signals,
): string {
  return amber
    ? t(`signals.withAmber.${arrow}`)
    : t(`signals.withoutAmber.${arrow}`);
}

export function describeDirectionConflict(
  t: TFunction,
  arrow: Signals['arrow'],
): string {
  return t(
    arrow === 'left'
      ? 'direction.imageRightArrowLeft'
      : 'direction.imageLeftArrowRight',
  );
}
