import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { findContentDirection } from '../../../shared/utils/direction';
import { useAppStore } from '../../../store/useAppStore';
import { useDisplayedContent, useSnapshot } from '../../../store/vehicleHooks';
import { listWarnings } from '../utils/warnings';
import { WarningBanner } from './WarningBanner';

function AnnouncedWarning({ text }: { text: string }): ReactElement {
  const announceText = useAppStore('device', state => state.announceText);
  useEffect(() => announceText(text), [announceText, text]);
  return <WarningBanner text={text} />;
}

export function WarningList(): ReactElement {
  const { t } = useTranslation();
  const catalogue = useAppStore('catalogue', state => state.catalogue);
  const contentDirection = findContentDirection(
    catalogue,
    useDisplayedContent(),
  );
  const warnings = useSnapshot(snapshot =>
    listWarnings(snapshot, contentDirection),
  );
  return (
    <>
      {warnings.map(warning => (
        <AnnouncedWarning key={warning} text={t(`warnings.${warning}`)} />
      ))}
    </>
  );
}
