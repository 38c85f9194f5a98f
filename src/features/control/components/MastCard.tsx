import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { colors, spacing } from '../../../shared/constants/theme';
import {
  getRaiseRefusalCode,
  type MastMove,
} from '../../../shared/types/status';
import { createMastConfirmation } from '../../../shared/utils/describeCommand';
import {
  describeMast,
  getMastColor,
} from '../../../shared/utils/describeStatus';
import { useAppStore } from '../../../store/useAppStore';
import { useSnapshot } from '../../../store/vehicleHooks';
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
  const pendingMove = useAppStore('mast', state => state.pendingMove);
  const unconfirmedMove = useAppStore('mast', state => state.unconfirmedMove);
  // With enlarged text, the icons would leave no room for the state.
  const hasIcons = useWindowDimensions().fontScale <= 1;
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
  const mayBeRising =
    mast.mastState === 'rising' || unconfirmedMove === 'raise';
  const mayBeLowering =
    mast.mastState === 'lowering' || unconfirmedMove === 'lower';

  async function moveMast(action: MastMove): Promise<void> {
    if (await requestConfirmation(createMastConfirmation(t, action))) {
      await sendCommand({ type: 'mast', payload: { action } });
    }
  }

  return (
    <Card style={styles.card}>
      <View accessible style={styles.state}>
        <AppText variant="label">{t('mast.title')}</AppText>
        <AppText variant="bodyStrong" color={getMastColor(mast)}>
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
          icon={hasIcons ? 'arrow-up-bold' : undefined}
          isDisabled={isDisabled || !canRaise}
          isPending={pendingMove === 'raise'}
          onPress={() => moveMast('raise')}
          style={styles.button}
        />
      )}
      {mayBeRising && !isDisabled ? (
        <StopButton style={styles.button} />
      ) : (
        <Button
          label={t('mast.lower.label')}
          icon={hasIcons ? 'arrow-down-bold' : undefined}
          isDisabled={isDisabled || !canLower}
          isPending={pendingMove === 'lower'}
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
