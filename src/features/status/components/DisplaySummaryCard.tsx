import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { DisplayPreview } from '../../../shared/components/DisplayPreview';
import { colors, spacing } from '../../../shared/constants/theme';
import {
  type DisplaySize,
  formatSize,
} from '../../../shared/types/displaySize';
import { useDisplayedContent } from '../../../store/vehicleHooks';

interface DisplaySummaryCardProps {
  size: DisplaySize;
}

export function DisplaySummaryCard({
  size,
}: DisplaySummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const content = useDisplayedContent();
  const details = [
    t(content === null ? 'common.off' : 'common.on'),
    formatSize(size),
    content?.frames && t('common.frameCount', { count: content.frames.length }),
  ];

  return (
    <Card style={styles.card}>
      <DisplayPreview size={size} content={content} />
      <View accessible style={styles.texts}>
        <AppText variant="label">{t('display.title')}</AppText>
        <AppText variant="heading" numberOfLines={3}>
          {content?.name ?? t('display.blankState')}
        </AppText>
        <AppText variant="small">{details.filter(Boolean).join(' · ')}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    backgroundColor: colors.raised,
  },
  texts: { flex: 1, gap: spacing.xs },
});
