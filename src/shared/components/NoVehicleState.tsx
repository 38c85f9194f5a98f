import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface NoVehicleStateProps {
  message: string;
}

export function NoVehicleState({ message }: NoVehicleStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="car-off"
      title={t('vehicles.noneConnected')}
      message={message}
    >
      <Button
        label={t('vehicles.choose')}
        icon="car-pickup"
        variant="primary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Vehicles' })}
      />
    </EmptyState>
  );
}
