import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/Notice';
import type { Preset } from '../../../shared/types/preset';
import { getRaiseRefusalCode } from '../../../shared/types/status';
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
}

/** The questions that the manual controls would ask, and the steps that will not run. */
export function PresetNotices({
  preset,
  content,
  problem,
}: PresetNoticesProps): ReactElement {
  const { t } = useTranslation();
  const catalogue = useAppStore('catalogue', state => state.catalogue);
  const displayedContent = useDisplayedContent();
  const finalArrow = useSnapshot(
    snapshot => preset.arrow ?? snapshot.signals.arrow,
  );
  const mastRefusalCode = useSnapshot(snapshot =>
    preset.mast === 'raise' ? getRaiseRefusalCode(snapshot) : null,
  );

  const finalContent =
    typeof content === 'string' ? null : (content ?? displayedContent);
  const isContentMissing = problem === 'deleted' || problem === 'otherSize';
  const isRaiseBlocked =
    preset.mast === 'raise' && (isContentMissing || mastRefusalCode !== null);

  return (
    <>
      {isContentMissing && (
        <Notice
          tone="error"
          title={t(`presets.contentProblems.${problem}`, {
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
          message={t(`reasons.${mastRefusalCode}`)}
        />
      )}
      {preset.mast !== null && !isRaiseBlocked && (
        <Notice
          tone="warning"
          title={t(`mast.${preset.mast}.question`)}
          message={t(`mast.${preset.mast}.caution`)}
        />
      )}
    </>
  );
}
