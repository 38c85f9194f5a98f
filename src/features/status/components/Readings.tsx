import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ValueRow } from '../../../shared/components/ListRow';
import { PlateBadge } from '../../../shared/components/PlateBadge';
import { RowListCard } from '../../../shared/components/RowList';
import { PART_ICONS } from '../../../shared/constants/icons';
import { colors } from '../../../shared/constants/theme';
import {
  type Controller,
  getDisplaySize,
} from '../../../shared/types/controller';
import {
  describeMast,
  describeSignals,
  getMastColor,
} from '../../../shared/utils/describeStatus';
import { formatDecimal } from '../../../shared/utils/format';
import { useAppStore } from '../../../store/useAppStore';
import { useSnapshot } from '../../../store/vehicleHooks';
import { DisplaySummaryCard } from './DisplaySummaryCard';

interface ReadingsProps {
  controller: Controller;
}

function getBrakeState(
  parkingBrake: boolean | null,
): 'unknown' | 'set' | 'off' {
  if (parkingBrake === null) {
    return 'unknown';
  }
  return parkingBrake ? 'set' : 'off';
}

export function Readings({ controller }: ReadingsProps): ReactElement {
  const { t } = useTranslation();
  const language = useAppStore('settings', state => state.language);
  const signals = useSnapshot(snapshot => snapshot.signals);
  const readings = useSnapshot(snapshot => ({
    // In tenths, so that a change of a few millivolts causes no render.
    batteryVolts: Math.round(snapshot.batteryVolts * 10) / 10,
    isBatteryLow: snapshot.isBatteryLow,
    mastState: snapshot.mastState,
    mastPositionPercent: snapshot.mastPositionPercent,
    brakeState: getBrakeState(snapshot.parkingBrake),
    incidentStatus: snapshot.incidentStatus,
    linkedPlate: snapshot.linkedPlate,
    gpsFix: snapshot.gpsFix,
  }));
  const volts = formatDecimal(readings.batteryVolts, language);

  return (
    <>
      <DisplaySummaryCard size={getDisplaySize(controller)} />
      <RowListCard>
        <ValueRow
          icon="car-battery"
          label={t('status.battery')}
          value={t(readings.isBatteryLow ? 'status.lowVolts' : 'status.volts', {
            volts,
          })}
          valueColor={readings.isBatteryLow ? colors.errorText : colors.success}
        />
        <ValueRow
          icon={PART_ICONS.mast}
          label={t('mast.title')}
          value={describeMast(t, readings)}
          valueColor={getMastColor(readings)}
        />
        <ValueRow
          icon="car-brake-parking"
          label={t('status.parkingBrake')}
          value={t(`status.brakeStates.${readings.brakeState}`)}
        />
        <ValueRow
          icon={PART_ICONS.signal}
          label={t('signals.title')}
          value={describeSignals(t, signals)}
          valueColor={
            signals.amber || signals.arrow !== 'none'
              ? colors.warning
              : colors.text
          }
        />
        <ValueRow
          icon={PART_ICONS.incident}
          label={t('incident.title')}
          value={t(`incident.statuses.${readings.incidentStatus}`)}
        />
      </RowListCard>
      <RowListCard>
        <ValueRow
          icon={PART_ICONS.plate}
          label={t('plate.title')}
          value={readings.linkedPlate}
        >
          <PlateBadge plate={readings.linkedPlate} />
        </ValueRow>
        <ValueRow
          icon="crosshairs-gps"
          label={t('status.gps')}
          value={t(readings.gpsFix ? 'status.gpsFix' : 'status.noGpsFix')}
          valueColor={readings.gpsFix ? colors.success : colors.warning}
        />
        <ValueRow
          icon="chip"
          label={t('status.firmware')}
          value={controller.firmware}
        />
      </RowListCard>
    </>
  );
}
