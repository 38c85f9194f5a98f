import type { IconName } from '../components/Icon';

/** Each part of the vehicle has the same icon on every screen. */
export const PART_ICONS = {
  mast: 'arrow-expand-vertical',
  display: 'monitor',
  signal: 'alarm-light',
  amber: 'alarm-light',
  arrow: 'arrow-left-right-bold',
  incident: 'map-marker-alert',
  plate: 'card-text-outline',
} as const satisfies Record<string, IconName>;
