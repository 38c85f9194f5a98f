import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../shared/components/Button';
import { EqualColumns } from '../../../../shared/components/EqualColumns';
import { SearchField } from '../../../../shared/components/SearchField';
import { Sheet } from '../../../../shared/components/Sheet';
import { spacing } from '../../../../shared/constants/theme';
import type { DisplayContent } from '../../../../shared/types/animation';
import type { DisplaySize } from '../../../../shared/types/displaySize';
import { PickerGrid } from './PickerGrid';
import { QuickTextSheet } from './QuickTextSheet';

interface ContentPickerSheetProps {
  size: DisplaySize;
  onChoose: (content: DisplayContent) => void;
  /** Called with quick text, which is sent at once. */
  onSend: (content: DisplayContent) => void;
  onClose: () => void;
}

export function ContentPickerSheet({
  size,
  onChoose,
  onSend,
  onClose,
}: ContentPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [initialQuickText, setInitialQuickText] = useState<string | null>(null);

  if (initialQuickText !== null) {
    return (
      <QuickTextSheet
        size={size}
        initialText={initialQuickText}
        onSend={onSend}
        onClose={() => setInitialQuickText(null)}
      />
    );
  }

  return (
    <Sheet title={t('library.picker.title')} onClose={onClose} isFullHeight>
      <View style={styles.toolbar}>
        <EqualColumns>
          <SearchField query={query} onChange={setQuery} />
          <Button
            label={t('library.quickText.title')}
            icon="format-text"
            onPress={() => setInitialQuickText('')}
          />
        </EqualColumns>
      </View>
      <PickerGrid
        size={size}
        query={query}
        onChoose={onChoose}
        onUseQueryAsText={() => setInitialQuickText(query.toUpperCase())}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
