import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDisplayedDirection,
  useSnapshot,
} from '../../../store/vehicleHooks';
import { listWarnings } from '../utils/warnings';
import { WarningBanner } from './WarningBanner';

export function WarningList(): ReactElement {
  const { t } = useTranslation();
  const contentDirection = useDisplayedDirection();
  const warnings = useSnapshot(snapshot =>
    listWarnings(snapshot, contentDirection),
  );
  return (
    <>
      {warnings.map(warning => (
        <WarningBanner key={warning} text={t(`warnings.${warning}`)} />
      ))}
    </>
  );
}
