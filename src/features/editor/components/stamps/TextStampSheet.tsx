import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../shared/components/AppText';
import { Button } from '../../../../shared/components/Button';
import { FormTextField } from '../../../../shared/components/FormTextField';
import { LedDisplay } from '../../../../shared/components/LedDisplay';
import { SegmentedControl } from '../../../../shared/components/SegmentedControl';
import { Sheet } from '../../../../shared/components/Sheet';
import { spacing } from '../../../../shared/constants/theme';
import { encodeBitmap } from '../../../../shared/utils/bitmap';
import { centreBitmap } from '../../../../shared/utils/bitmapTransforms';
import { describeTextLayoutError } from '../../../../shared/utils/describeTextLayoutError';
import { layOutText } from '../../../../shared/utils/text/textLayout';
import { useConfirmedClose } from '../../../../store/useConfirmedClose';
import { useEditorStore } from '../../hooks/useEditorStore';

/** In dp. Beside the field, the preview stays visible above the keyboard. */
const PREVIEW_SIZE = 120;

const AREA_NAMES = [
  'whole',
  'halfWidth',
  'halfHeight',
  'quarterHeight',
] as const;
type AreaName = (typeof AREA_NAMES)[number];

/** The part of the display that the text may fill. A smaller one leaves room for an image. */
const AREA_RATIOS: Record<
  AreaName,
  { widthRatio: number; heightRatio: number }
> = {
  whole: { widthRatio: 1, heightRatio: 1 },
  halfWidth: { widthRatio: 1 / 2, heightRatio: 1 },
  halfHeight: { widthRatio: 1, heightRatio: 1 / 2 },
  quarterHeight: { widthRatio: 1, heightRatio: 1 / 4 },
};

interface TextStampSheetProps {
  onClose: () => void;
}

export function TextStampSheet({ onClose }: TextStampSheetProps): ReactElement {
  const { t } = useTranslation();
  const size = useEditorStore(state => state.size);
  const insertStamp = useEditorStore(state => state.insertStamp);
  const [areaName, setAreaName] = useState<AreaName>('whole');
  const {
    control,
    handleSubmit,
    formState: { isSubmitted },
  } = useForm({ defaultValues: { text: '' } });
  const text = useWatch({ control, name: 'text' });
  const { widthRatio, heightRatio } = AREA_RATIOS[areaName];
  const layout = layOutText(text, {
    width: size.width * widthRatio,
    height: size.height * heightRatio,
  });
  const hasText = layout.result !== 'empty';
  const confirmClose = useConfirmedClose(hasText, onClose);
  const previewPixels =
    layout.result === 'ok'
      ? encodeBitmap(centreBitmap(layout.bitmap, size))
      : null;
  const errorMessage =
    layout.result !== 'ok' && (hasText || isSubmitted)
      ? describeTextLayoutError(t, layout)
      : undefined;

  const insertText = handleSubmit(() => {
    if (layout.result === 'ok') {
      insertStamp('text', layout.bitmap);
      onClose();
    }
  });

  return (
    <Sheet
      title={t('editor.text.title')}
      onClose={confirmClose}
      footer={
        <Button
          label={t('editor.text.insert')}
          variant="primary"
          onPress={insertText}
        />
      }
    >
      <View style={styles.inputRow}>
        <View style={styles.field}>
          <FormTextField
            control={control}
            name="text"
            label={t('editor.text.label')}
            errorMessage={errorMessage}
            autoFocus
            autoCapitalize="characters"
            autoCorrect={false}
            multiline
          />
        </View>
        <LedDisplay
          size={size}
          pixels={previewPixels}
          maxWidth={PREVIEW_SIZE}
          maxHeight={PREVIEW_SIZE}
        />
      </View>
      <View style={styles.areaField}>
        <AppText variant="label">{t('editor.text.area')}</AppText>
        <SegmentedControl
          options={AREA_NAMES.map(value => ({
            value,
            label: t(`editor.text.areas.${value}`),
          }))}
          value={areaName}
          onChange={setAreaName}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  field: { flex: 1 },
  areaField: { gap: spacing.xs },
});
