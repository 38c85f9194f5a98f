import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EqualColumns } from '../../../../shared/components/EqualColumns';
import type { IconName } from '../../../../shared/components/Icon';
import { spacing } from '../../../../shared/constants/theme';
import { useEditorStore } from '../../hooks/useEditorStore';
import type { Tool } from '../../store/editorStore';
import { ToolButton, type ToolButtonProps } from './ToolButton';

const COLUMN_COUNT = 5;

export type ToolSheet = 'text' | 'image' | 'more';

interface ToolPaletteProps {
  /** Shows one scrolling row instead of two fixed rows. */
  isCompact: boolean;
  onOpenSheet: (sheet: ToolSheet) => void;
}

export function ToolPalette({
  isCompact,
  onOpenSheet,
}: ToolPaletteProps): ReactElement {
  const { t } = useTranslation();
  const selectedTool = useEditorStore(state => state.tool);
  const selectTool = useEditorStore(state => state.selectTool);
  const hasOnionSkin = useEditorStore(state => state.hasOnionSkin);
  const toggleOnionSkin = useEditorStore(state => state.toggleOnionSkin);

  function createToolButtonProps(tool: Tool, icon: IconName): ToolButtonProps {
    return {
      role: 'radio',
      label: t(`editor.tools.${tool}`),
      icon,
      isChecked: tool === selectedTool,
      onPress: () => selectTool(tool),
    };
  }

  function createSheetButtonProps(
    sheet: ToolSheet,
    icon: IconName,
  ): ToolButtonProps {
    return {
      label: t(`editor.tools.${sheet}`),
      icon,
      onPress: () => onOpenSheet(sheet),
    };
  }

  const onionSkinToggle: ToolButtonProps = {
    role: 'checkbox',
    label: t('editor.tools.onionSkin'),
    icon: hasOnionSkin ? 'layers' : 'layers-outline',
    isChecked: hasOnionSkin,
    onPress: toggleOnionSkin,
  };
  const buttons = [
    createToolButtonProps('pen', 'pencil'),
    createToolButtonProps('eraser', 'eraser'),
    createToolButtonProps('fill', 'format-color-fill'),
    createSheetButtonProps('text', 'format-text'),
    createSheetButtonProps('image', 'image-plus'),
    createToolButtonProps('shape', 'shape-outline'),
    createToolButtonProps('move', 'cursor-move'),
    createToolButtonProps('zoom', 'magnify-plus-outline'),
    onionSkinToggle,
    createSheetButtonProps('more', 'dots-horizontal'),
  ].map(props => <ToolButton key={props.label} {...props} />);

  if (isCompact) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        {buttons}
      </ScrollView>
    );
  }
  return (
    <>
      <EqualColumns>{buttons.slice(0, COLUMN_COUNT)}</EqualColumns>
      <EqualColumns>{buttons.slice(COLUMN_COUNT)}</EqualColumns>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.md },
  scrollContent: { gap: 6, paddingHorizontal: spacing.md },
});
