import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { Button } from '../../../../shared/components/Button';
import { LedDisplay } from '../../../../shared/components/LedDisplay';
import { Sheet } from '../../../../shared/components/Sheet';
import { TextField } from '../../../../shared/components/TextField';
import { spacing } from '../../../../shared/constants/theme';
import { useFramePlayback } from '../../../../shared/hooks/useFramePlayback';
import type { DisplayContent } from '../../../../shared/types/animation';
import {
  type DisplaySize,
  formatSize,
} from '../../../../shared/types/displaySize';
import { describeTextLayoutError } from '../../../../shared/utils/describeTextLayoutError';
import { useConfirmedClose } from '../../../../store/useConfirmedClose';
import { createQuickText } from '../../utils/quickText';

// 2 dp per pixel at 96×48, which leaves room for the keyboard on a 640 dp screen.
const PREVIEW_MAX_WIDTH = 198;
const PREVIEW_MAX_HEIGHT = 102;

interface QuickTextSheetProps {
  size: DisplaySize;
  initialText: string;
  onSend: (content: DisplayContent) => void;
  onClose: () => void;
}

export function QuickTextSheet({
  size,
  initialText,
  onSend,
  onClose,
}: QuickTextSheetProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const quickText = useMemo(() => createQuickText(text, size), [size, text]);
  const content = quickText.result === 'ok' ? quickText.content : null;
  const frameIndex = useFramePlayback(content?.frames ?? [], true);
  const closeSheet = useConfirmedClose(
    quickText.result !== 'empty' && text !== initialText,
    onClose,
  );

  function sendContent(): void {
    if (content !== null) {
      onSend(content);
    }
  }

  return (
    <Sheet
      title={t('library.quickText.title')}
      onClose={closeSheet}
      footer={
        <Button
          label={t('common.send')}
          icon="send"
          variant="primary"
          isDisabled={content === null}
          onPress={sendContent}
        />
      }
    >
      <TextField
        label={t('library.quickText.label')}
        isLabelHidden
        placeholder={t('library.quickText.label')}
        value={text}
        onChangeText={setText}
        autoFocus
        autoCapitalize="characters"
        // A correction that is applied on Send would differ from the preview.
        autoCorrect={false}
        enterKeyHint="done"
        errorMessage={
          quickText.result === 'ok' || quickText.result === 'empty'
            ? undefined
            : describeTextLayoutError(t, quickText)
        }
      />
      <View style={styles.preview}>
        <LedDisplay
          size={size}
          pixels={content?.frames[frameIndex].pixels ?? null}
          maxWidth={PREVIEW_MAX_WIDTH}
          maxHeight={PREVIEW_MAX_HEIGHT}
        />
        <View style={styles.caption}>
          <AppText variant="bodyStrong">{formatSize(size)}</AppText>
          <AppText variant="small">
            {content === null
              ? t('library.quickText.hint')
              : t('library.quickText.phases', { count: content.frames.length })}
          </AppText>
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1 },
});
