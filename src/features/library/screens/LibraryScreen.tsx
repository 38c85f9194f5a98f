import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { SearchField } from '../../../shared/components/SearchField';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { SelectField } from '../../../shared/components/SelectField';
import { spacing } from '../../../shared/constants/theme';
import type { ContentSummary } from '../../../shared/types/animation';
import {
  DISPLAY_SIZES,
  type DisplaySize,
  formatSize,
} from '../../../shared/types/displaySize';
import { ActionMenuSheet } from '../components/ActionMenuSheet';
import { FloatingAddButton } from '../components/FloatingAddButton';
import { NewAnimationSheet } from '../components/NewAnimationSheet';
import { OwnAnimationGrid } from '../components/OwnAnimationGrid';
import { RenameSheet } from '../components/RenameSheet';
import { SystemImageGrid } from '../components/SystemImageGrid';
import { SystemImageSheet } from '../components/SystemImageSheet';
import { useLastUsedSize } from '../hooks/useLastUsedSize';
import { useLibraryFilter } from '../hooks/useLibraryFilter';
import { findDisplaySize, SIZE_OPTIONS } from '../utils/sizeOptions';

const ALL_SIZES_VALUE = 'all';

type ActiveSheet =
  | { type: 'new' }
  | { type: 'menu' | 'preview' | 'rename'; summary: ContentSummary };

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastUsedSize = useLastUsedSize();
  const { filter, updateFilter } = useLibraryFilter();
  const [sheet, setSheet] = useState<ActiveSheet | null>(null);

  function closeSheet(): void {
    setSheet(null);
  }

  function openNewAnimationSheet(): void {
    setSheet({ type: 'new' });
  }

  function openContent(summary: ContentSummary): void {
    Keyboard.dismiss();
    if (summary.isSystem) {
      setSheet({ type: 'preview', summary });
    } else {
      navigation.navigate('Editor', {
        source: 'library',
        animationId: summary.id,
      });
    }
  }

  function openMenu(summary: ContentSummary): void {
    Keyboard.dismiss();
    setSheet({ type: 'menu', summary });
  }

  function createAnimation(name: string, size: DisplaySize): void {
    closeSheet();
    navigation.navigate('Editor', { source: 'new', name, size });
  }

  const gridProps = {
    filter,
    updateFilter,
    onPress: openContent,
    onLongPress: openMenu,
  };

  return (
    <Screen>
      <ScreenHeader title={t('library.title')}>
        <SelectField
          label={t('library.sizeFilter.label')}
          variant="button"
          options={[
            { value: ALL_SIZES_VALUE, label: t('library.sizeFilter.all') },
            ...SIZE_OPTIONS,
          ]}
          value={filter.size ? formatSize(filter.size) : ALL_SIZES_VALUE}
          onChange={value => updateFilter({ size: findDisplaySize(value) })}
        />
      </ScreenHeader>
      <View style={styles.controls}>
        <SegmentedControl
          options={[
            { value: 'own', label: t('library.segments.own') },
            { value: 'system', label: t('library.segments.system') },
          ]}
          value={filter.segment}
          onChange={segment => updateFilter({ segment })}
        />
        <SearchField
          query={filter.query}
          onChange={query => updateFilter({ query })}
        />
      </View>
      {filter.segment === 'own' ? (
        <OwnAnimationGrid {...gridProps} onCreate={openNewAnimationSheet} />
      ) : (
        <SystemImageGrid {...gridProps} />
      )}
      <FloatingAddButton onPress={openNewAnimationSheet} />
      {sheet?.type === 'new' && (
        <NewAnimationSheet
          defaultSize={filter.size ?? lastUsedSize ?? DISPLAY_SIZES[0]}
          onCreate={createAnimation}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'menu' && (
        <ActionMenuSheet
          summary={sheet.summary}
          onRename={() => setSheet({ ...sheet, type: 'rename' })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'rename' && (
        <RenameSheet summary={sheet.summary} onClose={closeSheet} />
      )}
      {sheet?.type === 'preview' && (
        <SystemImageSheet summary={sheet.summary} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
