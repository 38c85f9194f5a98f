import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import type { Preset } from '../../../shared/types/preset';
import { describeReason } from '../../../shared/utils/describeCommand';
import { describeDirectionConflict } from '../../../shared/utils/describeStatus';
import {
  findContentDirection,
  hasDirectionConflict,
} from '../../../shared/utils/direction';
import { useAppStore } from '../../../store/useAppStore';
import { useDisplayedContent, useSnapshot } from '../../../store/vehicleHooks';
import type { PresetContentState } from '../hooks/usePresetContent';
import { describeDisplaySetting } from '../utils/describePreset';

interface PresetNoticesProps extends PresetContentState {
  preset: Preset;
  /** Null when the preset has no mast step, or that step will not run. */
  mastMove: Preset['mast'];
  mastRefusalCode: string | null;
}

/** The confirmations that the manual controls would request, and the steps that will not run. */
export function PresetNotices({
  preset,
  content,
  unavailableReason,
  mastMove,
  mastRefusalCode,
}: PresetNoticesProps): ReactElement {
  const { t } = useTranslation();
  const catalogue = useAppStore('catalogue', state => state.catalogue);
  const displayedContent = useDisplayedContent();
  const finalArrow = useSnapshot(
    snapshot => preset.arrow ?? snapshot.signals.arrow,
  );

  const finalContent =
    typeof content === 'string' ? null : (content ?? displayedContent);
  const isContentMissing =
    unavailableReason === 'deleted' || unavailableReason === 'otherSize';

  return (
    <>
      {isContentMissing && (
        <Notice
          tone="error"
          title={t(`presets.contentProblems.${unavailableReason}`, {
            name: describeDisplaySetting(t, preset.display),
          })}
          message={t('presets.contentProblems.consequence')}
        />
      )}
      {hasDirectionConflict(
        findContentDirection(catalogue, finalContent),
        finalArrow,
      ) && (
        <Notice
          tone="error"
          title={t('warnings.directionConflict')}
          message={describeDirectionConflict(t, finalArrow)}
        />
      )}
      {mastRefusalCode !== null && (
        <Notice
          tone="warning"
          title={t('presets.mastBlocked')}
          message={describeReason(t, mastRefusalCode)}
        />
      )}
      {mastMove !== null && (
        <Notice
          tone="warning"
          title={t(`mast.${mastMove}.question`)}
          message={t(`mast.${mastMove}.caution`)}
        />
      )}
    </>
  );
}
