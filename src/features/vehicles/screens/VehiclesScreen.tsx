import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { Screen, ScreenContent } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { colors } from '../../../shared/constants/theme';
import { useAppStore, useStores } from '../../../store/useAppStore';
import { ConnectionFailureNotice } from '../components/ConnectionFailureNotice';
import { ControllerList } from '../components/ControllerList';
import { ScanError } from '../components/ScanError';

export function VehiclesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { connection, scan } = useStores();
  const scanErrorCode = useAppStore('scan', state => state.errorCode);
  const runUnlessMoving = useAppStore('mast', state => state.runUnlessMoving);
  const failure = useAppStore('connection', state => state.failure);
  const linkState = useAppStore('connection', state => state.connectionState);
  const connectionState =
    linkState === 'disconnected' && scanErrorCode === null
      ? 'scanning'
      : linkState;

  const openControl = useCallback(
    () => navigation.navigate('Tabs', { screen: 'Control' }),
    [navigation],
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = scan.getState().startScan();
      return () => subscription.unsubscribe();
    }, [scan]),
  );

  useFocusEffect(
    useCallback(
      () =>
        connection.subscribe((state, previousState) => {
          if (
            previousState.connectionState === 'connecting' &&
            state.connectionState === 'connected'
          ) {
            openControl();
          }
        }),
      [connection, openControl],
    ),
  );

  function selectController(deviceId: string): void {
    if (
      connection.getState().deviceId === deviceId &&
      linkState === 'connected'
    ) {
      openControl();
    } else {
      runUnlessMoving(() => connection.getState().connect(deviceId));
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('tabs.Vehicles')}
        subtitle={t(`connection.states.${connectionState}`)}
      >
        {connectionState === 'scanning' && (
          <Icon name="bluetooth-audio" size={28} color={colors.warning} />
        )}
        {connectionState === 'connected' && (
          <Button
            label={t('vehicles.disconnect')}
            variant="text"
            onPress={() => runUnlessMoving(connection.getState().disconnect)}
          />
        )}
      </ScreenHeader>
      <ScreenContent>
        {scanErrorCode === null ? (
          <ControllerList onSelect={selectController} />
        ) : (
          <ScanError errorCode={scanErrorCode} />
        )}
      </ScreenContent>
      {failure !== null && scanErrorCode === null && (
        <ConnectionFailureNotice failure={failure} />
      )}
    </Screen>
  );
}
