import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { noop } from 'rxjs';
import { colors, radii, spacing } from '../constants/theme';
import type { ContentSummary } from '../types/animation';
import { formatSize } from '../types/displaySize';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LedDisplay } from './LedDisplay';
import { Touchable } from './Touchable';

const BORDER_WIDTH = 1;
const THUMBNAIL_HEIGHT = 96;

export interface AnimationCellHandlers {
  onPress: (summary: ContentSummary) => void;
  /** Also adds a menu button to the cell, for users who do not or cannot long-press. */
  onLongPress?: (summary: ContentSummary) => void;
}

interface AnimationCellProps extends AnimationCellHandlers {
  summary: ContentSummary;
  /** In dp. */
  width: number;
}

export function AnimationCell({
  summary,
  width,
  onPress,
  onLongPress,
}: AnimationCellProps): ReactElement {
  const { t } = useTranslation();
  const hasMenu = onLongPress !== undefined;
  const details = [
    formatSize(summary),
    t('common.frameCount', { count: summary.frameCount }),
  ];
  const label = [summary.name, ...details].join(', ');

  const longPress = useMemo(
    () =>
      Gesture.LongPress()
        .withTestId(label)
        .enabled(hasMenu)
        .runOnJS(true)
        .onStart(() => onLongPress?.(summary)),
    [hasMenu, label, onLongPress, summary],
  );

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false} style={{ width }}>
        <Touchable
          aria-label={label}
          onPress={() => onPress(summary)}
          // With a handler, Pressable does not report the release of a long press as a press.
          onLongPress={hasMenu ? noop : undefined}
          style={styles.card}
        >
          <View style={styles.thumbnail}>
            <LedDisplay
              size={summary}
              pixels={summary.thumbnailPixels}
              maxWidth={width - 2 * (spacing.sm + BORDER_WIDTH)}
              maxHeight={THUMBNAIL_HEIGHT}
            />
          </View>
          <View style={styles.caption}>
            <AppText
              variant="smallStrong"
              numberOfLines={3}
              android_hyphenationFrequency="normal"
            >
              {summary.name}
            </AppText>
            <AppText
              variant="tiny"
              color={colors.secondaryText}
              style={hasMenu && styles.detailsBesideMenu}
            >
              {details.join(' · ')}
            </AppText>
          </View>
        </Touchable>
        {hasMenu && (
          <IconButton
            label={t('library.actions.open', { name: summary.name })}
            icon="dots-vertical"
            color={colors.secondaryText}
            onPress={() => onLongPress(summary)}
            style={styles.menuButton}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
  },
  thumbnail: {
    height: THUMBNAIL_HEIGHT + spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ledPanel,
  },
  caption: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
  },
  detailsBesideMenu: { marginRight: spacing.lg },
  menuButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
});
