import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { colors, mastColors, spacing } from '../../../shared/constants/theme';
import { getRaiseRefusalCode } from '../../../shared/types/status';
import { createMastConfirmation } from '../../../shared/utils/describeCommand';
import { describeMast } from '../../../shared/utils/describeStatus';
import { useAppStore } from '../../../store/useAppStore';
import { useSnapshot } from '../../../store/vehicleHooks';
import { usePendingMastAction } from '../hooks/usePendingMastAction';
import { StopButton } from './StopButton';

interface MastCardProps {
  isDisabled: boolean;
}

export function MastCard({ isDisabled }: MastCardProps): ReactElement {
  const { t } = useTranslation();
  const mast = useSnapshot(
    ({ mastState, mastPositionPercent, parkingBrake }) => ({
      mastState,
      mastPositionPercent,
      parkingBrake,
    }),
  );
  const pendingAction = usePendingMastAction();
  const sendCommand = useAppStore('command', state => state.sendCommand);
  const requestConfirmation = useAppStore(
    'feedback',
    state => state.requestConfirmation,
  );

  const isFullyRaised =
    mast.mastState === 'up' && mast.mastPositionPercent === 100;
  const canRaise =
    !isFullyRaised &&
    mast.mastState !== 'rising' &&
    getRaiseRefusalCode(mast) === null;
  const canLower = mast.mastState !== 'down' && mast.mastState !== 'lowering';
  // A move whose acknowledgement is still on its way can already have started.
  const mayBeRising = mast.mastState === 'rising' || pendingAction === 'raise';
  const mayBeLowering =
    mast.mastState === 'lowering' || pendingAction === 'lower';

  async function moveMast(action: 'raise' | 'lower'): Promise<void> {
    if (await requestConfirmation(createMastConfirmation(t, action))) {
      await sendCommand({ type: 'mast', payload: { action } });
    }
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.state}>
        <AppText variant="label">{t('mast.title')}</AppText>
        <AppText variant="bodyStrong" color={mastColors[mast.mastState]}>
          {describeMast(t, mast)}
        </AppText>
        {mast.parkingBrake === false && (
          <AppText variant="tiny" color={colors.warning}>
            {t('mast.brakeOff')}
          </AppText>
        )}
      </View>
      {mayBeLowering && !isDisabled ? (
        <StopButton style={styles.button} />
      ) : (
        <Button
          label={t('mast.raise.label')}
          icon="arrow-up-bold"
          isDisabled={isDisabled || !canRaise}
          isPending={pendingAction === 'raise'}
          onPress={() => moveMast('raise')}
          style={styles.button}
        />
      )}
      {mayBeRising && !isDisabled ? (
        <StopButton style={styles.button} />
      ) : (
        <Button
          label={t('mast.lower.label')}
          icon="arrow-down-bold"
          isDisabled={isDisabled || !canLower}
          isPending={pendingAction === 'lower'}
          onPress={() => moveMast('lower')}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 70,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingVertical: 0,
  },
  state: { flex: 1 },
  button: { minWidth: 100, paddingHorizontal: spacing.xs },
});
