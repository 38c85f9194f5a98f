import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../../../shared/components/ListRow';
import { RowList } from '../../../../shared/components/RowList';
import { Sheet } from '../../../../shared/components/Sheet';
import { type Bitmap, createBitmap } from '../../../../shared/utils/bitmap';
import {
  invertBitmap,
  mirrorBitmap,
} from '../../../../shared/utils/bitmapTransforms';
import { useEditorStore } from '../../hooks/useEditorStore';

interface TransformSheetProps {
  onClose: () => void;
}

export function TransformSheet({ onClose }: TransformSheetProps): ReactElement {
  const { t } = useTranslation();
  const editBitmap = useEditorStore(state => state.editBitmap);

  function applyTransform(transform: (bitmap: Bitmap) => Bitmap): void {
    editBitmap(transform);
    onClose();
  }

  return (
    <Sheet title={t('editor.transforms.title')} onClose={onClose}>
      <RowList>
        <ActionRow
          icon="flip-horizontal"
          label={t('editor.transforms.mirrorHorizontal')}
          onPress={() =>
            applyTransform(bitmap => mirrorBitmap(bitmap, 'horizontal'))
          }
        />
        <ActionRow
          icon="flip-vertical"
          label={t('editor.transforms.mirrorVertical')}
          onPress={() =>
            applyTransform(bitmap => mirrorBitmap(bitmap, 'vertical'))
          }
        />
        <ActionRow
          icon="invert-colors"
          label={t('editor.transforms.invert')}
          onPress={() => applyTransform(invertBitmap)}
        />
        <ActionRow
          icon="broom"
          label={t('editor.transforms.clear')}
          isDestructive
          onPress={() => applyTransform(createBitmap)}
        />
      </RowList>
    </Sheet>
  );
}
