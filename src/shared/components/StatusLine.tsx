import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone, toneColors } from '../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_ICONS } from './Notice';

interface StatusLineProps {
  tone: Tone;
  text: string;
  icon?: IconName;
}

/** One line of small text behind an icon. Only a warning or an error colours the text. */
export function StatusLine({
  tone,
  text,
  icon = TONE_ICONS[tone],
}: StatusLineProps): ReactElement {
  const isProblem = tone === 'warning' || tone === 'error';
  return (
    <View aria-live="polite" style={styles.line}>
      <Icon name={icon} size={16} color={toneColors[tone]} />
      <AppText
        variant="small"
        color={isProblem ? toneColors[tone] : undefined}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
