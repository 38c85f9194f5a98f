import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../shared/components/IconButton';
import { colors, radii, spacing } from '../../../shared/constants/theme';

const BUTTON_SIZE = 60;

/** The space that a list leaves below its last row, in dp, so that the row scrolls clear of the button. */
export const FLOATING_BUTTON_INSET = BUTTON_SIZE + spacing.lg;

interface FloatingAddButtonProps {
  onPress: () => void;
}

export function FloatingAddButton({
  onPress,
}: FloatingAddButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('library.newAnimation.title')}
      icon="plus"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    backgroundColor: colors.accentFill,
    borderRadius: radii.sheet,
    boxShadow: `0 4px 12px ${colors.backdrop}`,
  },
});
