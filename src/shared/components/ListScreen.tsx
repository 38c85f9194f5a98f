import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ListScreenProps<Item> extends FlatListProps<Item> {
  title: string;
  subtitle?: string;
}

/** A screen above the tabs, with a back button and one virtualised list. */
export function ListScreen<Item>({
  title,
  subtitle,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={subtitle}
        onBack={navigation.goBack}
      />
      <FlatList
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom + spacing.lg },
        ]}
        {...listProps}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
});
