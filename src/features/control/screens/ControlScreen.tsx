import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { NoVehicleState } from '../../../shared/components/NoVehicleState';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { selectActiveController } from '../../../store/connectionStore';
import { useAppStore, useStores } from '../../../store/useAppStore';
import { VehicleControls } from '../components/VehicleControls';

export function ControlScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connection } = useStores();
  const controller = useAppStore('connection', selectActiveController);

  useFocusEffect(
    useCallback(
      () =>
        connection.subscribe(({ failure }) => {
          if (failure !== null) {
            navigation.navigate('Tabs', { screen: 'Vehicles' });
          }
        }),
      [connection, navigation],
    ),
  );

  return (
    <Screen>
      {controller === null ? (
        <>
          <ScreenHeader title={t('tabs.Control')} />
          <NoVehicleState message={t('control.noVehicle')} />
        </>
      ) : (
        <VehicleControls
          key={controller.serialNumber}
          controller={controller}
        />
      )}
    </Screen>
  );
}
