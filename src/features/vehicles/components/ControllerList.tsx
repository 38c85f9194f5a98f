import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../shared/components/AppText';
import { EmptyState } from '../../../shared/components/EmptyState';
import { useAppStore } from '../../../store/useAppStore';
import { ControllerRow } from './ControllerRow';

interface ControllerListProps {
  onSelect: (deviceId: string) => void;
}

export function ControllerList({
  onSelect,
}: ControllerListProps): ReactElement {
  const { t } = useTranslation();
  const controllers = useAppStore('scan', state => state.controllers);
  const hasMinDurationElapsed = useAppStore(
    'scan',
    state => state.hasMinDurationElapsed,
  );
  const lastUsed = useAppStore('connection', state => state.lastUsedController);
  const isConnected = useAppStore(
    'connection',
    state => state.connectionState === 'connected',
  );
  const advertisedLastUsed = controllers.find(
    ({ deviceId }) => deviceId === lastUsed?.id,
  );
  const otherControllers = controllers.filter(
    controller => controller !== advertisedLastUsed,
  );

  return (
    <>
      {lastUsed !== null && (
        <>
          <AppText variant="label" role="heading">
            {t('vehicles.lastUsed')}
          </AppText>
          <ControllerRow
            controller={{
              deviceId: lastUsed.id,
              name: lastUsed.name,
              // A connection reports a new plate before the next advertisement does.
              linkedPlate: isConnected
                ? lastUsed.linkedPlate
                : (advertisedLastUsed?.linkedPlate ?? lastUsed.linkedPlate),
              rssi: advertisedLastUsed?.rssi ?? null,
            }}
            onPress={onSelect}
          />
        </>
      )}
      {otherControllers.length > 0 && (
        <AppText variant="label" role="heading">
          {t('vehicles.nearby')}
        </AppText>
      )}
      {otherControllers.map(controller => (
        <ControllerRow
          key={controller.deviceId}
          controller={controller}
          onPress={onSelect}
        />
      ))}
      {controllers.length === 0 && !isConnected && (
        <EmptyState
          icon="car-search"
          isLoading={!hasMinDurationElapsed}
          title={t(
            hasMinDurationElapsed ? 'vehicles.empty' : 'vehicles.searching',
          )}
        />
      )}
    </>
  );
}
