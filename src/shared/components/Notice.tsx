import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone, toneColors } from '../constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
}

export function Notice({ tone, title, message }: NoticeProps): ReactElement {
  const color = toneColors[tone];
  return (
    <Card style={[styles.card, { borderColor: color }]}>
      <Icon name={TONE_ICONS[tone]} color={color} />
      <View accessible role="alert" aria-live="polite" style={styles.texts}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {message !== undefined && <AppText variant="small">{message}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
