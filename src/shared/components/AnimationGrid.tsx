import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import type { ContentSummary } from '../types/animation';
import { formatSize } from '../types/displaySize';
import { AnimationCell, type AnimationCellHandlers } from './AnimationCell';
import { AppText } from './AppText';

const CELL_GAP = spacing.md;
const MIN_CELL_WIDTH = 160;
const MIN_COLUMN_COUNT = 2;
/** In dp, until the first layout, so that cells appear in the first frame. */
const INITIAL_GRID_WIDTH = 360;
/** In viewport heights. The default of 21 keeps about 170 SVG views mounted. */
const WINDOW_SIZE = 7;

export interface GridSection {
  key: string;
  title?: string;
  summaries: readonly ContentSummary[];
  footer?: ReactElement;
}

interface GridProps extends AnimationCellHandlers {
  emptyState: ReactElement;
  /** Scrolls with the cells. */
  header?: ReactElement;
  /** Extra space below the last row, in dp, for a floating button. */
  bottomInset?: number;
}

interface SectionedAnimationGridProps extends GridProps {
  /** A section without summaries is left out. */
  sections: readonly GridSection[];
}

interface AnimationGridProps extends GridProps {
  summaries: readonly ContentSummary[];
}

function getCellKey(summary: ContentSummary): string {
  return `${summary.id}/${formatSize(summary)}`;
}

function splitRows(
  summaries: readonly ContentSummary[],
  columnCount: number,
): ContentSummary[][] {
  return Array.from(
    { length: Math.ceil(summaries.length / columnCount) },
    (_, rowIndex) =>
      summaries.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** A virtualised grid of thumbnails that fills its parent. */
export function SectionedAnimationGrid({
  sections,
  emptyState,
  header,
  bottomInset = 0,
  ...cellHandlers
}: SectionedAnimationGridProps): ReactElement {
  const [gridWidth, setGridWidth] = useState(INITIAL_GRID_WIDTH);
  const rowWidth = gridWidth - 2 * spacing.lg + CELL_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(rowWidth / (MIN_CELL_WIDTH + CELL_GAP)),
  );
  const listSections = sections
    .filter(({ summaries }) => summaries.length > 0)
    .map(section => ({
      ...section,
      data: splitRows(section.summaries, columnCount),
    }));

  const firstSummary = listSections.at(0)?.summaries[0];

  return (
    <SectionList
      // Remounting scrolls to the top when a filter or a save changes the first cell.
      key={firstSummary && getCellKey(firstSummary)}
      sections={listSections}
      keyExtractor={(_, rowIndex) => String(rowIndex)}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map(summary => (
            <AnimationCell
              key={getCellKey(summary)}
              summary={summary}
              width={rowWidth / columnCount - CELL_GAP}
              {...cellHandlers}
            />
          ))}
        </View>
      )}
      renderSectionHeader={({ section: { title } }) =>
        title === undefined ? null : (
          <AppText variant="label" role="heading" style={styles.sectionTitle}>
            {title}
          </AppText>
        )
      }
      renderSectionFooter={({ section }) => section.footer ?? null}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      stickySectionHeadersEnabled={false}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // A hidden screen reports a width of 0.
      onLayout={event =>
        setGridWidth(event.nativeEvent.layout.width || gridWidth)
      }
      style={styles.list}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    />
  );
}

export function AnimationGrid({
  summaries,
  ...gridProps
}: AnimationGridProps): ReactElement {
  return (
    <SectionedAnimationGrid
      sections={[{ key: 'all', summaries }]}
      {...gridProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: CELL_GAP, paddingBottom: CELL_GAP },
  sectionTitle: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
