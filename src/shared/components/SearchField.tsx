import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('library.search.label')}
      isLabelHidden
      placeholder={t('library.search.label')}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      accessory={
        query === '' ? (
          <View style={styles.icon}>
            <Icon name="magnify" color={colors.mutedText} />
          </View>
        ) : (
          <IconButton
            label={t('library.search.clear')}
            icon="close-circle"
            color={colors.secondaryText}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // Over the input, so that a tap on the icon focuses it.
  icon: { position: 'absolute', right: spacing.md, pointerEvents: 'none' },
});
