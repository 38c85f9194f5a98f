import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { PART_ICONS } from '../../../shared/constants/icons';
import { colors } from '../../../shared/constants/theme';
import type { RunStep, StepOutcome } from '../../../shared/types/preset';
import { describeRunSteps } from '../utils/describePreset';

const RESULT_ICONS: Record<
  StepOutcome['result'],
  { name: IconName; color: string }
> = {
  waiting: { name: 'clock-outline', color: colors.mutedText },
  running: { name: 'progress-upload', color: colors.accentText },
  ok: { name: 'check-circle', color: colors.success },
  refused: { name: 'close-circle', color: colors.errorText },
  timeout: { name: 'close-circle', color: colors.errorText },
  notRun: { name: 'minus-circle', color: colors.errorText },
  overridden: { name: 'hand-back-right', color: colors.mutedText },
};

interface StepBadgeProps {
  step: RunStep;
}

export function StepBadge({ step }: StepBadgeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={describeRunSteps(t, [step])[0]}
      style={styles.badge}
    >
      <Icon
        name={PART_ICONS[step.control]}
        size={20}
        color={colors.secondaryText}
      />
      <Icon {...RESULT_ICONS[step.outcome.result]} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
