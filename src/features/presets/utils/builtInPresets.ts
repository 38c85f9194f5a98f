import type { IncidentStatus } from '@wegbaken/contracts/api';
import type { TFunction } from 'i18next';
import type { IconName } from '../../../shared/components/Icon';
import type { Preset } from '../../../shared/types/preset';

const SCENES = [
  { imageId: 'accident', icon: 'alert', arrow: null },
  { imageId: 'pass-left', icon: 'arrow-bottom-left-thick', arrow: 'left' },
  { imageId: 'pass-right', icon: 'arrow-bottom-right-thick', arrow: 'right' },
  { imageId: 'breakdown', icon: 'car-wrench', arrow: null },
  { imageId: 'queue', icon: 'car-multiple', arrow: null },
] as const;

export interface BuiltInPreset extends Preset {
  icon: IconName;
}

export interface IncidentStatuses {
  vehicleStatus: IncidentStatus;
  /** What the incident system has, or will have once the queue is sent. */
  reportedStatus: IncidentStatus | undefined;
}

function isIncidentOpen(status: IncidentStatus | undefined): boolean {
  return status === 'onScene' || status === 'working';
}

export function createBuiltInPresets(
  t: TFunction,
  { vehicleStatus, reportedStatus }: IncidentStatuses,
): BuiltInPreset[] {
  const packUpPreset: BuiltInPreset = {
    id: 'pack-up',
    name: t('presets.builtIn.pack-up'),
    icon: 'arrow-collapse-down',
    // The vehicle still has to rejoin traffic.
    amber: null,
    display: 'blank',
    arrow: 'none',
    mast: 'lower',
    incidentStatus:
      isIncidentOpen(vehicleStatus) || isIncidentOpen(reportedStatus)
        ? 'cleared'
        : null,
  };

  const scenePresets = SCENES.map(({ imageId, icon, arrow }): BuiltInPreset => {
    const name = t(`presets.builtIn.${imageId}`);
    return {
      id: imageId,
      name,
      icon,
      amber: 'on',
      display: { id: imageId, name, isSystem: true },
      arrow,
      mast: 'raise',
      incidentStatus:
        vehicleStatus === 'working' || reportedStatus === 'working'
          ? 'working'
          : 'onScene',
    };
  });

  return [packUpPreset, ...scenePresets];
}
