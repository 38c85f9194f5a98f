import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import type { Frame } from '../types/animation';
import type { DisplaySize } from '../types/displaySize';
import { AnimationPreview } from './AnimationPreview';
import { Icon } from './Icon';

const PREVIEW_LENGTH = 120;

interface DisplayPreviewProps {
  size: DisplaySize;
  /** Null for a blank display. Null `frames` means that they are not known. */
  content: { frames: Frame[] | null } | null;
  maxHeight?: number;
}

/** A vehicle's display. Unknown content gets a question mark, so that it cannot pass for blank. */
export function DisplayPreview({
  size,
  content,
  maxHeight = PREVIEW_LENGTH,
}: DisplayPreviewProps): ReactElement {
  return (
    <View testID="displayPreview" style={styles.container}>
      <AnimationPreview
        size={size}
        frames={content?.frames ?? null}
        maxWidth={PREVIEW_LENGTH}
        maxHeight={maxHeight}
      />
      {content?.frames === null && (
        <View style={styles.unknownMark}>
          <Icon name="help" size={32} color={colors.secondaryText} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  unknownMark: { position: 'absolute' },
});
