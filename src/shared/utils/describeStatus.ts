import type { TFunction } from 'i18next';
import { colors } from '../constants/theme';
import {
  isMastMoving,
  type MastState,
  type Signals,
  type StatusSnapshot,
} from '../types/status';

const MAST_COLORS: Record<MastState, string> = {
  down: colors.text,
  rising: colors.warning,
  up: colors.success,
  lowering: colors.warning,
  fault: colors.errorText,
};

type MastStatus = Pick<StatusSnapshot, 'mastState' | 'mastPositionPercent'>;

function isPartlyRaised({
  mastState,
  mastPositionPercent,
}: MastStatus): boolean {
  return mastState === 'up' && mastPositionPercent < 100;
}

export function getMastColor(mast: MastStatus): string {
  return isPartlyRaised(mast) ? colors.warning : MAST_COLORS[mast.mastState];
}

export function describeMast(t: TFunction, mast: MastStatus): string {
  const stateText = t(
    `mast.states.${isPartlyRaised(mast) ? 'partlyRaised' : mast.mastState}`,
  );
  return isMastMoving(mast.mastState)
    ? `${stateText} ${mast.mastPositionPercent}%`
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
