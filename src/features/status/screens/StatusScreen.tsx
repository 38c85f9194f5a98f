import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { NoVehicleState } from '../../../shared/components/NoVehicleState';
import { Screen, ScreenContent } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { colors } from '../../../shared/constants/theme';
import { useAppStore } from '../../../store/useAppStore';
import { Readings } from '../components/Readings';
import { StatusHeader } from '../components/StatusHeader';

export function StatusScreen(): ReactElement {
  const { t } = useTranslation();
  const controller = useAppStore(
    'connection',
    state => state.lastUsedController,
  );
  const snapshotControllerId = useAppStore(
    'status',
    state => state.snapshot?.controllerId,
  );
  const refreshStatus = useAppStore('status', state => state.refreshStatus);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshStatus();
    setIsRefreshing(false);
  }

  if (controller === null || controller.serialNumber !== snapshotControllerId) {
    return (
      <Screen>
        <ScreenHeader title={t('tabs.Status')} />
        <NoVehicleState message={t('status.noVehicle')} />
      </Screen>
    );
  }

  return (
    <Screen>
      <StatusHeader />
      <ScreenContent
        testID="statusReadings"
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.accentText}
          />
        }
      >
        <Readings controller={controller} />
      </ScreenContent>
    </Screen>
  );
}
