import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { PlateBadge } from '../../../shared/components/PlateBadge';
import { spacing } from '../../../shared/constants/theme';
import { selectActiveController } from '../../../store/connectionStore';
import { useAppStore } from '../../../store/useAppStore';
import { PlateForm } from './PlateForm';

export function LinkedPlateCard(): ReactElement {
  const { t } = useTranslation();
  const controller = useAppStore('connection', selectActiveController);

  return (
    <Card title={t('plate.title')}>
      {controller === null ? (
        <AppText variant="small">{t('plate.noVehicle')}</AppText>
      ) : (
        <>
          <View style={styles.row}>
            <AppText style={styles.name}>{controller.name}</AppText>
            <PlateBadge plate={controller.linkedPlate} />
          </View>
          <PlateForm />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
