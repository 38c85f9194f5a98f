import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      {onBack && (
        <IconButton
          label={t('common.back')}
          icon="arrow-left"
          onPress={onBack}
          style={styles.backButton}
        />
      )}
      <View style={styles.titles}>
        <AppText
          variant={onBack ? 'heading' : 'title'}
          role="heading"
          numberOfLines={1}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  titles: { flex: 1 },
});
