import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { IconButton } from '../../../shared/components/IconButton';
import { colors, spacing, touchTargets } from '../../../shared/constants/theme';
import { isStepActive, isStepFailed } from '../../../shared/types/preset';
import { useAppStore, useStores } from '../../../store/useAppStore';
import { confirmAndRetry } from '../utils/confirmAndRetry';
import { describeRunSteps } from '../utils/describePreset';
import { StepBadge } from './StepBadge';

/** How long a run without failures stays on screen. */
const DISMISS_DELAY_MS = 10_000;

interface PresetRunPanelProps {
  isDisabled: boolean;
}

export function PresetRunPanel({
  isDisabled,
}: PresetRunPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const { run, dismissRun } = useAppStore('presetRun', state => state);
  const stores = useStores();
  const steps = run?.steps ?? [];
  const failedSteps = steps.filter(isStepFailed);
  const isRunning = steps.some(isStepActive);
  const isComplete = run !== null && !isRunning && failedSteps.length === 0;

  useEffect(() => {
    if (isComplete) {
      const timer = setTimeout(dismissRun, DISMISS_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [dismissRun, isComplete]);

  if (run === null) {
    return null;
  }

  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.column}>
          <AppText variant="smallStrong" numberOfLines={1}>
            {t('presets.runTitle', { name: run.presetName })}
          </AppText>
          <View style={styles.badges}>
            {steps.map(step => (
              <StepBadge key={step.control} step={step} />
            ))}
          </View>
        </View>
        {!isRunning && !isComplete && (
          <IconButton
            label={t('presets.retry')}
            icon="refresh"
            isDisabled={isDisabled}
            onPress={() => confirmAndRetry(stores, t, failedSteps)}
            style={styles.retryButton}
          />
        )}
        {!isRunning && (
          <IconButton
            label={t('common.close')}
            icon="close"
            color={colors.secondaryText}
            onPress={dismissRun}
          />
        )}
      </View>
      {failedSteps.length > 0 && (
        <AppText variant="small" color={colors.errorText}>
          {describeRunSteps(t, failedSteps).join('\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    backgroundColor: colors.raised,
  },
  row: {
    minHeight: touchTargets.regular,
    flexDirection: 'row',
    alignItems: 'center',
  },
  retryButton: { backgroundColor: colors.accentFill },
  column: { flex: 1 },
  badges: { flexDirection: 'row', gap: spacing.md, marginTop: 2 },
});
